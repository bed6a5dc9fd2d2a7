/** Other tests rely on these simulated conditions and checks being real. */
import { findAccessibilityProblems } from './accessibility';
import { expect, test } from './fixtures';

const requestDataset = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onload = () => resolve(request.status);
        request.onerror = () => resolve('network error');
        request.open('GET', '/api/dataset');
        request.send();
      }),
  );

const openEventSocket = page =>
  page.evaluateHandle(
    () =>
      new Promise(resolve => {
        const socket = new WebSocket(`ws://${location.host}/api/events`);
        socket.onopen = () => socket.send('{"token": null}');
        socket.onmessage = () => resolve(socket);
      }),
  );

test('a request fails while offline', async ({ device, page }) => {
  await device.setConditions({ isConnected: false });

  expect(await requestDataset(page)).toBe('network error');
});

test('going offline closes an open socket', async ({ device, page }) => {
  const socket = await openEventSocket(page);

  await device.setConditions({ isConnected: false });

  await expect
    .poll(() => socket.evaluate(({ readyState }) => readyState))
    .toBe(3);
});

test('conditions survive a restart', async ({ device }) => {
  await device.setConditions({ isConnected: false });

  await device.restartApp();

  expect(await device.getState()).toMatchObject({ isConnected: false });
});

test('conditions apply to one device', async ({ device, secondDevice }) => {
  await device.setConditions({ isConnected: false });

  expect(await requestDataset(secondDevice.page)).toBe(200);
});

test('the fixture API answers with the fault', async ({ device, page }) => {
  await device.setConditions({ apiFault: 'serverError' });

  expect(await requestDataset(page)).toBe(500);
});

test('a console warning fails the console check', async ({ device, page }) => {
  await page.evaluate(() => console.warn('Provoked warning'));

  expect(device.assertConsoleIsClean).toThrow('Provoked warning');
  device.allowConsoleMessage(/Provoked warning/);
});

const INACCESSIBLE_MARKUP = {
  'button-name': '<button style="width: 44px; height: 44px"></button>',
  'color-contrast': '<p style="color: #ccc">Faint text</p>',
  'control-role': '<div tabindex="0" style="height: 44px">Open</div>',
  'target-size': '<button style="width: 44px; height: 43px">Go</button>',
};

for (const [rule, markup] of Object.entries(INACCESSIBLE_MARKUP)) {
  test(`the accessibility check reports ${rule}`, async ({ context }) => {
    const page = await context.newPage();
    await page.setContent(markup);

    expect(await findAccessibilityProblems(page)).toEqual([
      expect.stringContaining(rule),
    ]);
  });
}

test('the inbox receives the code that signs in', async ({
  inbox,
  request,
}) => {
  const { email } = inbox;
  await request.post('/api/auth/request', { data: { email } });

  const code = await inbox.readCode();

  await expect(
    await request.post('/api/auth/verify', { data: { email, code } }),
  ).toBeOK();
});
