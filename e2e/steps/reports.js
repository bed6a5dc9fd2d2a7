/** The steps of the PDF dialog and the Reports screen, at any window size. */
import { expect } from '../support/fixtures';
import { pressButton } from './rankings';

const CONVERSION_TIMEOUT_MS = 45_000;

export const getReportCards = page => page.getByTestId('report-card');

/** A phone keeps the action in the header's menu when the header has several. */
export async function openReportDialog(page) {
  const button = page.getByRole('button', { name: 'PDF', exact: true });
  if (!(await button.isVisible())) {
    await pressButton(page, 'More actions');
  }
  await page.getByRole('button', { name: /(^|\s)PDF$/ }).click();
  await expect(page.getByRole('heading', { name: 'PDF report' })).toBeVisible();
}

export async function submitReportDialog(page) {
  await pressButton(page, 'Create PDF');
  await expect(page.getByText('Your PDF is ready')).toBeVisible({
    timeout: CONVERSION_TIMEOUT_MS,
  });
}

/** Creates the PDF of the current screen and closes the dialog. */
export async function exportReport(page) {
  await openReportDialog(page);
  await submitReportDialog(page);
  await pressButton(page, 'Close');
}

/** Opens Reports from any tab. */
export async function openReports(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page
    .getByRole('button', { name: /Reports/ })
    .last()
    .click();
  await expect(
    page.getByRole('heading', { name: 'Reports', exact: true }),
  ).toBeVisible();
}
