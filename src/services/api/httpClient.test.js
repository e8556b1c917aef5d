import axios from 'axios';

import { createHttpApi } from './httpApi';

const originalAdapter = axios.defaults.adapter;

/** Starts a call that is never answered, and resolves to the configuration that axios would send. */
function captureRequestConfig(startCall) {
  return new Promise((resolve) => {
    axios.defaults.adapter = (config) => new Promise(() => resolve(config));
    startCall(createHttpApi({ baseUrl: 'https://dispatch.example.com' }));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  axios.defaults.adapter = originalAdapter;
});

test('a request times out after 10 seconds', async () => {
  expect(await captureRequestConfig((api) => api.logout('token'))).toMatchObject({ timeout: 10_000 });
});

test.each([
  ['a pull', (api) => api.pullChanges('token', {})],
  ['a file download', (api) => api.downloadFile('token', '/jobs/job/photos/photo')],
])('%s is aborted 10 seconds after its last progress', async (_name, startCall) => {
  const { timeout, signal, onDownloadProgress } = await captureRequestConfig(startCall);
  expect(timeout).toBe(0);
  jest.advanceTimersByTime(9000);
  onDownloadProgress();

  jest.advanceTimersByTime(9999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});
