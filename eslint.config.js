const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**', 'integration/**'];
const TOOLING_DIRECTORIES = ['./dev', './e2e', './bench', './integration', './testing'];
const REACT_DIRECTORIES = ['./src/screens', './src/components', './src/navigation', './src/hooks', './src/contexts'];

// Imports run one way: screens → hooks → services → domain. Only the entry point imports the adapters.
const importZones = [
  { target: ['./index.js', './src', './console/src'], from: TOOLING_DIRECTORIES },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src/services', from: [...REACT_DIRECTORIES, './src/adapters'] },
  { target: ['./src/hooks', './src/contexts'], from: './src/screens' },
  { target: REACT_DIRECTORIES, from: './src/adapters' },
];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/**', '**/.expo/**', '**/.cache/**', '**/*.d.ts', 'test-results/**'] },
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['./jsconfig.json', './console/jsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@console}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}', 'console/src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/{domain,services}/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.config.js', '{bench,dev,e2e}/**'], languageOptions: { globals: globals.node } },
]);
