import { findActiveProject, findProject, openProject } from '../steps/project';
import { getTowerGrid, openTower } from '../steps/tower';
import { expect } from '../support/fixtures';

/** The most traded project that has stacks; on public data, which has none, the most traded. */
async function findStackedProject(api) {
  const { items } = await api.get('/shortlist', { type: 'nonLanded' });
  return (items.find(row => row.project.stacks.length > 0) ?? items[0]).project;
}

export const scenes = {
  sizes: async ({ page, api }) => {
    const project = await findProject(
      api,
      { type: 'nonLanded', minYieldPct: 1 },
      row => row.project.stacks.length === 0,
    );
    await openTower(page, project.name);
  },

  stacks: async ({ page, api }) => {
    await openTower(page, (await findStackedProject(api)).name);
  },

  'cell-history': async ({ page, api }) => {
    await openTower(page, (await findActiveProject(api)).name);
    await page.getByRole('radio', { name: 'Last price' }).click();
    await getTowerGrid(page).locator('text').nth(1).click({ force: true });
    await expect(page.getByTestId('history-row').first()).toBeVisible();
  },

  landed: async ({ page, api }) => {
    await openProject(page, (await findProject(api, { type: 'landed' })).name);
    await page.getByRole('button', { name: 'Tower view' }).click();
    await expect(page.getByText('Landed homes have no tower')).toBeVisible();
  },
};
