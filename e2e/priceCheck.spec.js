import { fillFields, getHeadline } from './steps/calculators';
import { getSizeChoices, openPriceCheck } from './steps/priceCheck';
import { openProject, selectTab } from './steps/project';
import { expect, test } from './support/fixtures';

const PROJECT_NAME = 'Marigold Heights';

const getEstimate = api =>
  api.get('/projects/marigold-heights/estimate', { areaSqft: 700, floor: 12 });

const enterHome = async (page, otherFields) => {
  await openPriceCheck(page, PROJECT_NAME);
  await fillFields(page, { Size: '700', Floor: '12', ...otherFields });
};

test("a size and floor show the server's estimate to the thousand", async ({
  api,
  page,
}) => {
  const { estimatedPrice } = await getEstimate(api);

  await enterHome(page);

  await expect(getHeadline(page)).toContainText(
    `$${Math.round(estimatedPrice / 1000).toLocaleString('en-US')},000`,
  );
});

test("one of the project's sizes shows comparable sales", async ({ page }) => {
  await openPriceCheck(page, PROJECT_NAME);

  await getSizeChoices(page).first().click();

  await expect(page.getByTestId('comparable-sale').first()).toBeVisible();
});

test('Buying costs opens on the asking price', async ({ page }) => {
  await enterHome(page, { 'Asking price': '1500000' });

  await page.getByRole('button', { name: 'Buying costs' }).click();

  await expect(getHeadline(page)).toContainText(/Cash needed\s*\$419,600/);
});

test('a listing opens with its asking price assessed', async ({ page }) => {
  await openProject(page, PROJECT_NAME);
  await selectTab(page, 'Listings');

  await page.getByTestId('listing-row').first().click();

  await expect(
    page.getByText(/^Asking price is \w+ the likely range$/),
  ).toBeVisible();
});

test('an estimate viewed once is available offline', async ({
  device,
  page,
}) => {
  await enterHome(page);
  await expect(getHeadline(page)).toContainText('Floor 12');
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await device.restartApp();

  await enterHome(page);

  await expect(getHeadline(page)).toContainText('Floor 12');
});
