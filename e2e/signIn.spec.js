import { openMore, openSignIn, requestCode, signIn } from './steps/signIn';
import { expect, test } from './support/fixtures';

const getAccountHeading = (page, name) => page.getByRole('heading', { name });

test('the session survives a restart', async ({ device, inbox, page }) => {
  await signIn(page, inbox);

  await device.restartApp();
  await openMore(page);

  await expect(getAccountHeading(page, inbox.email)).toBeVisible();
});

test('a malformed email address shows its error', async ({ page }) => {
  await openSignIn(page);

  await page.getByLabel('Email address').fill('buyer@example');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('alert')).toContainText('with its @ and domain');
});

test('the emailed code signs in after the error for a wrong one', async ({
  device,
  inbox,
  page,
}) => {
  device.allowConsoleMessage(/status of 401/);
  const code = await requestCode(page, inbox);

  await page
    .getByLabel('Sign-in code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await page.keyboard.type(code);

  await expect(getAccountHeading(page, inbox.email)).toBeVisible();
});

test('a pasted sentence that holds the code signs in', async ({
  inbox,
  page,
}) => {
  const code = await requestCode(page, inbox);

  await page.getByLabel('Sign-in code').fill(`Valid for 10 minutes: ${code}.`);

  await expect(getAccountHeading(page, inbox.email)).toBeVisible();
});

test('a new code can be sent once the countdown ends', async ({
  device,
  inbox,
  page,
}) => {
  await requestCode(page, inbox);
  await expect(page.getByRole('timer')).toContainText('New code in');

  await device.setConditions({ fixedTime: Date.now() + 31_000 });
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await inbox.readCode());

  await expect(getAccountHeading(page, inbox.email)).toBeVisible();
});

test('offline, sign-in says that it is unavailable', async ({
  device,
  page,
}) => {
  await device.setConditions({ isConnected: false });

  await openSignIn(page);

  await expect(page.getByText('Sign-in is unavailable offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('signing out returns to guest mode', async ({ inbox, page }) => {
  await signIn(page, inbox);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(getAccountHeading(page, 'Guest')).toBeVisible();
});

test('deleting the account erases it from its other device too', async ({
  device,
  inbox,
  page,
  secondDevice,
}) => {
  device.allowConsoleMessage(/status of 401/);
  secondDevice.allowConsoleMessage(/status of 401/);
  await signIn(page, inbox);
  await signIn(secondDevice.page, inbox);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete account' })
    .click();

  await expect(
    secondDevice.page.getByText('Your account was deleted'),
  ).toBeVisible();
  await expect(getAccountHeading(secondDevice.page, 'Guest')).toBeVisible();
  await expect(getAccountHeading(page, 'Guest')).toBeVisible();
});
