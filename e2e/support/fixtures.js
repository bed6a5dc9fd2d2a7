/** The `test` and `expect` of every end-to-end test. */
import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { findChromium } from '../../dev/adapters/findChromium.mjs';
import { launchDevice } from './device';

// The WebUI features start a renderer per test for an address bar that is never shown.
// Chromium reads only the last --disable-features, so the others repeat Playwright's own.
const DISABLED_FEATURES = [
  'InitialWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

async function getJson(request, path, params) {
  const response = await request.get(path, { params });
  await expect(response).toBeOK();
  return response.json();
}

export const test = baseTest.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      await provide({
        ...launchOptions,
        args: CHROMIUM_FLAGS,
        executablePath: findChromium(),
      });
    },
    { scope: 'worker' },
  ],

  /** A fresh install that runs in `page`. */
  device: [
    async ({ page }, provide) => {
      const device = await launchDevice(page);
      await provide(device);
      device.assertConsoleIsClean();
    },
    { auto: true },
  ],

  /** Another fresh install, which shares only the server with `device`. */
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const device = await launchDevice(await context.newPage());
    await provide(device);
    await context.close();
    device.assertConsoleIsClean();
  },

  /** Reads the real API, whatever the conditions of the device. */
  api: async ({ request }, provide) => {
    await provide({
      get: (path, params) => getJson(request, `/api${path}`, params),
    });
  },

  /** An unused email address and the sign-in codes sent to it. */
  inbox: async ({ request }, provide) => {
    const email = `user-${randomUUID().slice(0, 8)}@example.com`;
    const listCodes = () => getJson(request, '/inbox/codes', { email });
    let readCount = 0;
    await provide({
      email,
      /** Waits for a code that has not been read yet. */
      readCode: async () => {
        await expect
          .poll(async () => (await listCodes()).length)
          .toBeGreaterThan(readCount);
        const codes = await listCodes();
        readCount = codes.length;
        return codes[0].code;
      },
    });
  },
});

export { expect };
