import {
  addProjects,
  createFullPortfolio,
  createPortfolio,
  findCandidate,
  getComparisonRows,
  openCompare,
  pressMenuItem,
  removeProject,
} from './steps/portfolios';
import { openProject, pressBack, selectTab } from './steps/project';
import { parseFigure, pressButton, rankBy } from './steps/rankings';
import { expect, test } from './support/fixtures';

const PROJECT_NAMES = ['Marigold Heights', 'Zenith Spire', 'Kestrel Pinnacle'];
const [FIRST_NAME, SECOND_NAME] = PROJECT_NAMES;

const getFigures = (page, measureKey) =>
  getComparisonRows(page).getByTestId(`figure-${measureKey}`);

const readFigures = async (page, measureKey) =>
  (await getFigures(page, measureKey).allTextContents()).map(parseFigure);

async function fetchMetrics(api, name, period) {
  const { items } = await api.get('/search', { q: name });
  return api.get(`/projects/${items[0].id}/metrics`, { period });
}

const roundFigure = (value, decimalCount) =>
  value === null ? null : Number(value.toFixed(decimalCount));

test('acceptance check 4: a new portfolio of 3 projects shows a 3-row table of the five measures', async ({
  page,
  api,
}) => {
  await openCompare(page);
  await expect(page.getByText('No portfolios yet')).toBeVisible();

  await createPortfolio(page, 'Family', PROJECT_NAMES);

  await expect(getComparisonRows(page)).toContainText(PROJECT_NAMES);
  const allMetrics = await Promise.all(
    PROJECT_NAMES.map(name => fetchMetrics(api, name, 24)),
  );
  for (const [measureKey, field, decimalCount] of [
    ['price', 'medianPsf', 0],
    ['rent', 'medianRentPsf', 2],
    ['volume', 'volume', 0],
    ['yield', 'yieldPct', 2],
    ['capitalGain', 'capitalGainPct', 1],
  ]) {
    await expect
      .poll(() => readFigures(page, measureKey))
      .toEqual(
        allMetrics.map(metrics => roundFigure(metrics[field], decimalCount)),
      );
  }
});

test('acceptance check 5: a 21st project shows "Limit 20" and the count stays 20', async ({
  page,
}) => {
  await createFullPortfolio(page, 'Family');

  await pressButton(page, 'Add project');
  await (await findCandidate(page, FIRST_NAME)).click();

  await expect(page.getByText('Limit 20')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText(/^20 of 20 projects/)).toBeVisible();
  await expect(getComparisonRows(page)).toHaveCount(20);
});

test('the period changes the figures', async ({ page, api }) => {
  await createPortfolio(page, 'Family', [FIRST_NAME]);

  await page.getByRole('radio', { name: '60 months' }).click();

  const { volume } = await fetchMetrics(api, FIRST_NAME, 60);
  await expect.poll(() => readFigures(page, 'volume')).toEqual([volume]);
});

test('the like-for-like measures appear only on request', async ({ page }) => {
  await createPortfolio(page, 'Family', [FIRST_NAME]);
  await expect(getFigures(page, 'yield')).toBeVisible();
  await expect(getFigures(page, 'matchedYield')).toBeHidden();

  await page.getByRole('checkbox', { name: 'Like for like' }).click();

  await expect(getFigures(page, 'matchedYield')).toHaveText(/\d%$/);
});

test('the column titles stay in view at the last of 20 rows', async ({
  page,
}) => {
  await createFullPortfolio(page, 'Family');

  await getComparisonRows(page).nth(19).scrollIntoViewIfNeeded();

  await expect(
    page.getByRole('button', { name: 'Sort by Yield' }),
  ).toBeInViewport();
});

test('the charts of a long portfolio are on their own tab', async ({
  page,
}) => {
  await createFullPortfolio(page, 'Family');

  await selectTab(page, 'Charts');

  await expect(page.getByText(/^By quarter/)).toBeInViewport();
});

test('on a phone, the rows can be ranked by a measure', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await createPortfolio(page, 'Family', ['Marblewood Court', FIRST_NAME]);

  await rankBy(page, 'Volume');

  await expect(getComparisonRows(page)).toContainText([
    FIRST_NAME,
    'Marblewood Court',
  ]);
});

test('a portfolio of one offers a similar project to add', async ({ page }) => {
  await createPortfolio(page, 'Family', [FIRST_NAME]);

  await page
    .getByRole('button', { name: /^Add (?!project$)/ })
    .first()
    .click();

  await expect(getComparisonRows(page)).toHaveCount(2);
});

test('a row explains why a figure is n/a', async ({ page }) => {
  await createPortfolio(page, 'Family', ['Marblewood Court']);

  await pressButton(page, 'Explain the figures of Marblewood Court');

  await expect(page.getByRole('dialog')).toContainText('No leases in');
});

test('offline, a removal keeps the other rows', async ({ page, device }) => {
  await createPortfolio(page, 'Family', [FIRST_NAME]);
  await addProjects(page, [SECOND_NAME]);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });

  await removeProject(page, FIRST_NAME);

  await expect(page.getByText(/^Saved on /).last()).toBeVisible();
  await expect(getFigures(page, 'price')).toHaveText([/^\$/]);
});

test('offline, a project viewed earlier can be added with its figures', async ({
  page,
  device,
}) => {
  await openProject(page, FIRST_NAME);
  await device.waitUntilIdle();
  await pressBack(page);
  await device.setConditions({ isConnected: false });

  await createPortfolio(page, 'Family', [FIRST_NAME]);

  await expect(getFigures(page, 'price')).toHaveText([/^\$/]);
});

test('a portfolio saved for offline opens another period and a project page after a restart', async ({
  page,
  device,
}) => {
  await createPortfolio(page, 'Family', [FIRST_NAME, SECOND_NAME]);
  await pressMenuItem(page, 'Save for offline');
  await expect(page.getByText('2 of 2 projects saved')).toBeVisible();

  await device.setConditions({ isConnected: false });
  await device.restartApp();

  await selectTab(page, 'Compare');
  await page.getByRole('radio', { name: '60 months' }).click();
  await getComparisonRows(page).getByText(/^\$/).first().click();
  await expect(page.getByText(/^Median price · /)).toBeVisible();
});
