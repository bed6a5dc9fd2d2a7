import {
  fillDate,
  fillFields,
  getHeadline,
  openCalculator,
} from './steps/calculators';
import { openProject, selectTab } from './steps/project';
import { expect, test } from './support/fixtures';

const LOAN = { Price: '1000000', 'Interest rate': '3', 'Loan tenure': '25' };

test('acceptance check 11: 1,000,000 at 3% over 25 years is about 4,742 per month', async ({
  page,
}) => {
  await openCalculator(page, 'Mortgage');

  await fillFields(page, LOAN);

  await expect(getHeadline(page)).toContainText(/\$4,742\s*per month/);
});

test('a price gains separators as it is typed', async ({ page }) => {
  await openCalculator(page, 'Mortgage');
  const priceField = page.getByRole('textbox', { name: 'Price' });

  await priceField.pressSequentially('1250000');

  await expect(priceField).toHaveValue('1,250,000');
});

test('the calculators work offline', async ({ device, page }) => {
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await openCalculator(page, 'Rental yield');

  await fillFields(page, { Price: '1000000', 'Monthly rent': '4000' });

  await expect(getHeadline(page)).toContainText('4.80%');
});

test("seller's duty takes its dates as day, month name and year", async ({
  page,
}) => {
  await openCalculator(page, "Seller's duty");

  await fillFields(page, { 'Selling price': '2000000' });
  await fillDate(page, 'Bought on', { day: '4', month: 'July', year: '2025' });
  await fillDate(page, 'Selling on', { day: '1', month: 'May', year: '2027' });

  await expect(getHeadline(page)).toContainText('$240,000');
});

test("a project's median price prefills the calculators", async ({
  api,
  page,
}) => {
  const { medianPrice } = await api.get('/projects/marigold-heights/metrics', {
    period: 12,
  });
  await openProject(page, 'Marigold Heights');

  await page.getByRole('button', { name: /Work out the costs/ }).click();
  await selectTab(page, 'Rental yield');

  await expect(getHeadline(page)).toContainText(
    `on a price of $${Math.round(medianPrice).toLocaleString('en-US')}`,
  );
});
