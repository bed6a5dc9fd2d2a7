import {
  openMore,
  openPreparedBy,
  savePreparedBy,
  signIn,
} from './steps/signIn';
import { expect, test } from './support/fixtures';

test('the unit setting survives a restart', async ({ device, page }) => {
  await openMore(page);
  await page.getByRole('radio', { name: 'psm' }).click();
  await device.waitUntilIdle();

  await device.restartApp();
  await openMore(page);

  await expect(page.getByRole('radio', { name: 'psm' })).toBeChecked();
});

test('Clear empties the cache', async ({ device, page }) => {
  await device.waitUntilIdle();
  await openMore(page);

  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await page.getByRole('button', { name: 'Clear cache' }).click();

  await expect(
    page.getByText('0 KB of 200 MB used', { exact: true }),
  ).toBeVisible();
});

test('the preview shows the details as a report prints them', async ({
  page,
}) => {
  await openPreparedBy(page);

  await page.getByLabel('Registration number').fill('R012345A');

  await expect(page.getByTestId('prepared-by-preview')).toContainText(
    'Reg. no. R012345A',
  );
});

test('leaving Prepared by with unsaved text asks first', async ({ page }) => {
  await openPreparedBy(page);
  await page.getByLabel('Agency').fill('Example Realty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByText('Add your name and agency')).toBeVisible();
});

test("declining the merge keeps the guest's details out of the account", async ({
  inbox,
  page,
}) => {
  await savePreparedBy(page, 'Guest Agent');
  await signIn(page, inbox);

  await page.getByRole('button', { name: 'Keep separate' }).click();

  await expect(page.getByText('Add your name and agency')).toBeVisible();
});

test('About shows the number of leases', async ({ api, page }) => {
  const { rentalCount } = await api.get('/dataset');
  await openMore(page);

  await page.getByRole('button', { name: 'About' }).click();

  await expect(
    page.getByText(rentalCount.toLocaleString('en-US'), { exact: true }),
  ).toBeVisible();
});

test('About shows the licence notice', async ({ page }) => {
  await openMore(page);

  await page.getByRole('button', { name: 'About' }).click();

  await expect(page.getByText('Singapore Open Data Licence')).toBeVisible();
});
