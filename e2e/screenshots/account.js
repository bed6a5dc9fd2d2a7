import { createPortfolio } from '../steps/portfolios';
import {
  openMore,
  openPreparedBy,
  openSignIn,
  requestCode,
  savePreparedBy,
  signIn,
} from '../steps/signIn';
import { expect } from '../support/fixtures';

const pressButton = (page, name) =>
  page.getByRole('button', { name }).last().click();

/** Ends on More, offline, with one queued portfolio. */
async function queueOfflineChange({ page, device, inbox }) {
  await signIn(page, inbox);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await createPortfolio(page, 'Family');
  await openMore(page);
}

export const scenes = {
  'more-guest': ({ page }) => openMore(page),

  'more-signed-in': ({ page, inbox }) => signIn(page, inbox),

  'sync-waiting': async context => {
    await queueOfflineChange(context);
    await expect(context.page.getByText('will sync as soon as')).toBeVisible();
  },

  'sync-failed': async context => {
    const { page, device } = context;
    await queueOfflineChange(context);
    device.allowConsoleMessage(/status of 422/);
    await page.route('**/api/portfolios/*', route =>
      route.fulfill({ status: 422, json: { code: 'record_limit_exceeded' } }),
    );
    await device.setConditions({ isConnected: true });
    await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  },

  'sign-out-unsent-changes': async context => {
    await queueOfflineChange(context);
    await pressButton(context.page, 'Sign out');
    await expect(context.page.getByText("haven't synced")).toBeVisible();
  },

  'clear-cache': async ({ page, device }) => {
    await device.waitUntilIdle();
    await openMore(page);
    await pressButton(page, 'Clear');
  },

  'delete-account-offline': async ({ page, device, inbox }) => {
    await signIn(page, inbox);
    await device.waitUntilIdle();
    await device.setConditions({ isConnected: false });
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Delete account');
    await expect(page.getByRole('alert')).toBeVisible();
  },

  'sign-in': ({ page }) => openSignIn(page),

  'sign-in-offline': async ({ page, device }) => {
    await device.setConditions({ isConnected: false });
    await openSignIn(page);
  },

  'code-entry': async ({ page, inbox }) => {
    const code = await requestCode(page, inbox);
    await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
  },

  'merge-offer': async ({ page, inbox }) => {
    await savePreparedBy(page, 'Example Agent');
    await signIn(page, inbox);
  },

  'prepared-by': async ({ page }) => {
    await openPreparedBy(page);
    await page.getByLabel('Phone').fill('12');
    await page.getByLabel('Agency').fill('Example Realty');
    await expect(page.getByRole('alert')).toBeVisible();
  },

  about: async ({ page }) => {
    await openMore(page);
    await pressButton(page, 'About');
  },
};
