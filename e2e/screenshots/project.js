import {
  findActiveProject,
  findProject,
  getSearchBox,
  openProject,
  selectTab,
} from '../steps/project';
import { expect } from '../support/fixtures';

const openActiveProject = async ({ page, api }) =>
  openProject(page, (await findActiveProject(api)).name);

const openThinProject = async ({ page, api }) => {
  const project = await findProject(api, {
    type: 'nonLanded',
    rank: 'volume',
    order: 'asc',
    minVolume: 1,
    period: 60,
  });
  await openProject(page, project.name);
};

const openFirstSuggestion = async ({ page, device }, conditions) => {
  await getSearchBox(page).fill('mar');
  await expect(page.getByTestId('suggestion').first()).toBeVisible();
  await device.setConditions(conditions);
  await page.getByTestId('suggestion').first().click();
};

export const scenes = {
  summary: openActiveProject,

  nearby: async fixtures => {
    await openActiveProject(fixtures);
    await fixtures.page
      .getByText(/^The Ministry of Education/)
      .scrollIntoViewIfNeeded();
  },

  sales: async fixtures => {
    await openActiveProject(fixtures);
    await selectTab(fixtures.page, 'Sales');
    await fixtures.page.getByRole('img', { name: /^Price per/ }).click();
    await expect(fixtures.page.getByText(/Q\d median/)).toBeVisible();
  },

  rentals: async fixtures => {
    await openActiveProject(fixtures);
    await selectTab(fixtures.page, 'Rentals');
  },

  listings: async fixtures => {
    await openActiveProject(fixtures);
    await selectTab(fixtures.page, 'Listings');
  },

  'thinly-traded': openThinProject,

  'thinly-traded-sales': async fixtures => {
    await openThinProject(fixtures);
    await selectTab(fixtures.page, 'Sales');
  },

  'measure-explanation': async fixtures => {
    await openThinProject(fixtures);
    await fixtures.page.getByRole('button', { name: /^Capital gain/ }).click();
    await expect(fixtures.page.getByText('Why it is n/a')).toBeVisible();
  },

  landed: async ({ page, api }) => {
    const project = await findProject(api, {
      type: 'landed',
      rank: 'totalPrice',
      period: 60,
    });
    await openProject(page, project.name);
    await selectTab(page, 'Sales');
  },

  saved: async fixtures => {
    const { page, device } = fixtures;
    await openActiveProject(fixtures);
    await device.waitUntilIdle();
    await device.setConditions({ isConnected: false });
    await device.restartApp();
    await page.getByTestId('recent-project').click();
    await expect(page.getByText(/^Median price · /)).toBeVisible();
  },

  loading: async fixtures => {
    await openFirstSuggestion(fixtures, { apiFault: 'delay' });
    await expect(fixtures.page.getByRole('progressbar')).toBeVisible();
  },

  'server-error': async fixtures => {
    await openFirstSuggestion(fixtures, { apiFault: 'serverError' });
    await expect(
      fixtures.page.getByRole('button', { name: 'Retry' }),
    ).toBeVisible();
  },

  'needs-connection': async ({ page, device }) => {
    await device.waitUntilIdle();
    await device.setConditions({ isConnected: false });
    await page.getByTestId('best-seller').first().click();
    await expect(
      page.getByRole('heading', { name: 'Needs connection' }),
    ).toBeVisible();
  },
};
