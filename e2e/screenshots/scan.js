import {
  applyFilters,
  getPlaceField,
  getRankedRows,
  openScan,
  pressButton,
  rankBy,
  scanAround,
  waitForRanking,
} from '../steps/rankings';
import { expect } from '../support/fixtures';

const STATION = 'Queenstown MRT';

const showLocationOutcome =
  (conditions, expectedText) =>
  async ({ page, device }) => {
    await device.setConditions(conditions);
    await pressButton(page, 'Near me');
    await expect(page.getByText(expectedText)).toBeVisible();
  };

const showRequestOutcome =
  (conditions, getExpectedElement) =>
  async ({ page, device }) => {
    await scanAround(page, STATION);
    await device.setConditions(conditions);
    await page.getByRole('radio', { name: '2 km' }).click();
    await expect(getExpectedElement(page)).toBeVisible();
  };

export const scenes = {
  first: ({ page }) => openScan(page),

  suggestions: async ({ page }) => {
    await openScan(page);
    await getPlaceField(page).fill('queens');
    await expect(page.getByTestId('place-suggestion').first()).toBeVisible();
  },

  'by-yield': async ({ page }) => {
    await scanAround(page, STATION);
    await page.getByRole('radio', { name: '24 months' }).click();
    await rankBy(page, 'Gross yield');
  },

  'like-for-like': async ({ page }) => {
    await scanAround(page, 'Orchard MRT');
    await page.getByRole('radio', { name: '3 km' }).click();
    await rankBy(page, 'Like-for-like yield');
  },

  budget: async ({ page }) => {
    await scanAround(page, 'Queenstown Primary School');
    await applyFilters(page, {
      fields: { 'Max budget': '1800000' },
      choices: { Type: 'Condo or apartment' },
    });
  },

  selection: async ({ page }) => {
    await scanAround(page, STATION);
    await pressButton(page, 'Select for portfolio');
    await getRankedRows(page).getByRole('checkbox').nth(0).click();
    await getRankedRows(page).getByRole('checkbox').nth(1).click();
  },

  'rank-dialog': async ({ page }) => {
    await scanAround(page, STATION);
    await pressButton(page, /^Rank by/);
  },

  'row-figures': async ({ page }) => {
    await scanAround(page, STATION);
    await pressButton(page, 'Rank by: Volume, highest first');
    await page.getByRole('radio', { name: 'Lowest first' }).click();
    await pressButton(page, 'Close');
    await waitForRanking(page);
    await getRankedRows(page)
      .filter({ hasText: 'n/a' })
      .getByRole('button', { name: /^Explain/ })
      .first()
      .click();
  },

  'row-buying-costs': async ({ page }) => {
    await scanAround(page, STATION);
    await getRankedRows(page)
      .first()
      .getByRole('button', { name: /^Explain/ })
      .click();
  },

  empty: ({ page }) => scanAround(page, 'Tuas Link MRT'),

  'location-blocked': showLocationOutcome(
    { locationStatus: 'blocked' },
    'Open settings',
  ),

  'location-approximate': showLocationOutcome(
    { position: { lat: 1.305, lng: 103.905, isApproximate: true } },
    'Your location is approximate',
  ),

  loading: async ({ page, device }) => {
    await device.setConditions({ apiFault: 'delay' });
    await pressButton(page, 'Near me');
    await expect(
      page.getByLabel('Loading', { exact: true }).last(),
    ).toBeVisible();
  },

  error: showRequestOutcome({ apiFault: 'serverError' }, page =>
    page.getByRole('heading', { name: 'Something went wrong' }),
  ),

  'needs-connection': showRequestOutcome({ isConnected: false }, page =>
    page.getByRole('heading', { name: 'Needs connection' }),
  ),
};
