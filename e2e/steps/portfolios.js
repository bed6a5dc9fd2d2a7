/** The steps of the Compare and Portfolios screens, at any window size. */
import { expect, test } from '@playwright/test';

import { pressButton } from './rankings';

export const getComparisonRows = page =>
  page.getByTestId('comparison-row').filter({ visible: true });

export const getPortfolioCards = page => page.getByTestId('portfolio-card');

export async function openCompare(page) {
  await page.getByRole('tab', { name: 'Compare' }).click();
}

export async function pressMenuItem(page, label) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function openPortfolioPicker(page) {
  await pressButton(page, /, change$/);
}

/** Opens the name form from Compare, with or without portfolios. */
export async function startNewPortfolio(page) {
  await openCompare(page);
  const title = page.getByRole('button', { name: /, change$/ });
  const newButton = page.getByRole('button', { name: 'New portfolio' });
  await expect(title.or(newButton)).toBeVisible();
  if (await title.isVisible()) {
    await title.click();
  }
  await newButton.click();
}

/** Searches for the project in the open "Add projects" dialog, and returns its row. */
export async function findCandidate(page, name) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(name);
  await expect(
    dialog.getByRole('heading', { name: /^(Matches|Saved on this device)$/ }),
  ).toBeVisible();
  return dialog
    .getByRole('checkbox')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first();
}

export async function addProjects(page, projectNames) {
  await pressButton(page, 'Add project');
  for (const name of projectNames) {
    const candidate = await findCandidate(page, name);
    await candidate.click();
    await expect(candidate).toBeChecked();
  }
  await pressButton(page, 'Done');
}

/** Ends on Compare, showing the new portfolio. */
export async function createPortfolio(page, name, projectNames = []) {
  await startNewPortfolio(page);
  await page.getByLabel('Portfolio name').fill(name);
  await pressButton(page, 'Create');
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  if (projectNames.length > 0) {
    await addProjects(page, projectNames);
    await expect(getComparisonRows(page)).toHaveCount(projectNames.length);
  }
}

/** Creates a portfolio of 20 from the matches of one search, which is quicker than 20 searches. */
export async function createFullPortfolio(page, name) {
  test.slow();
  await createPortfolio(page, name);
  await pressButton(page, 'Add project');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill('residences');
  const candidates = dialog.getByRole('checkbox');
  await expect(dialog.getByRole('heading', { name: 'Matches' })).toBeVisible();
  await expect(candidates).toHaveCount(20);
  for (const candidate of await candidates.all()) {
    await candidate.click();
    await expect(candidate).toBeChecked();
  }
  await pressButton(page, 'Done');
}

export async function removeProject(page, name) {
  await pressButton(page, `Remove ${name}`);
  await pressButton(page, 'Remove');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The names of much-traded projects that have all five measures, for any data. */
export async function listActiveProjectNames(api, count) {
  const { items } = await api.get('/shortlist', {
    type: 'nonLanded',
    rank: 'volume',
    period: 24,
  });
  return items
    .filter(
      ({ metrics }) =>
        metrics.yieldPct !== null && metrics.capitalGainPct !== null,
    )
    .slice(0, count)
    .map(({ project }) => project.name);
}
