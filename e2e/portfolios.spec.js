import {
  createPortfolio,
  getComparisonRows,
  getPortfolioCards,
  openCompare,
  pressMenuItem,
  startNewPortfolio,
} from './steps/portfolios';
import { openProject, pressBack } from './steps/project';
import { pressButton } from './steps/rankings';
import { signIn } from './steps/signIn';
import { expect, test } from './support/fixtures';

const openList = page => pressMenuItem(page, 'All portfolios');

test('acceptance check 10: a guest’s 2 portfolios, merged at sign-in, appear on a second device', async ({
  page,
  secondDevice,
  inbox,
}) => {
  test.slow();
  await createPortfolio(page, 'Family', ['Marigold Heights']);
  await createPortfolio(page, 'Rentals');

  await signIn(page, inbox);
  await pressButton(page, 'Add to my account');
  await signIn(secondDevice.page, inbox);

  await openCompare(secondDevice.page);
  await openList(secondDevice.page);
  await expect(getPortfolioCards(secondDevice.page)).toHaveText([
    /Family.*Marigold Heights.*Synced/,
    /Rentals.*Synced/,
  ]);
});

test('an offline edit waits, then syncs on reconnecting', async ({
  page,
  device,
  inbox,
}) => {
  await signIn(page, inbox);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await createPortfolio(page, 'Family');
  await expect(page.getByText(/projects · Waiting to sync$/)).toBeVisible();

  await device.setConditions({ isConnected: true });

  await expect(page.getByText(/projects · Synced$/)).toBeVisible();
});

test('a name of 41 characters is refused', async ({ page }) => {
  await startNewPortfolio(page);

  await page.getByLabel('Portfolio name').fill('x'.repeat(41));
  await pressButton(page, 'Create');

  await expect(page.getByRole('alert')).toHaveText(
    'Use 40 characters or fewer',
  );
});

test('the list opens a portfolio in Compare', async ({ page }) => {
  await createPortfolio(page, 'Family');
  await createPortfolio(page, 'Rentals');
  await openList(page);

  await pressButton(page, /^Open Family/);

  await expect(
    page.getByRole('button', { name: 'Family, change' }),
  ).toBeVisible();
});

test('the list renames a portfolio', async ({ page }) => {
  await createPortfolio(page, 'Family');
  await openList(page);

  await pressButton(page, 'Rename Family');
  await page.getByLabel('Portfolio name').fill('Parents');
  await pressButton(page, 'Save');

  await expect(getPortfolioCards(page)).toHaveText([/Parents/]);
});

test('deleting the last portfolio shows "No portfolios yet"', async ({
  page,
}) => {
  await createPortfolio(page, 'Family');
  await openList(page);

  await pressButton(page, 'Delete Family');
  await pressButton(page, 'Delete');

  await expect(
    page.getByRole('heading', { name: 'No portfolios yet' }),
  ).toBeVisible();
});

test('a project added from its page appears in Compare', async ({ page }) => {
  await openProject(page, 'Marigold Heights');

  await pressButton(page, 'Add to portfolio');
  await page.getByLabel('Portfolio name').fill('Family');
  await pressButton(page, 'Create and add');
  await pressBack(page);

  await openCompare(page);
  await expect(getComparisonRows(page)).toHaveText([/Marigold Heights/]);
});
