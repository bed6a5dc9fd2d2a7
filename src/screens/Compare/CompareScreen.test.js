import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCompareRoute,
  buildComparisonItem,
} from '../../testing/comparisonFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { createTestDevice } from '../../testing/testDevice';
import { CompareScreen } from './CompareScreen';

let device;

beforeEach(async () => {
  device = await createTestDevice({
    routes: { '/compare': buildCompareRoute([buildComparisonItem('a')]) },
  });
});

const createPortfolio = (name, projectIds) =>
  device.services.portfolios.createPortfolio({ name, projectIds });

const pressButton = async name => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

const findTitle = name => screen.findByLabelText(`${name}, change`);

test('an unavailable project can be removed', async () => {
  await createPortfolio('Family', ['a', 'old-towers']);
  await renderScreen(device, CompareScreen);
  await screen.findByText('Unavailable: no longer in the records');

  await pressButton('Remove Old Towers');
  await pressButton('Remove');

  await screen.findByText('1 of 20 projects · On this device');
  expect(device.getUserData().portfolios[0].projectIds).toEqual(['a']);
});

test('the route chooses the portfolio', async () => {
  const { id } = await createPortfolio('Family');
  await createPortfolio('Rentals');

  await renderScreen(device, CompareScreen, { portfolioId: id });

  expect(await findTitle('Family')).toBeTruthy();
});

test('a change to another portfolio does not switch to it', async () => {
  await createPortfolio('Family');
  await renderScreen(device, CompareScreen);

  await act(() => createPortfolio('Rentals'));

  expect(await findTitle('Family')).toBeTruthy();
});

test('a dialog closes when its portfolio is deleted elsewhere', async () => {
  await createPortfolio('Rentals');
  const { id } = await createPortfolio('Family');
  await renderScreen(device, CompareScreen, { portfolioId: id });
  await pressButton('More actions');
  await pressButton('Delete portfolio');

  await act(() => device.services.portfolios.deletePortfolio(id));

  await findTitle('Rentals');
  expect(screen.queryByText('Delete this portfolio?')).toBeNull();
});

test('a failed save keeps the typed name', async () => {
  await renderScreen(device, CompareScreen);
  await pressButton('New portfolio');
  fireEvent.changeText(screen.getByLabelText('Portfolio name'), 'Family');
  device.controls.setState({ isDatabaseFull: true });

  await pressButton('Create');

  await screen.findByText(/out of space/);
  expect(screen.getByDisplayValue('Family')).toBeTruthy();
});
