import { buildDevServer } from '../../dev/stack/goServer';

/** Builds the server before the test workers start, so that they do not write the binary concurrently. */
export default async function buildServerOnce() {
  await buildDevServer();
}
