import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

const POSTCODES = [
  { country: 'US', code: '90210', town: 'Beverly Hills', lat: 34.09, lng: -118.41 },
  { country: 'GB', code: 'OX1', town: 'Kennington', lat: 51.72, lng: -1.25 },
  { country: 'GB', code: 'OX1', town: 'Oxford', lat: 51.75, lng: -1.26 },
  { country: 'GB', code: 'OX1', town: 'South Hinksey', lat: 51.73, lng: -1.27 },
  { country: 'GB', code: 'OX2', town: 'Oxford', lat: 51.77, lng: -1.27 },
];

const toGeoNamesLine = ({ country, code, town, lat, lng }) =>
  [country, code, town, ...Array(6).fill(''), lat, lng, ''].join('\t');

/** Loads a few postcodes with the operator's command. The tests that share `server` see them too. */
export async function importPostcodes(server) {
  const filePath = path.join(server.dataDirectory, `${randomUUID()}.txt`);
  await fs.writeFile(filePath, POSTCODES.map(toGeoNamesLine).join('\n'));
  await server.runCommand(['import-postcodes', filePath]);
}
