/** Steps on the Calculators screen. */

/** Opens the Calculators screen from More, on the tab named `tabName`. */
export async function openCalculator(page, tabName) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page
    .getByRole('button', { name: /Calculators.*Mortgage/ })
    .last()
    .click();
  await page.getByRole('tab', { name: tabName }).click();
}

/** Types into text fields, given as `{label: text}`. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

export async function fillDate(page, label, { day, month, year }) {
  await fillFields(page, { [`${label}, day`]: day, [`${label}, year`]: year });
  await page.getByLabel(`${label}, month`).selectOption({ label: month });
}

export const getHeadline = page =>
  page.getByTestId('headline-figure').filter({ visible: true });

/** Brings the result into view where it sits below the form. */
export const scrollToResult = page =>
  getHeadline(page).evaluate(element =>
    element.scrollIntoView({ block: 'start' }),
  );
