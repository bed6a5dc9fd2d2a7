import { openProject } from './steps/project';
import { getTowerGrid, openTower, tapCell } from './steps/tower';
import { expect, test } from './support/fixtures';

const PROJECT_NAME = 'Marigold Heights';

/** The sales of block 21's first six floors from the top, newest first. */
async function listTopSales(api) {
  const { items } = await api.get('/projects/marigold-heights/transactions');
  return items.filter(sale => sale.block === '21' && sale.floorFrom > 18);
}

const formatWhole = value => Math.round(value).toLocaleString('en-US');

test('acceptance check 2: the grid has a row per floor and a column per stack, with the latest psf', async ({
  page,
  api,
}) => {
  const project = await api.get('/projects/marigold-heights');
  const [latestSale] = await listTopSales(api);

  await openTower(page, PROJECT_NAME);

  await expect(page.getByTestId('floor-label')).toHaveCount(project.floors);
  await expect(page.getByTestId('column-label')).toHaveCount(
    project.stacks.length,
  );
  await expect(getTowerGrid(page)).toContainText(formatWhole(latestSale.psf));
});

test('tapping a cell shows the history of that unit', async ({ page, api }) => {
  const sales = await listTopSales(api);
  const { floorFrom, stack } = sales.at(-1);
  const unitSales = sales.filter(
    sale => sale.floorFrom === floorFrom && sale.stack === stack,
  );
  await openTower(page, PROJECT_NAME);

  await tapCell(page, `#${floorFrom}`, Number(stack) - 1);

  await expect(page.getByTestId('history-row')).toContainText(
    unitSales.map(sale => formatWhole(sale.price)),
  );
});

test('the Date toggle shows dates in the cells', async ({ page }) => {
  await openTower(page, PROJECT_NAME);
  await page.getByRole('radio', { name: 'Date' }).click();

  await expect(getTowerGrid(page).locator('text').first()).toHaveText(
    /^\w{3} \d{4}$/,
  );
});

test('a project with floor bands has unit sizes as columns', async ({
  page,
}) => {
  await openTower(page, 'Marlinspike Residences');

  await expect(page.getByText('Floors by unit size (sq ft)')).toBeVisible();
});

test('a 70-floor, 40-stack tower draws only the cells near the viewport', async ({
  page,
}) => {
  await openTower(page, 'Zenith Spire');
  const grid = getTowerGrid(page);

  await page.getByTestId('floor-label').last().scrollIntoViewIfNeeded();

  await expect(grid.locator('svg').last()).toBeInViewport();
  expect(await grid.locator('text').count()).toBeLessThan(400);
});

test('the column labels follow a horizontal scroll', async ({ page }) => {
  await openTower(page, 'Zenith Spire');
  await page.mouse.move(400, 400);

  await page.mouse.wheel(5000, 0);

  await expect(page.getByTestId('column-label').last()).toBeInViewport();
});

test('the tower opens offline from the data of the Project page', async ({
  page,
  device,
}) => {
  await openProject(page, PROJECT_NAME);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });

  await page.getByRole('button', { name: 'Tower view' }).click();

  await expect(getTowerGrid(page)).toBeVisible();
});
