import { getComparisonRows } from './steps/portfolios';
import {
  addRowsToNewPortfolio,
  applyFilters,
  getCountHeading,
  getPlaceField,
  getRankedRows,
  openScan,
  pressButton,
  rankBy,
  readFigures,
  scanAround,
  waitForRanking,
} from './steps/rankings';
import { expect, test } from './support/fixtures';

const POSTAL_CODE = '149901';
const BUDGET = 1_800_000;
const BUDGET_FILTER = { fields: { 'Max budget': String(BUDGET) } };

async function fetchBudgetScan(api) {
  const {
    items: [{ lat, lng }],
  } = await api.get('/places', { q: POSTAL_CODE });
  return api.get('/scan', { lat, lng, maxPrice: BUDGET, rank: 'volume' });
}

const sortDescending = values => [...values].sort((a, b) => b - a);

test('acceptance check 3: a scan ranks by descending yield with n/a last', async ({
  page,
}) => {
  await scanAround(page, POSTAL_CODE);
  await page.getByRole('radio', { name: '1 km' }).click();
  await page.getByRole('radio', { name: '24 months' }).click();
  await page.getByRole('radio', { name: 'Yield', exact: true }).click();

  const yields = await readFigures(page, 'yield');
  const knownYields = yields.filter(value => value !== null);
  const missingYields = yields.filter(value => value === null);
  expect(knownYields.length).toBeGreaterThan(3);
  expect(missingYields.length).toBeGreaterThan(0);
  expect(yields).toEqual([...sortDescending(knownYields), ...missingYields]);
});

test('acceptance check 12: place search works when location is denied', async ({
  page,
  device,
}) => {
  await device.setConditions({ locationStatus: 'denied' });
  await openScan(page);
  await pressButton(page, 'Use current location');

  await expect(page.getByText('Location not allowed')).toBeVisible();
  await expect(getPlaceField(page)).toBeEditable();
  await scanAround(page, POSTAL_CODE);
  await expect(getRankedRows(page).getByText('Marigold Heights')).toBeVisible();
});

test('a blocked location offers the system settings', async ({
  page,
  device,
}) => {
  await device.setConditions({ locationStatus: 'blocked' });
  await pressButton(page, 'Near me');
  await pressButton(page, 'Open settings');

  expect((await device.getState()).openSettingsCount).toBe(1);
});

test('a location that timed out can be tried again', async ({
  page,
  device,
}) => {
  await device.setConditions({ locationStatus: 'timeout' });
  await pressButton(page, 'Near me');
  await expect(page.getByText('took too long')).toBeVisible();
  await device.setConditions({ locationStatus: 'granted' });
  await pressButton(page, 'Try again');

  await expect(getPlaceField(page)).toHaveValue('Current location');
});

test('Near me locates the device each time', async ({ page }) => {
  await pressButton(page, 'Near me');
  await expect(getPlaceField(page)).toHaveValue('Current location');
  await scanAround(page, 'Orchard MRT');
  await page.getByRole('tab', { name: 'Search' }).click();
  await pressButton(page, 'Near me');

  await expect(getPlaceField(page)).toHaveValue('Current location');
});

test('a postal code without an imported position is called approximate', async ({
  page,
}) => {
  await scanAround(page, '140000');

  await expect(page.getByText('centre of the postal sector')).toBeVisible();
});

test('pressing the ranked column reverses the order', async ({ page }) => {
  await scanAround(page, POSTAL_CODE);
  await pressButton(page, 'Sort by Price psf');
  await pressButton(page, 'Sort by Price psf, descending');

  const prices = (await readFigures(page, 'price')).filter(Boolean);
  expect(prices.length).toBeGreaterThan(3);
  expect(prices).toEqual(sortDescending(prices).reverse());
});

test('Like for like ranks a yield scan by the yield of matching sizes', async ({
  page,
}) => {
  await scanAround(page, POSTAL_CODE);
  await rankBy(page, 'Gross yield');
  await page.getByRole('checkbox', { name: 'Like for like' }).click();

  const yields = (await readFigures(page, 'matchedYield')).filter(Boolean);
  expect(yields.length).toBeGreaterThan(3);
  expect(yields).toEqual(sortDescending(yields));
});

test('a row explains why its figures are n/a', async ({ page }) => {
  await scanAround(page, 'Marblewood Court');
  await rankBy(page, 'Distance');
  await waitForRanking(page);
  await pressButton(page, 'Explain the figures of Marblewood Court');

  await expect(page.getByRole('dialog')).toContainText(
    /No leases in \w+ \d{4} to/,
  );
});

test('a row opens its project', async ({ page }) => {
  await scanAround(page, POSTAL_CODE);
  await getRankedRows(page).getByText('Marigold Heights').click();

  await expect(
    page.getByRole('heading', { name: 'Marigold Heights' }),
  ).toBeVisible();
});

test('a touch on the plot names the nearest project', async ({ page }) => {
  await scanAround(page, POSTAL_CODE);
  await page.getByRole('img', { name: /^Plot of/ }).click();

  await expect(page.getByTestId('plot-selection')).toContainText(
    'Marigold Heights',
  );
});

test('a budget keeps the projects that the API matches', async ({
  page,
  api,
}) => {
  const { totalCount } = await fetchBudgetScan(api);
  await scanAround(page, POSTAL_CODE);
  await applyFilters(page, BUDGET_FILTER);

  await expect(getCountHeading(page)).toHaveText(
    `${totalCount} projects within 1 km`,
  );
  await expect(getRankedRows(page).first()).toContainText('matching sale');
});

test('a recent place reopens its scan offline after a restart', async ({
  page,
  device,
}) => {
  await scanAround(page, POSTAL_CODE);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await device.restartApp();
  await openScan(page);
  await pressButton(page, POSTAL_CODE);

  await expect(getRankedRows(page).getByText('Marigold Heights')).toBeVisible();
  await expect(page.getByText(/^Saved on/).last()).toBeVisible();
});

test('on a phone, three selected projects open in Compare', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await scanAround(page, 'Queenstown Primary School');

  await addRowsToNewPortfolio(page, 3, 'Family');

  await expect(getComparisonRows(page)).toHaveCount(3);
});

test('Compare opens on the period of the scan that sent it projects', async ({
  page,
}) => {
  await scanAround(page, POSTAL_CODE);
  await page.getByRole('radio', { name: '60 months' }).click();

  await addRowsToNewPortfolio(page, 1, 'Family');

  await expect(getComparisonRows(page)).toBeVisible();
  await expect(page.getByRole('radio', { name: '60 months' })).toBeChecked();
});

test('a row opens Buying costs at its highest price within the budget', async ({
  page,
  api,
}) => {
  const {
    items: [{ project, matchingSales }],
  } = await fetchBudgetScan(api);
  await scanAround(page, POSTAL_CODE);
  await applyFilters(page, BUDGET_FILTER);
  await waitForRanking(page);

  await pressButton(page, `Explain the figures of ${project.name}`);
  await pressButton(page, /Buying costs/);

  await expect(page.getByRole('textbox', { name: /price/i })).toHaveValue(
    matchingSales.maxPrice.toLocaleString('en-US'),
  );
});
