import { test as baseTest, expect } from '@playwright/test';

import { captureScreen } from './capture';
import { createPhone } from './phone';
import { startPreviewServer } from './previewServer';
import { createCompany, startTestServer } from '../../testing/server';

const WORKER_SCOPE = { scope: 'worker' };

export const test = baseTest.extend({
  serverSettings: [{}, { ...WORKER_SCOPE, option: true }],

  server: [
    async ({ serverSettings }, provide) => {
      const server = await startTestServer(serverSettings);
      await provide(server);
      await server.stop();
    },
    WORKER_SCOPE,
  ],

  previewServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer);
      previewServer.stop();
    },
    WORKER_SCOPE,
  ],

  /** An organization of this test's own. */
  company: async ({ server }, provide) => provide(await createCompany(server)),

  /** A worker of `company`. */
  worker: async ({ company }, provide) => provide(await company.createWorker()),

  /** Creates a phone; `contextOptions` can set its locale or time zone. An uncaught error on it fails the test. */
  addPhone: async ({ browser, previewServer, server }, provide) => {
    const phones = [];
    const pageErrors = [];
    await provide(async (contextOptions) => {
      const phone = await createPhone({
        browser,
        previewUrl: previewServer.url,
        serverUrl: server.url,
        contextOptions,
      });
      phone.page.on('pageerror', (error) => pageErrors.push(error.stack));
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(pageErrors).toEqual([]);
  },

  phone: async ({ addPhone }, provide) => provide(await addPhone()),

  baseURL: async ({ server }, provide) => provide(server.url),

  /** A blank page with the session cookie of `company`'s dispatcher. An uncaught error on it fails the test. */
  consolePage: async ({ page, company, server }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const { username, password } = company.dispatcher;
    const response = await page.request.post('/auth/session', {
      data: { username, password },
      headers: { Origin: server.url },
    });
    await expect(response).toBeOK();
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { captureScreen, expect };
