/** Steps on the "Check a price" screen. */
import { expect } from '../support/fixtures';
import { openProject } from './project';

export const getSizeChoices = page =>
  page.getByRole('radiogroup', { name: /^Sizes sold/ }).getByRole('radio');

export async function openPriceCheck(page, projectName) {
  await openProject(page, projectName);
  await page.getByRole('button', { name: 'Check a price' }).click();
  await expect(page.getByRole('textbox', { name: 'Size' })).toBeVisible();
}
