import {
  applyFilters,
  fillFilters,
  getRankedRows,
  openShortlist,
  pressButton,
  saveFilter,
  showPreset,
  showSavedFilters,
} from '../steps/rankings';
import { expect } from '../support/fixtures';

const FILTER_NAME = 'Family home';

async function applyBudgetFilters(page) {
  await showPreset(page, 'Custom filters');
  await applyFilters(page, {
    fields: { 'Max budget': '1800000', 'Min size': '900', 'Min yield': '3' },
    choices: { Type: 'Condo or apartment' },
  });
}

async function showSavedFilter(page) {
  await applyBudgetFilters(page);
  await saveFilter(page, FILTER_NAME);
  await showSavedFilters(page);
}

export const scenes = {
  'hot-sellers': ({ page }) => openShortlist(page),

  undervalued: ({ page }) => showPreset(page, 'Undervalued'),

  'undervalued-like-for-like': async ({ page }) => {
    await showPreset(page, 'Undervalued');
    await page.getByRole('checkbox', { name: 'Like for like' }).click();
  },

  'cheap-deals': ({ page }) => showPreset(page, 'Cheap deals'),

  custom: ({ page }) => applyBudgetFilters(page),

  'filter-form': async ({ page }) => {
    await openShortlist(page);
    await pressButton(page, 'Filters');
    await fillFilters(page, {
      fields: { 'Min budget': '2000000', 'Max budget': '1800000' },
      choices: { District: 'D15 Katong, Joo Chiat, Amber Road' },
    });
    await pressButton(page, 'Show projects');
    await expect(page.getByText('Cannot be below the minimum')).toBeVisible();
  },

  'saved-filters': ({ page }) => showSavedFilter(page),

  'edit-filter': async ({ page }) => {
    await showSavedFilter(page);
    await pressButton(page, `Edit ${FILTER_NAME}`);
  },

  empty: async ({ page }) => {
    await openShortlist(page);
    await applyFilters(page, { fields: { 'Max budget': '1000' } });
  },

  offline: async ({ page, device }) => {
    await openShortlist(page);
    await expect(getRankedRows(page).first()).toBeVisible();
    await device.setConditions({ isConnected: false });
    await device.restartApp();
    await openShortlist(page);
    await expect(page.getByText(/^Saved on/).last()).toBeVisible();
  },
};
