import { selectTab } from '../steps/project';
import { openTrends, tapBar } from '../steps/trends';
import { expect } from '../support/fixtures';

const chooseOption = (page, name, label) =>
  page.getByRole('combobox', { name }).selectOption({ label });

export const scenes = {
  'whole-market': ({ page }) => openTrends(page),

  region: async ({ page }) => {
    await page.getByRole('button', { name: /^Rest of central/ }).click();
    await expect(
      page.getByRole('heading', { name: /Rest of central/ }),
    ).toBeVisible();
    await tapBar(page, 0.75);
  },

  'quarter-sales': async ({ page }) => {
    await openTrends(page);
    await page.getByTestId('quarter-project').first().click();
    await expect(page.getByTestId('sale-row').first()).toBeVisible();
  },

  'no-sales': async ({ page }) => {
    await openTrends(page);
    await chooseOption(page, 'Type', 'Executive condo');
    await chooseOption(page, 'Tenure', 'Freehold');
    await expect(
      page.getByText('No sales in this part of the market'),
    ).toBeVisible();
  },

  explanation: async ({ page }) => {
    await openTrends(page);
    await page.getByRole('button', { name: 'About the price index' }).click();
  },

  loading: async ({ page, device }) => {
    await device.waitUntilIdle();
    await device.setConditions({ apiFault: 'delay' });
    await selectTab(page, 'Trends');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },

  'needs-connection': async ({ page, device }) => {
    await device.waitUntilIdle();
    await device.setConditions({ isConnected: false });
    await selectTab(page, 'Trends');
    await expect(
      page.getByRole('heading', { name: 'Needs connection' }),
    ).toBeVisible();
  },
};
