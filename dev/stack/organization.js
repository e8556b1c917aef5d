/** Runs `create-org`. `runCommand(args, input)` runs one of the server's commands. */
export function createOrganization(runCommand, { name, country, currency, timeZone, username, password }) {
  const flags = { name, country, currency, 'time-zone': timeZone, username };
  const args = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
  return runCommand(['create-org', ...args], `${password}\n`);
}
