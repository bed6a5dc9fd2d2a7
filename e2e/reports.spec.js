import { fillFields, getHeadline } from './steps/calculators';
import { createPortfolio } from './steps/portfolios';
import { getSizeChoices, openPriceCheck } from './steps/priceCheck';
import { openProject, pressBack } from './steps/project';
import {
  getCountHeading,
  pressButton,
  scanAround,
  showPreset,
} from './steps/rankings';
import {
  exportReport,
  getReportCards,
  openReportDialog,
  openReports,
  submitReportDialog,
} from './steps/reports';
import { openTower } from './steps/tower';
import { expect, test } from './support/fixtures';

const PROJECT_NAME = 'Marigold Heights';

test('acceptance check 7: the PDF of a comparison appears in Reports, opens, and lists the same projects', async ({
  page,
  device,
}) => {
  const projectNames = [PROJECT_NAME, 'Marula Grove', 'Kestrel Pinnacle'];
  await createPortfolio(page, 'Family', projectNames);
  await exportReport(page);

  await openReports(page);
  await expect(getReportCards(page)).toHaveText([/Comparison\s*Family/]);
  await pressButton(page, 'Open');
  const { createdFileNames } = await device.getState();
  await expect
    .poll(async () => (await device.getState()).openedFileNames)
    .toEqual(createdFileNames);

  const text = await device.readLastPdfText();
  expect(text).toContain('3 projects compared');
  expect(text).toMatch(
    new RegExp(`Side by side.*${projectNames.join(' D\\d.*')} D\\d`),
  );
});

test('a saved project exports with connectivity off', async ({
  page,
  device,
}) => {
  await openProject(page, PROJECT_NAME);
  await device.waitUntilIdle();
  await device.setConditions({ isConnected: false });
  await device.restartApp();
  await openProject(page, PROJECT_NAME);
  await exportReport(page);

  expect(await device.readLastPdfText()).toMatch(
    /Marigold Heights.*Saved on \d.*Sample data.*Tower grid · Block 21/,
  );
});

test('a portfolio name with markup is printed as text', async ({
  page,
  device,
}) => {
  const name = '<b>R&D</b> / 家';
  await createPortfolio(page, name, [PROJECT_NAME]);
  await exportReport(page);

  expect(await device.readLastPdfText()).toContain('<b>R&D</b> /');
});

test('a client name typed before editing Prepared by is printed with those details', async ({
  page,
  device,
}) => {
  await openProject(page, 'Marblewood Court');
  await openReportDialog(page);
  await fillFields(page, { 'Client name (optional)': 'Example Client' });
  await pressButton(page, /Prepared by/);
  await fillFields(page, { Agency: 'Example Realty' });
  await pressButton(page, 'Save');
  await submitReportDialog(page);

  expect(await device.readLastPdfText()).toContain(
    'Prepared for Example Client Prepared by Example Realty',
  );
});

test('the tower PDF shows the block and the value on screen', async ({
  page,
  device,
}) => {
  await openTower(page, PROJECT_NAME);
  await page.getByRole('radio', { name: 'Block 23' }).click();
  await page.getByRole('radio', { name: 'Last price' }).click();
  await exportReport(page);

  expect(await device.readLastPdfText()).toContain(
    'Tower grid · Block 23 · Last price',
  );
});

test('the scan PDF has the rows on screen', async ({ page, device }) => {
  await scanAround(page, '149901');
  const [rowCount] = (await getCountHeading(page).textContent()).match(/\d+/);
  await exportReport(page);

  const text = await device.readLastPdfText();
  expect(text.match(/ D\d+ · /g)).toHaveLength(Number(rowCount));
});

test('the shortlist PDF names its preset and order', async ({
  page,
  device,
}) => {
  await showPreset(page, 'Undervalued');
  await device.waitUntilIdle();
  await exportReport(page);

  expect(await device.readLastPdfText()).toMatch(
    /Undervalued.*Against district, lowest first/,
  );
});

test('the price check PDF has the estimate on screen', async ({
  page,
  device,
}) => {
  await openPriceCheck(page, PROJECT_NAME);
  await getSizeChoices(page).first().click();
  const price = await getHeadline(page)
    .getByText(/^\$[\d,]+$/)
    .textContent();
  await exportReport(page);

  expect(await device.readLastPdfText()).toContain(price);
});

test('a report can be shared after a restart', async ({ page, device }) => {
  await openProject(page, 'Marblewood Court');
  await exportReport(page);
  await pressBack(page);
  await device.restartApp();
  await openReports(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');

  expect((await download).suggestedFilename()).toBe(
    'Project report - Marblewood Court.pdf',
  );
});
