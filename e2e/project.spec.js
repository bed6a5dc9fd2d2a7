import {
  getSearchBox,
  openProject,
  pressBack,
  selectTab,
} from './steps/project';
import { expect, test } from './support/fixtures';

const PROJECT_NAME = 'Marigold Heights';
const SAVED_ON = /^Saved on \d{1,2} \w{3} \d{4}$/;

const getSavedBanner = page =>
  page.getByText(SAVED_ON).filter({ visible: true });

test('acceptance check 1: a suggestion for "mar" opens a page with four tabs', async ({
  page,
}) => {
  await getSearchBox(page).fill('mar');
  await page.getByTestId('suggestion').first().click();

  const tabs = page.getByRole('tablist', { name: 'Project' }).getByRole('tab');
  await expect(tabs).toHaveText(['Summary', 'Sales', 'Rentals', 'Listings']);
});

test('acceptance check 8: offline, a viewed project is saved and an unviewed one needs a connection', async ({
  page,
  device,
}) => {
  await openProject(page, PROJECT_NAME);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await device.restartApp();

  await page.getByTestId('recent-project').click();
  await selectTab(page, 'Sales');
  await expect(page.getByTestId('sale-row').first()).toBeVisible();
  await expect(getSavedBanner(page)).toBeVisible();

  await selectTab(page, 'Summary');
  await page.getByTestId('similar-project').first().click();
  await expect(
    page.getByRole('heading', { name: 'Needs connection' }),
  ).toBeVisible();
});

test('the page shows the median price that the API computed', async ({
  page,
  api,
}) => {
  const { medianPsf } = await api.get('/projects/marigold-heights/metrics', {
    period: 24,
  });
  await openProject(page, PROJECT_NAME);
  await page.getByRole('radio', { name: '24 months' }).click();

  await expect(
    page.getByText(`$${Math.round(medianPsf).toLocaleString('en-US')}`).first(),
  ).toBeVisible();
});

test('sorting by price puts the highest price first', async ({ page, api }) => {
  const { items } = await api.get('/projects/marigold-heights/transactions');
  const highestPrice = Math.max(...items.map(sale => sale.price));
  await openProject(page, PROJECT_NAME);
  await selectTab(page, 'Sales');
  await page.getByRole('button', { name: 'Sort by Price' }).click();

  await expect(page.getByTestId('sale-row').first()).toContainText(
    highestPrice.toLocaleString('en-US'),
  );
});

test('the sale-type filter keeps only sales of that type', async ({ page }) => {
  await openProject(page, 'Kestrel Pinnacle');
  await selectTab(page, 'Sales');
  await page
    .getByRole('combobox', { name: 'Sale type' })
    .selectOption({ label: 'Sub-sale' });

  await expect(page.getByTestId('sale-row').first()).toContainText('Sub-sale');
  await expect(
    page.getByTestId('sale-row').filter({ hasNotText: 'Sub-sale' }),
  ).toHaveCount(0);
});

test('3,500 leases are not all rendered', async ({ page }) => {
  await openProject(page, 'Zenith Spire');
  await selectTab(page, 'Rentals');

  await expect(page.getByTestId('rental-row').first()).toBeVisible();
  expect(await page.getByTestId('rental-row').count()).toBeLessThan(100);
});

test('a project without listings says so', async ({ page }) => {
  await openProject(page, 'Marlinspike Residences');
  await selectTab(page, 'Listings');

  await expect(page.getByText('No listings for this project')).toBeVisible();
});

test('an opened project appears under recent projects', async ({ page }) => {
  await openProject(page, PROJECT_NAME);
  await pressBack(page);
  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByTestId('recent-project')).toContainText(PROJECT_NAME);
});

test('Retry loads the page after a server error', async ({ page, device }) => {
  await getSearchBox(page).fill(PROJECT_NAME);
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await device.setConditions({ apiFault: 'serverError' });
  await page.getByTestId('suggestion').first().click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await device.waitUntilIdle();

  await device.setConditions({ apiFault: null });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/^Median price · /)).toBeVisible();
});

test('a timeout falls back to the saved copy', async ({ page, device }) => {
  await openProject(page, PROJECT_NAME);
  await device.waitUntilIdle();
  await device.setConditions({ apiFault: 'delay' });
  await device.restartApp();
  await page.getByTestId('recent-project').click();

  await expect(getSavedBanner(page)).toBeVisible({ timeout: 40_000 });
});

test('reconnecting removes the "Saved on" banner', async ({ page, device }) => {
  await openProject(page, PROJECT_NAME);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await expect(getSavedBanner(page)).toBeVisible();

  await device.setConditions({ isConnected: true });

  await expect(getSavedBanner(page)).toBeHidden();
});
