import {
  createFullPortfolio,
  createPortfolio,
  findCandidate,
  listActiveProjectNames,
  openCompare,
  pressMenuItem,
} from '../steps/portfolios';
import { selectTab } from '../steps/project';
import { pressButton } from '../steps/rankings';
import { expect } from '../support/fixtures';

const FULL_PORTFOLIO_NAME = 'Everything on the list';

async function showPortfolio({ page, api }, projectCount = 3) {
  const names = await listActiveProjectNames(api, projectCount);
  await createPortfolio(page, 'Family', names);
  await expect(page.getByText('By quarter')).toBeVisible();
}

export const scenes = {
  'no-portfolios': ({ page }) => openCompare(page),

  'no-projects': ({ page }) => createPortfolio(page, 'Family'),

  'add-projects': async context => {
    await showPortfolio(context, 1);
    await pressButton(context.page, 'Add project');
  },

  'one-project': context => showPortfolio(context, 1),

  'three-projects': context => showPortfolio(context),

  'like-for-like': async context => {
    await showPortfolio(context);
    await context.page.getByRole('checkbox', { name: 'Like for like' }).click();
  },

  'twenty-projects': ({ page }) =>
    createFullPortfolio(page, FULL_PORTFOLIO_NAME),

  'twenty-charts': async ({ page }) => {
    await createFullPortfolio(page, FULL_PORTFOLIO_NAME);
    await selectTab(page, 'Charts');
  },

  limit: async ({ page, api }) => {
    await createFullPortfolio(page, FULL_PORTFOLIO_NAME);
    const { items } = await api.get('/shortlist', { type: 'landed' });
    await pressButton(page, 'Add project');
    await (await findCandidate(page, items[0].project.name)).click();
    await expect(page.getByText('Limit 20')).toBeVisible();
  },

  'offline-unsaved-row': async context => {
    const { page, api, device } = context;
    const names = await listActiveProjectNames(api, 3);
    await showPortfolio(context, 2);
    await device.waitUntilIdle();
    await pressButton(page, 'Add project');
    const candidate = await findCandidate(page, names[2]);
    await device.setConditions({ apiFault: 'delay' });
    await candidate.click();
    await pressButton(page, 'Done');
    await device.setConditions({ isConnected: false });
    await expect(page.getByText('Needs connection')).toBeVisible();
  },

  'server-error': async context => {
    await showPortfolio(context);
    await context.device.setConditions({ apiFault: 'serverError' });
    await context.page.getByRole('radio', { name: '60 months' }).click();
    await expect(context.page.getByText('Something went wrong')).toBeVisible();
  },

  loading: async ({ page, api, device }) => {
    const [name] = await listActiveProjectNames(api, 1);
    await createPortfolio(page, 'Family');
    await pressButton(page, 'Add project');
    const candidate = await findCandidate(page, name);
    await device.setConditions({ apiFault: 'delay' });
    await candidate.click();
    await pressButton(page, 'Done');
  },

  'save-without-connection': async context => {
    await showPortfolio(context, 2);
    await context.device.setConditions({ isConnected: false });
    await pressMenuItem(context.page, 'Save for offline');
    await expect(context.page.getByText('Needs connection')).toBeVisible();
  },

  'saved-for-offline': async context => {
    await showPortfolio(context, 2);
    await pressMenuItem(context.page, 'Save for offline');
    await expect(context.page.getByText('Ready to use offline')).toBeVisible();
  },
};
