/** Steps on the Tower view. */
import { expect } from '../support/fixtures';
import { openProject } from './project';

export const getTowerGrid = page =>
  page.getByRole('img', { name: /^Tower grid/ });

export async function openTower(page, projectName) {
  await openProject(page, projectName);
  await page.getByRole('button', { name: 'Tower view' }).click();
  await expect(getTowerGrid(page).locator('text').first()).toBeAttached();
}

/** Taps the middle of the cell at a floor ("#09") and a column label's index. */
export async function tapCell(page, floorLabel, columnIndex) {
  const floor = page.getByTestId('floor-label').filter({ hasText: floorLabel });
  await floor.scrollIntoViewIfNeeded();
  const row = await floor.boundingBox();
  const column = await page
    .getByTestId('column-label')
    .nth(columnIndex)
    .boundingBox();
  await page.mouse.click(column.x + column.width / 2, row.y + row.height / 2);
}
