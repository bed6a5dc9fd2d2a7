import { fillFields } from './steps/calculators';
import {
  applyFilters,
  fillFilters,
  getRankedRows,
  openShortlist,
  pressButton,
  readFigures,
  saveFilter,
  showPreset,
  waitForRanking,
} from './steps/rankings';
import { expect, test } from './support/fixtures';

const BUDGET_FILTER = { fields: { 'Max budget': '1800000' } };

const getFilterChip = (page, label) =>
  page.getByRole('button', { name: `Remove filter: ${label}` });

const getPresetTile = (page, label) =>
  page.getByRole('radio', { name: new RegExp(`^${label}`) });

async function saveBudgetFilter(page) {
  await showPreset(page, 'Undervalued');
  await applyFilters(page, BUDGET_FILTER);
  await saveFilter(page, 'Family');
}

test('acceptance check 6: every Undervalued row is 10% or more below its district', async ({
  page,
  api,
}) => {
  const { items } = await api.get('/shortlist', { preset: 'undervalued' });
  await showPreset(page, 'Undervalued');

  const differences = await readFigures(page, 'vsDistrict');
  expect(items.length).toBeGreaterThan(0);
  expect(differences).toHaveLength(items.length);
  expect(differences).not.toContain(null);
  expect(Math.max(...differences)).toBeLessThanOrEqual(-10);
});

test('a capped list gives its total', async ({ page, api }) => {
  const { totalCount } = await api.get('/shortlist', { preset: 'hotSellers' });
  await openShortlist(page);

  await expect(
    page.getByRole('heading', { name: `Top 100 of ${totalCount} projects` }),
  ).toBeVisible();
});

test('a cheap deal shows its sale and discount', async ({ page, api }) => {
  const {
    items: [{ deal }],
  } = await api.get('/shortlist', { preset: 'cheapDeals' });
  await showPreset(page, 'Cheap deals');

  const row = getRankedRows(page).first();
  await expect(row).toContainText(`$${deal.price.toLocaleString('en-US')}`);
  await expect(row.getByTestId('figure-discount')).toHaveText(/^\d\d\.\d%$/);
});

test('a preset on Home opens each time', async ({ page }) => {
  await pressButton(page, 'Undervalued');
  await showPreset(page, 'Cheap deals');
  await page.getByRole('tab', { name: 'Search' }).click();
  await pressButton(page, 'Undervalued');

  await expect(getPresetTile(page, 'Undervalued')).toBeChecked();
});

test('a reversed range is refused before any request', async ({ page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await openShortlist(page);
  await applyFilters(page, {
    fields: { 'Min size': '1000', 'Max size': '900' },
  });

  await expect(page.getByText('Cannot be below the minimum')).toBeVisible();
  expect(requestUrls.join()).not.toContain('AreaSqft');
});

test('a minimum yield keeps the projects that reach it', async ({ page }) => {
  await showPreset(page, 'Custom filters');
  await applyFilters(page, { fields: { 'Min yield': '4' } });

  const yields = await readFigures(page, 'yield');
  expect(Math.min(...yields)).toBeGreaterThanOrEqual(4);
});

test('a district keeps only its own projects', async ({ page }) => {
  await showPreset(page, 'Custom filters');
  await applyFilters(page, {
    choices: { District: 'D3 Queenstown, Tiong Bahru' },
  });
  await waitForRanking(page);

  await expect(getRankedRows(page).first()).toBeVisible();
  await expect(getRankedRows(page).filter({ hasNotText: 'D3 ·' })).toHaveCount(
    0,
  );
});

test('the filter form keeps its text when the tablet rotates', async ({
  page,
}) => {
  await openShortlist(page);
  await pressButton(page, 'Filters');
  await fillFilters(page, BUDGET_FILTER);
  await page.setViewportSize({ width: 834, height: 1194 });
  await expect(page.getByText('No saved filters yet')).toBeHidden();

  await expect(page.getByLabel('Max budget')).toHaveValue('1,800,000');
});

test('an empty result offers to clear the filters', async ({ page }) => {
  await openShortlist(page);
  await applyFilters(page, { fields: { 'Max budget': '1000' } });
  await pressButton(page, 'Clear filters');

  await expect(getRankedRows(page).first()).toBeVisible();
});

test('a saved filter applies after a restart', async ({ page, device }) => {
  await saveBudgetFilter(page);
  await device.restartApp();
  await openShortlist(page);
  await page.getByRole('radio', { name: /^Family/ }).click();

  await expect(getPresetTile(page, 'Undervalued')).toBeChecked();
  await expect(getFilterChip(page, 'Up to $1.80m')).toBeVisible();
});

test('a saved filter takes a new name and budget', async ({ page }) => {
  await saveBudgetFilter(page);
  await pressButton(page, 'Edit Family');
  await fillFields(page, { Name: 'Upgrade', 'Max budget': '2500000' });
  await pressButton(page, 'Save');

  await expect(page.getByTestId('saved-filter')).toHaveText([
    /Upgrade.*Up to \$2\.50m/,
  ]);
});

test('a saved filter is deleted after confirmation', async ({ page }) => {
  await saveBudgetFilter(page);
  await pressButton(page, 'Delete Family');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No saved filters yet')).toBeVisible();
});

test('a failed save is shown and keeps the name', async ({ page, device }) => {
  await openShortlist(page);
  await pressButton(page, 'Save current filter');
  await fillFields(page, { Name: 'Family' });
  await device.setConditions({ isDatabaseFull: true });
  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Family');
});
