/** One simulated device: a page that runs the app, with its own storage and conditions. */
import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

const IDLE_DURATION_MS = 400;

/** Chromium logs every response with an error status. */
const FAULT_MESSAGES = {
  serverError: /status of 500/,
  unauthorized: /status of 401/,
};

function recordConsoleProblems(page) {
  const problems = [];
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  return problems;
}

/** Returns a function that tells whether the app's API requests have ended. */
function trackApiRequests(page) {
  const pendingRequests = new Set();
  let lastActivityTime = 0;
  const handleRequestEnd = request => {
    if (pendingRequests.delete(request)) {
      lastActivityTime = Date.now();
    }
  };
  page.on('request', request => {
    if (new URL(request.url()).pathname.startsWith('/api/')) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);
  page.on('domcontentloaded', () => pendingRequests.clear());
  return startTime =>
    pendingRequests.size === 0 &&
    Date.now() - Math.max(startTime, lastActivityTime) > IDLE_DURATION_MS;
}

const readLastPdfBytes = page =>
  page.evaluate(async () => {
    const { getState, readFile } = window.previewControls;
    const { content } = await readFile(getState().createdFileNames.at(-1));
    return new Uint8Array(await content.arrayBuffer());
  });

export async function launchDevice(page) {
  const consoleProblems = recordConsoleProblems(page);
  const allowedPatterns = [];
  const isIdleSince = trackApiRequests(page);

  const getState = () => page.evaluate(() => window.previewControls.getState());

  const listUnexpectedProblems = () =>
    consoleProblems.filter(
      problem => !allowedPatterns.some(pattern => pattern.test(problem)),
    );

  const assertConsoleIsClean = () =>
    expect(listUnexpectedProblems(), 'console warnings and errors').toEqual([]);

  const launchApp = async () => {
    await page.goto('/');
    // A module that fails to load has logged its error by now, and nothing will render.
    if (!(await page.evaluate(() => 'previewControls' in window))) {
      assertConsoleIsClean();
    }
    await expect(page.locator('#app')).toHaveText(/\w/, { timeout: 45_000 });
  };

  await launchApp();

  return {
    page,
    assertConsoleIsClean,
    getState,

    /** Stored data and conditions survive the restart. */
    restartApp: launchApp,

    /** Takes the state of dev/adapters/standInAdapters.js, and `apiFault`. */
    setConditions: async conditions => {
      if (conditions.apiFault in FAULT_MESSAGES) {
        allowedPatterns.push(FAULT_MESSAGES[conditions.apiFault]);
      }
      await page.evaluate(
        state => window.previewControls.setState(state),
        conditions,
      );
    },

    /** Waits until the app has made no API request for IDLE_DURATION_MS. */
    waitUntilIdle: async () => {
      const startTime = Date.now();
      await expect
        .poll(() => isIdleSince(startTime), {
          message: 'API requests are pending',
          intervals: [100],
        })
        .toBe(true);
    },

    /** Waits for the first PDF since the launch, then returns the text of the newest. */
    readLastPdfText: async () => {
      await expect
        .poll(async () => (await getState()).createdFileNames, {
          timeout: 45_000,
        })
        .not.toHaveLength(0);
      const bytes = new Uint8Array(await readLastPdfBytes(page));
      const { text } = await extractText(bytes);
      return text.join(' ').replace(/\s+/g, ' ');
    },

    /** Declares a console warning or error that the test provokes. */
    allowConsoleMessage: pattern => allowedPatterns.push(pattern),
  };
}
