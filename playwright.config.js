const { defineConfig } = require('@playwright/test');

const WINDOW_SIZES = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

const createSceneProject = (kind, windowName) => ({
  name: `${kind}-${windowName}`,
  testMatch: `support/${kind}.scenes.js`,
  metadata: { windowName },
  use: { viewport: WINDOW_SIZES[windowName] },
});

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  // Playwright empties this directory at startup, so concurrent runs need one each.
  outputDir: `test-results/${(process.env.E2E_RUN_ID ??= process.pid)}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: process.env.PREVIEW_URL,
    locale: 'en-SG',
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Singapore',
    viewport: WINDOW_SIZES.landscape,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'benchmark', testMatch: '*.benchmark.js', timeout: 600_000 },
    createSceneProject('accessibility', 'landscape'),
    createSceneProject('accessibility', 'phone'),
    ...Object.keys(WINDOW_SIZES).map(windowName =>
      createSceneProject('screenshots', windowName),
    ),
  ],
});
