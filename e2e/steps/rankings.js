/** The steps of the Scan and Shortlist screens, at any window size. */
import { expect } from '@playwright/test';

import { fillFields } from './calculators';

export const getRankedRows = page =>
  page.getByTestId('ranked-row').filter({ visible: true });

export const getCountHeading = page =>
  page.getByRole('heading', { name: /^(Top )?\d.* projects?/ });

export const getPlaceField = page =>
  page.getByRole('textbox', { name: 'Place or postal code' });

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

/** Waits until the rows belong to the current settings; the previous ones stay during a request. */
export async function waitForRanking(page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByRole('progressbar', { name: 'Updating' }),
  ).toBeHidden();
  await expect(getCountHeading(page)).toBeVisible();
}

export async function openScan(page) {
  await page.getByRole('tab', { name: 'Scan' }).click();
}

/** Opens Scan and chooses the first place whose suggestion contains `text`. */
export async function scanAround(page, text) {
  await openScan(page);
  await getPlaceField(page).fill(text);
  await page
    .getByTestId('place-suggestion')
    .filter({ hasText: text })
    .first()
    .click();
  await waitForRanking(page);
}

export async function openShortlist(page) {
  await page.getByRole('tab', { name: 'Shortlist' }).click();
}

/** Opens Shortlist and chooses a preset, which a phone offers in a picker. */
export async function showPreset(page, label) {
  await openShortlist(page);
  const picker = page.getByRole('combobox', { name: 'List' });
  const tile = page.getByRole('radio', { name: new RegExp(`^${label}`) });
  await expect(picker.or(tile)).toBeVisible();
  await ((await tile.isVisible())
    ? tile.click()
    : picker.selectOption({ label }));
}

export async function rankBy(page, label) {
  await pressButton(page, /^Rank by/);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${label}`) })
    .click();
}

/** Fills the filter form's text `fields` and picker `choices`, each `{label: text}`. */
export async function fillFilters(page, { fields = {}, choices = {} }) {
  await fillFields(page, fields);
  for (const [name, label] of Object.entries(choices)) {
    await page
      .getByRole('dialog')
      .getByRole('combobox', { name, exact: true })
      .selectOption({ label });
  }
}

export async function applyFilters(page, filters) {
  await pressButton(page, 'Filters');
  await fillFilters(page, filters);
  await pressButton(page, 'Show projects');
}

/** Selects the first `rowCount` rows and adds them to a first portfolio, which opens Compare. */
export async function addRowsToNewPortfolio(page, rowCount, name) {
  await waitForRanking(page);
  await pressButton(page, 'Select for portfolio');
  for (let index = 0; index < rowCount; index += 1) {
    await getRankedRows(page).nth(index).getByRole('checkbox').check();
  }
  await pressButton(page, 'Add to portfolio');
  await fillFields(page, { 'Portfolio name': name });
  await pressButton(page, 'Create and add');
}

/** A wide window always shows the saved filters; the others keep them in a dialog. */
export async function showSavedFilters(page) {
  const button = page.getByRole('button', { name: 'Saved filters' });
  const heading = page.getByRole('heading', { name: 'Saved filters' });
  await expect(button.or(heading)).toBeVisible();
  if (await button.isVisible()) {
    await button.click();
  }
}

export async function saveFilter(page, name) {
  await showSavedFilters(page);
  await pressButton(page, 'Save current filter');
  await fillFields(page, { Name: name });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const parseFigure = text =>
  text === 'n/a'
    ? null
    : Number(text.replace('−', '-').replace(/[^\d.-]/g, ''));

/**
 * The figure `key` of every row of the table, top to bottom, as numbers; "n/a" is null. The table is
 * virtualized, so this scrolls through it until it has seen as many rows as the heading counts.
 */
export async function readFigures(page, key) {
  await waitForRanking(page);
  const heading = await getCountHeading(page).textContent();
  const rowCount = Number(heading.match(/\d+/)[0]);
  const textByPosition = new Map();
  const readRenderedRows = async () => {
    const entries = await getRankedRows(page).evaluateAll((rows, testId) => {
      rows.at(-1).scrollIntoView({ block: 'end' });
      return rows.map(row => [
        parseInt(row.innerText, 10),
        row.querySelector(`[data-testid="${testId}"]`).textContent,
      ]);
    }, `figure-${key}`);
    entries.forEach(([position, text]) => textByPosition.set(position, text));
    return textByPosition.size;
  };
  await expect.poll(readRenderedRows, { intervals: [100] }).toBe(rowCount);
  return Array.from({ length: rowCount }, (_, index) =>
    parseFigure(textByPosition.get(index + 1)),
  );
}
