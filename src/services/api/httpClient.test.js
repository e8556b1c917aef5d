import axios from 'axios';

import { createHttpClient } from './httpClient';

const originalAdapter = axios.defaults.adapter;

/** Starts a call that is never answered, and resolves to the configuration that axios would send. */
function captureRequestConfig(methodName) {
  return new Promise((resolve) => {
    axios.defaults.adapter = (config) => new Promise(() => resolve(config));
    createHttpClient({ baseUrl: 'https://dispatch.example.com' })[methodName]({ method: 'GET', url: '/sync' });
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  axios.defaults.adapter = originalAdapter;
});

test('a request times out after 10 seconds', async () => {
  expect(await captureRequestConfig('request')).toMatchObject({ timeout: 10_000 });
});

test('a file transfer is aborted 10 seconds after its last progress', async () => {
  const { signal, onDownloadProgress } = await captureRequestConfig('transferFile');
  jest.advanceTimersByTime(9000);
  onDownloadProgress();

  jest.advanceTimersByTime(9999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});
