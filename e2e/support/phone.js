import { expect } from '@playwright/test';

import { startTcpProxy } from '../../testing/server/tcpProxy';

const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true };

// Runs in the page. The browser's own offline mode would also block the app's files, which a phone has installed.
function emulateConnectivity() {
  Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem('isOffline') !== 'true' });
}

// Runs in the page.
function setConnectivity(isOnline) {
  localStorage.setItem('isOffline', String(!isOnline));
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Creates a phone: a browser profile of its own that runs the preview and reaches the server through a proxy. */
export async function createPhone({ browser, previewUrl, serverUrl, contextOptions }) {
  const proxy = await startTcpProxy(Number(new URL(serverUrl).port));
  const context = await browser.newContext({ ...PHONE_CONTEXT, ...contextOptions });
  await context.addInitScript(emulateConnectivity);
  const page = await context.newPage();

  /** Starts the app. `previewOptions` preset the device fakes, and stay in effect after a restart. */
  async function open(previewOptions = {}) {
    await context.addInitScript(
      (options) => {
        globalThis.previewOptions = options;
      },
      { apiUrl: proxy.url, ...previewOptions },
    );
    await page.goto(previewUrl);
  }

  async function submitCredentials({ username, password }) {
    await page.getByLabel('Username', { exact: true }).fill(username);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  return {
    page,
    apiUrl: proxy.url,
    open,
    submitCredentials,

    /** Starts the app unless it is open, signs in, and waits for Job List. */
    async signIn(worker) {
      if (!page.url().startsWith(previewUrl)) await open();
      await submitCredentials(worker);
      await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
    },

    async goOffline() {
      await page.evaluate(setConnectivity, false);
      proxy.disconnect();
    },

    async goOnline() {
      proxy.reconnect();
      await page.evaluate(setConnectivity, true);
    },

    /** Refuses the event socket, so that only a refresh brings changes. Call it before the app opens. */
    blockLiveEvents: () => page.routeWebSocket('**/events', (socket) => socket.close()),

    restart: () => page.goto(previewUrl),

    async close() {
      await context.close();
      await proxy.stop();
    },
  };
}
