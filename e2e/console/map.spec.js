import fs from 'node:fs/promises';

import { openLivePage } from '../support/board';
import { expect, test } from '../support/fixtures';

const POSTCODE_ROW = ['US', '90210', 'Beverly Hills', '', 'CA', '', '', '', '', '34.0736', '-118.4004', ''];

test('without a basemap the map shows outlines and town names, all from its own server', async ({
  consolePage: page,
  server,
  company,
}, testInfo) => {
  const filePath = testInfo.outputPath('US.txt');
  await fs.writeFile(filePath, POSTCODE_ROW.join('\t'));
  await server.runCommand(['import-postcodes', filePath]);
  await company.createJob({ postcode: '90210' });
  const origins = new Set();
  const policyViolations = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on(
    'console',
    (message) => /Content.Security.Policy/.test(message.text()) && policyViolations.push(message.text()),
  );

  await openLivePage(page, '/map');

  const map = page.getByRole('region', { name: 'Map', exact: true });
  await expect(map.getByRole('button', { name: 'Harbor Dental, Unassigned' })).toBeInViewport();
  await expect(map.getByText('Beverly Hills')).toBeVisible();
  await expect(map.locator('.leaflet-outlines-pane path')).toHaveCount(3);
  expect([...origins]).toEqual([server.url]);
  expect(policyViolations).toEqual([]);
});
