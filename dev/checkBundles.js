// `npm run check:bundles`: exports the production app for Android and iOS, and fails if it contains dev tooling.
import fs from 'node:fs/promises';
import path from 'node:path';

import { PASSWORD } from './seed/accounts';
import { BUILD_CACHE_DIRECTORY } from './stack/paths';
import { runProgram } from './stack/processes';

const PLATFORMS = ['android', 'ios'];
const TOOLING_SOURCE_PATTERN = /^\/?(bench|dev|e2e|integration|testing)\//;
const ENTRY_SOURCE_PATTERN = /^\/?src\/App\.jsx$/;

async function exportBundle(platform) {
  const outputDirectory = path.join(BUILD_CACHE_DIRECTORY, 'bundles', platform);
  const args = ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no binary for Arm Linux.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runProgram('npx', args, { env: { API_URL: 'https://dispatch.example.com' } });

  const metadata = JSON.parse(await fs.readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

async function checkBundle(platform) {
  const bundlePath = await exportBundle(platform);
  const bundle = await fs.readFile(bundlePath);
  const { sources } = JSON.parse(await fs.readFile(`${bundlePath}.map`, 'utf8'));

  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.jsx, so its paths cannot be checked.`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}.`);
  if (bundle.includes(PASSWORD)) throw new Error(`The ${platform} bundle contains the test password.`);

  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, no dev tooling`);
}

async function checkBundles() {
  for (const platform of PLATFORMS) await checkBundle(platform);
}

checkBundles().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
