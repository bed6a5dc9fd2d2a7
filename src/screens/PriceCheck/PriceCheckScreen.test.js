import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { createTestDevice } from '../../testing/testDevice';
import { PriceCheckScreen } from './PriceCheckScreen';

const PROJECT_PATH = '/projects/alder';
const ESTIMATE_PATH = `${PROJECT_PATH}/estimate`;
const PROJECT = { id: 'alder', name: 'Alder', district: 3, type: 'condo' };

const buildEstimate = ({ params }) => ({
  areaSqft: Number(params.areaSqft),
  floor: params.floor ? Number(params.floor) : null,
  month: '2026-09',
  estimatedPrice: 1_000_000,
  lowPrice: 950_000,
  highPrice: 1_050_000,
  estimatedPsf: 1575,
  typicalErrorPct: 2.7,
  unavailableReason: null,
  saleCount: 20,
  comparables: [],
});

const createDevice = routes =>
  createTestDevice({
    routes: {
      [PROJECT_PATH]: PROJECT,
      [`${PROJECT_PATH}/transactions`]: {
        items: [{ areaSqft: 635.07, isPriced: true }],
      },
      [ESTIMATE_PATH]: buildEstimate,
      ...routes,
    },
  });

const renderPriceCheck = (device, params) =>
  renderScreen(device, PriceCheckScreen, { projectId: 'alder', ...params });

const listEstimateParams = device =>
  device.api.requests
    .filter(request => request.path === ESTIMATE_PATH)
    .map(request => request.params);

const findHeadline = () => screen.findByTestId('headline-figure');

test("the route's home and asking price are assessed without input", async () => {
  await renderPriceCheck(await createDevice(), {
    areaSqft: 700,
    floor: 12,
    askingPrice: 1_200_000,
  });
  expect(
    await screen.findByText('Asking price is above the likely range'),
  ).toBeOnTheScreen();
});

test.each([/Typical error 2\.7%/, /not a formal valuation/])(
  'an estimate states %s',
  async expectedText => {
    await renderPriceCheck(await createDevice(), { areaSqft: 700 });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a size chosen in square metres requests its exact square feet', async () => {
  const device = await createDevice();
  await device.services.stores.settings.getState().setUnit('psm');
  await renderPriceCheck(device);

  fireEvent.press(await screen.findByRole('radio', { name: '59' }));
  await findHeadline();

  expect(listEstimateParams(device)).toEqual([{ areaSqft: '635.07' }]);
});

test('a suggested size shows its estimate', async () => {
  await renderPriceCheck(await createDevice());

  fireEvent.press(await screen.findByRole('button', { name: '635 sq ft' }));

  expect(await findHeadline()).toHaveTextContent(/635 sq ft/);
});

test('typing requests only the final size', async () => {
  const device = await createDevice();
  await renderPriceCheck(device);
  const sizeField = await screen.findByLabelText('Size');

  ['120', '1200'].forEach(text => fireEvent.changeText(sizeField, text));
  await findHeadline();

  expect(listEstimateParams(device)).toEqual([{ areaSqft: '1200' }]);
});

test('an invalid floor removes the estimate', async () => {
  await renderPriceCheck(await createDevice(), { areaSqft: 700 });
  await findHeadline();

  fireEvent.changeText(screen.getByLabelText('Floor'), '101');

  expect(screen.queryByTestId('headline-figure')).toBeNull();
});

test('a landed home gets no estimate', async () => {
  const routes = { [PROJECT_PATH]: { ...PROJECT, type: 'landed' } };
  await renderPriceCheck(await createDevice(routes));
  expect(
    await screen.findByText('No estimate for landed homes'),
  ).toBeOnTheScreen();
});

test('too few sales give no estimate', async () => {
  const routes = {
    [ESTIMATE_PATH]: { unavailableReason: 'tooFewSales', estimatedPrice: null },
  };
  await renderPriceCheck(await createDevice(routes), { areaSqft: 700 });
  expect(
    await screen.findByText('Too few sales for an estimate'),
  ).toBeOnTheScreen();
});

test('Retry loads the estimate after a server error', async () => {
  const device = await createDevice();
  device.api.intercept = (request, respond) =>
    request.path === ESTIMATE_PATH ? { status: 500 } : respond();
  await renderPriceCheck(device, { areaSqft: 700 });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  device.api.clearIntercept();
  fireEvent.press(retryButton);

  expect(await findHeadline()).toHaveTextContent(/\$1,000,000/);
});
