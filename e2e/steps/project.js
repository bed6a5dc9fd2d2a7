/** Steps on the Search and Project screens. */
import { expect } from '../support/fixtures';

export const getSearchBox = page =>
  page.getByRole('textbox', { name: 'Project, street or postal sector' });

/** Opens a project from the Search screen and waits for its figures. */
export async function openProject(page, name) {
  await getSearchBox(page).fill(name);
  await page
    .getByTestId('suggestion')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
  await expect(page.getByText(/^Median price · /)).toBeVisible();
}

export const selectTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

export const pressBack = page =>
  page.getByRole('button', { name: 'Back', exact: true }).click();

/** The first project of a shortlist, for scenes that run on any data. */
export async function findProject(api, params, isMatch = () => true) {
  const { items } = await api.get('/shortlist', params);
  return items.find(isMatch).project;
}

/** A much-traded project that also has rents and a capital gain. */
export const findActiveProject = api =>
  findProject(
    api,
    { type: 'nonLanded', rank: 'volume' },
    ({ metrics }) =>
      metrics.yieldPct !== null && metrics.capitalGainPct !== null,
  );
