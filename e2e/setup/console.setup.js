import { test } from '@playwright/test';

import { runProgram } from '../../dev/stack/processes';

test('build the console', async () => {
  await runProgram('npm', ['run', 'build', '--workspace', 'console']);
});
