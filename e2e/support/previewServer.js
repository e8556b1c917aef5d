import http from 'node:http';

import sirv from 'sirv';

import { PREVIEW_BUILD_DIRECTORY } from '../../dev/stack/paths';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/stack/processes';

/** Serves the exported browser preview of the phone app. */
export async function startPreviewServer() {
  const server = http.createServer(sirv(PREVIEW_BUILD_DIRECTORY, { single: true, dotfiles: true }));
  const port = await listenOnLoopback(server);
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}
