import { fillFields, getHeadline, scrollToResult } from '../steps/calculators';
import { getSizeChoices, openPriceCheck } from '../steps/priceCheck';
import { findActiveProject } from '../steps/project';
import { expect } from '../support/fixtures';

const openForm = async ({ page, api, device }) => {
  await openPriceCheck(page, (await findActiveProject(api)).name);
  await device.waitUntilIdle();
};

const showEstimate = async fixtures => {
  await openForm(fixtures);
  await fillFields(fixtures.page, { Floor: '4' });
  await getSizeChoices(fixtures.page).nth(1).click();
  await expect(getHeadline(fixtures.page)).toBeVisible();
};

/** Enters an asking price of `factor` times the estimate. */
const buildAskingPriceScene = factor => async fixtures => {
  const { page } = fixtures;
  await showEstimate(fixtures);
  const text = await getHeadline(page)
    .getByText(/^\$[\d,]+$/)
    .textContent();
  const thousands = Math.round((text.replace(/\D/g, '') * factor) / 1000);
  await fillFields(page, { 'Asking price': `${thousands}000` });
  await scrollToResult(page);
};

const buildFailureScene = (conditions, findExpected) => async fixtures => {
  await openForm(fixtures);
  await fixtures.device.setConditions(conditions);
  await getSizeChoices(fixtures.page).first().click();
  await expect(findExpected(fixtures.page)).toBeVisible();
};

async function findProjectWithoutEstimate(api) {
  const { items } = await api.get('/shortlist', {
    type: 'nonLanded',
    rank: 'volume',
    order: 'asc',
    period: 60,
  });
  for (const { project } of items) {
    const estimate = await api.get(`/projects/${project.id}/estimate`, {
      areaSqft: 1000,
    });
    if (estimate.unavailableReason === 'tooFewSales') {
      return project;
    }
  }
  throw new Error('No project has the unavailableReason "tooFewSales".');
}

export const scenes = {
  empty: openForm,
  estimate: showEstimate,
  'asking-within-range': buildAskingPriceScene(1.012),
  'asking-above-range': buildAskingPriceScene(1.4),
  'asking-below-range': buildAskingPriceScene(0.9),

  'size-out-of-range': async fixtures => {
    await openForm(fixtures);
    await fillFields(fixtures.page, { Size: '20000' });
    await expect(
      fixtures.page.getByText('No estimate for this size'),
    ).toBeVisible();
  },

  'too-few-sales': async ({ page, api }) => {
    await openPriceCheck(page, (await findProjectWithoutEstimate(api)).name);
    await fillFields(page, { Size: '1000' });
    await expect(page.getByText('Too few sales for an estimate')).toBeVisible();
  },

  saved: async fixtures => {
    const { page, device } = fixtures;
    await showEstimate(fixtures);
    await device.setConditions({ isConnected: false });
    await getSizeChoices(page).first().click();
    await expect(page.getByText('Needs connection')).toBeVisible();
    await getSizeChoices(page).nth(1).click();
    await expect(getHeadline(page)).toBeVisible();
  },

  loading: buildFailureScene({ apiFault: 'delay' }, page =>
    page.getByRole('progressbar'),
  ),
  'server-error': buildFailureScene({ apiFault: 'serverError' }, page =>
    page.getByText('Something went wrong'),
  ),
  'needs-connection': buildFailureScene({ isConnected: false }, page =>
    page.getByText('Needs connection'),
  ),
};
