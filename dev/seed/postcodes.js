import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { codes } from 'zipcodes';

function formatGeoNamesRow({ zip, city, state, latitude, longitude }) {
  return ['US', zip, city, '', state, '', '', '', '', latitude, longitude, ''].join('\t');
}

/** Imports the US postcodes of the `zipcodes` package through the server's `import-postcodes` command. */
export async function importPostcodes(runCommand) {
  // The package gives 0, 0 for postcodes that have no location, such as military ones.
  const postcodes = Object.values(codes).filter(({ country, latitude }) => country === 'US' && latitude);
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'field-dispatch-postcodes-'));
  const filePath = path.join(directory, 'US.txt');
  await fs.writeFile(filePath, postcodes.map(formatGeoNamesRow).join('\n'));
  await runCommand(['import-postcodes', filePath]);
  await fs.rm(directory, { recursive: true });
}
