import { getTrendChart, openTrends, tapBar } from './steps/trends';
import { expect, test } from './support/fixtures';

const readVolume = rowText =>
  Number(rowText.match(/\n([\d,]+)\n/)[1].replace(',', ''));

/** Scrolls through the virtualized list and returns the text of every row. */
async function readAllRows(page, rowCount) {
  const rows = page.getByTestId('quarter-project');
  const texts = new Set();
  await expect
    .poll(
      async () => {
        (await rows.allInnerTexts()).forEach(text => texts.add(text));
        await rows.last().evaluate(row => row.scrollIntoView({ block: 'end' }));
        return texts.size;
      },
      { intervals: [150], timeout: 45_000 },
    )
    .toBe(rowCount);
  return [...texts];
}

test('acceptance check 9: the volumes of the projects in a quarter sum to its bar', async ({
  page,
}) => {
  await openTrends(page);
  await page.getByRole('radio', { name: 'Core central' }).click();
  const heading = page.getByRole('heading', { name: /Q\d · Core central/ });
  const initialTitle = await heading.innerText();

  await tapBar(page, 0.5);
  await expect(heading).not.toHaveText(initialTitle);

  const chartLabel = await getTrendChart(page).getAttribute('aria-label');
  const barVolume = Number(
    chartLabel.match(/([\d,]+) sales/)[1].replace(',', ''),
  );
  const summary = await page.getByText(/sales in \d+ projects/).innerText();
  const rowTexts = await readAllRows(
    page,
    Number(summary.match(/(\d+) projects/)[1]),
  );
  expect(rowTexts.map(readVolume).reduce((sum, volume) => sum + volume)).toBe(
    barVolume,
  );
});

test('tapping a bar selects its quarter', async ({ page, api }) => {
  const { items } = await api.get('/trends');
  await openTrends(page);

  await tapBar(page, 0.02);

  await expect(
    page.getByRole('heading', { name: items[0].quarter.replace('Q', ' Q') }),
  ).toBeVisible();
});

test('a project drills down to as many sales as its row counts', async ({
  page,
}) => {
  await openTrends(page);
  const row = page.getByTestId('quarter-project').first();
  const volume = readVolume(await row.innerText());

  await row.click();

  await expect(
    page.getByText(new RegExp(`^${volume} sales in \\d{4} Q\\d`)),
  ).toBeVisible();
});

test("a quarter's projects cannot be opened while the next quarter loads", async ({
  device,
  page,
}) => {
  await openTrends(page);
  await device.setConditions({ apiFault: 'delay' });

  await page.getByRole('button', { name: 'Previous quarter' }).click();

  await expect(page.getByTestId('quarter-project').first()).toBeDisabled();
});

test('a region on the home screen opens its trend', async ({ page }) => {
  await page.getByRole('button', { name: /^Rest of central/ }).click();

  await expect(
    page.getByRole('radio', { name: 'Rest of central' }),
  ).toBeChecked();
});
