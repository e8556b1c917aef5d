package: api
output: server.gen.go
generate:
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
