import { getSearchBox, openProject, pressBack } from '../steps/project';
import { expect } from '../support/fixtures';

const buildRecentProjectsScene =
  projectCount =>
  async ({ page, api }) => {
    const { items } = await api.get('/shortlist', { minYieldPct: 1 });
    for (const { project } of items.slice(0, projectCount)) {
      await openProject(page, project.name);
      await pressBack(page);
    }
    await getSearchBox(page).fill('');
    await expect(page.getByTestId('recent-project')).toHaveCount(projectCount);
  };

export const scenes = {
  'first-launch': async ({ page }) => {
    await expect(page.getByText('Search any project to begin')).toBeVisible();
  },

  'one-recent-project': buildRecentProjectsScene(1),
  'recent-projects': buildRecentProjectsScene(4),

  suggestions: async ({ page }) => {
    await getSearchBox(page).fill('mar');
    await expect(page.getByTestId('suggestion').first()).toBeVisible();
  },

  'no-match': async ({ page }) => {
    await getSearchBox(page).fill('zzqqxx');
    await expect(page.getByText('No matching projects')).toBeVisible();
  },

  offline: async ({ page, device }) => {
    await device.waitUntilIdle();
    await device.setConditions({ isConnected: false });
    await device.restartApp();
    await expect(page.getByText(/^Saved on/)).toBeVisible();
  },
};
