/** Steps on the Trends screen. */
import { expect } from '../support/fixtures';
import { selectTab } from './project';

export const getTrendChart = page =>
  page.getByRole('img', { name: /^Price index and sales by quarter/ });

export async function openTrends(page) {
  await selectTab(page, 'Trends');
  await expect(page.getByTestId('quarter-project').first()).toBeAttached();
}

/** Taps the volume bar at `fraction` of the chart's width. */
export async function tapBar(page, fraction) {
  const { width, height } = await getTrendChart(page).boundingBox();
  await getTrendChart(page).click({
    position: { x: width * fraction, y: height - 30 },
  });
}
