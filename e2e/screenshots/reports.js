import { fillFields } from '../steps/calculators';
import { findActiveProject, openProject, pressBack } from '../steps/project';
import { pressButton } from '../steps/rankings';
import {
  exportReport,
  openReportDialog,
  openReports,
  submitReportDialog,
} from '../steps/reports';
import { expect } from '../support/fixtures';

const openProjectDialog = async ({ page, api }) => {
  await openProject(page, (await findActiveProject(api)).name);
  await openReportDialog(page);
};

const fillDialog = page =>
  fillFields(page, {
    'Client name (optional)': 'Saturday’s buyers',
    'Note (optional)':
      'The two-bedroom units on the higher floors look the best value.',
  });

const showOneReport = async fixtures => {
  const { page } = fixtures;
  await openProjectDialog(fixtures);
  await submitReportDialog(page);
  await pressButton(page, 'Close');
  await pressBack(page);
  await openReports(page);
};

export const scenes = {
  dialog: openProjectDialog,

  'dialog-progress': async fixtures => {
    const { page } = fixtures;
    await openProjectDialog(fixtures);
    // The request is never answered, so the conversion stays in progress.
    await page.route('**/__print-pdf', () => {});
    await pressButton(page, 'Create PDF');
    await expect(page.getByText('Creating your PDF…')).toBeVisible();
  },

  'dialog-ready': async fixtures => {
    await openProjectDialog(fixtures);
    await submitReportDialog(fixtures.page);
  },

  'dialog-disk-full': async fixtures => {
    const { page, device } = fixtures;
    await openProjectDialog(fixtures);
    await fillDialog(page);
    await device.setConditions({ fileFailure: 'diskFull' });
    await pressButton(page, 'Create PDF');
    await expect(page.getByText('The PDF was not created')).toBeVisible();
  },

  empty: ({ page }) => openReports(page),

  'list-without-viewer': async fixtures => {
    const { page, device } = fixtures;
    await openProjectDialog(fixtures);
    await fillDialog(page);
    await submitReportDialog(page);
    await pressButton(page, 'Close');
    await pressButton(page, 'Tower view');
    await exportReport(page);
    await pressBack(page);
    await pressBack(page);
    await openReports(page);
    await device.setConditions({ fileFailure: 'noViewer' });
    await pressButton(page, /^Open .*, Tower view/);
    await expect(page.getByText(/can open PDFs/)).toBeVisible();
  },

  delete: async fixtures => {
    await showOneReport(fixtures);
    await pressButton(fixtures.page, /^Delete /);
    await expect(fixtures.page.getByText('Delete this report?')).toBeVisible();
  },
};
