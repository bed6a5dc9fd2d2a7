import {
  createPortfolio,
  listActiveProjectNames,
  openPortfolioPicker,
  pressMenuItem,
  startNewPortfolio,
} from '../steps/portfolios';
import { openProject, selectTab } from '../steps/project';
import { pressButton } from '../steps/rankings';
import { expect } from '../support/fixtures';

export const scenes = {
  list: async ({ page, api }) => {
    const names = await listActiveProjectNames(api, 5);
    await createPortfolio(page, 'Family', names.slice(0, 4));
    await createPortfolio(page, 'Rental ideas near a station, under $1.5m', [
      names[4],
    ]);
    await createPortfolio(page, 'Someday');
    await pressMenuItem(page, 'All portfolios');
  },

  'name-missing': async ({ page }) => {
    await startNewPortfolio(page);
    await pressButton(page, 'Create');
    await expect(page.getByRole('alert')).toBeVisible();
  },

  picker: async ({ page }) => {
    await createPortfolio(page, 'Family');
    await createPortfolio(page, 'Rentals');
    await openPortfolioPicker(page);
  },

  delete: async ({ page }) => {
    await createPortfolio(page, 'Family');
    await pressMenuItem(page, 'Delete portfolio');
  },

  'add-from-project': async ({ page, api }) => {
    const names = await listActiveProjectNames(api, 1);
    await createPortfolio(page, 'Family', names);
    await createPortfolio(page, 'Rentals');
    await selectTab(page, 'Search');
    await openProject(page, names[0]);
    await pressButton(page, 'Add to portfolio');
  },
};
