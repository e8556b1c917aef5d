import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { createHttpApi } from '@/services/api/httpApi';

import { listenOnLoopback, LOOPBACK_HOST } from '../dev/stack/processes';

const SHORT_TIMEOUT_MS = 200;
const ENTRIES = [{ id: 'first' }, { id: 'second' }];

let server;

async function startStubServer(handleRequest, options) {
  server = http.createServer(handleRequest);
  return createHttpApi({ baseUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`, ...options });
}

const replyWith = (status, contentType, body, headers) => (request, response) =>
  request.resume().on('end', () => response.writeHead(status, { 'Content-Type': contentType, ...headers }).end(body));

const createPhoto = (byteCount) => ({ id: 'photo', file: new Blob([new Uint8Array(byteCount)]) });

afterEach(async () => {
  server.close().closeAllConnections();
  await once(server, 'close');
});

describe.each([200, 401, 404])('a captive portal that answers %i with HTML', (status) => {
  test.each([
    ['login', [{ username: 'a', password: 'b' }]],
    ['refreshSession', ['token']],
    ['pullChanges', ['token', {}]],
    ['pushOutbox', ['token', { entries: ENTRIES }]],
    ['uploadPhoto', ['token', 'job', createPhoto(1)]],
    ['downloadFile', ['token', '/jobs/job/photos/photo']],
    ['lookupPostcode', ['token', '90210']],
    ['sendPings', ['token', []]],
    ['setLocationSharing', ['token', true]],
  ])('is not taken for the reply to %s', async (methodName, args) => {
    const api = await startStubServer(replyWith(status, 'text/html', '<h1>Hotel Wi-Fi</h1>'));
    await expect(api[methodName](...args)).rejects.toMatchObject({ kind: 'unexpected_reply' });
  });
});

test('results that omit an entry acknowledge none', async () => {
  const api = await startStubServer(replyWith(200, 'application/json', '{"results": [{"id": "first"}]}'));
  await expect(api.pushOutbox('token', { entries: ENTRIES })).rejects.toMatchObject({ kind: 'unexpected_reply' });
});

test('a problem keeps its status, code and Retry-After, and holds nothing of the request', async () => {
  const problem = JSON.stringify({ code: 'rate_limited', detail: 'Too many attempts' });
  const api = await startStubServer(replyWith(429, 'application/problem+json', problem, { 'Retry-After': '120' }));

  const error = await api.login({ username: 'a', password: 'secret' }).catch((caught) => caught);

  expect({ ...error }).toEqual({
    name: 'ApiError',
    kind: 'problem',
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 120,
  });
});

test('a reset connection is a network error', async () => {
  const api = await startStubServer((request) => request.socket.destroy());
  await expect(api.pullChanges('token', {})).rejects.toMatchObject({ kind: 'network' });
});

test.each([
  ['pullChanges', [{}]],
  ['uploadPhoto', ['job', createPhoto(1)]],
  ['downloadFile', ['/jobs/job/photos/photo']],
])('%s times out when the server never answers', async (methodName, args) => {
  const api = await startStubServer(() => {}, { timeoutMs: SHORT_TIMEOUT_MS });
  await expect(api[methodName]('token', ...args)).rejects.toMatchObject({ kind: 'timeout' });
});

test('a 400 kB photo uploads at 200 kbit/s, although that takes longer than the 10 second timeout', async () => {
  const bytesPerMs = 25;
  const api = await startStubServer(async (request, response) => {
    for await (const chunk of request) await sleep(chunk.length / bytesPerMs);
    response.writeHead(201, { 'Content-Type': 'application/json' }).end('{"id": "photo"}');
  });

  await expect(api.uploadPhoto('token', 'job', createPhoto(400_000))).resolves.toEqual({ id: 'photo' });
});

describe('a gzipped pull page', () => {
  const page = { cursor: '1', epoch: 'epoch', jobs: [{ id: 'job' }] };
  const body = gzipSync(JSON.stringify(page));
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

  test('arrives although it takes longer than the timeout', async () => {
    const timeoutMs = 2000;
    async function writeBytesSlowly(request, response) {
      response.writeHead(200, headers);
      for (const byte of body) {
        response.write(Buffer.of(byte));
        await sleep((2 * timeoutMs) / body.length);
      }
      response.end();
    }
    const api = await startStubServer(writeBytesSlowly, { timeoutMs });

    await expect(api.pullChanges('token', {})).resolves.toEqual(page);
  });

  test('times out when its body stalls', async () => {
    const writeFirstBytes = (request, response) => response.writeHead(200, headers).write(body.subarray(0, 20));
    const api = await startStubServer(writeFirstBytes, { timeoutMs: SHORT_TIMEOUT_MS });

    await expect(api.pullChanges('token', {})).rejects.toMatchObject({ kind: 'timeout' });
  });
});
