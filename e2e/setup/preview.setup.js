import { test } from '@playwright/test';

import { PREVIEW_BUILD_DIRECTORY } from '../../dev/stack/paths';
import { runProgram } from '../../dev/stack/processes';

test('build the browser preview', async () => {
  const args = ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY, 'dev'];
  await runProgram('npx', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
});
