import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../testing/renderScreen';
import { createTestDevice } from '../testing/testDevice';
import { AddToPortfolioDialog } from './AddToPortfolioDialog';

let device, onClose;

beforeEach(async () => {
  device = await createTestDevice();
  onClose = jest.fn();
});

const buildIds = count =>
  Array.from({ length: count }, (_, index) => `project-${index}`);

const createPortfolio = projectIds =>
  device.services.portfolios.createPortfolio({ name: 'Family', projectIds });

const renderDialog = ids =>
  renderScreen(device, () => (
    <AddToPortfolioDialog
      projects={ids.map(id => ({ id, name: `Project ${id}` }))}
      onClose={onClose}
    />
  ));

const getStoredIds = () => device.getUserData().portfolios[0].projectIds;

const waitUntilClosed = () => waitFor(() => expect(onClose).toHaveBeenCalled());

test('a first portfolio is created with the projects', async () => {
  await renderDialog(['a', 'b']);

  fireEvent.changeText(screen.getByLabelText('Portfolio name'), 'Family');
  fireEvent.press(screen.getByText('Create and add'));

  await waitUntilClosed();
  expect(getStoredIds()).toEqual(['a', 'b']);
});

test.each([
  [['a', 'b'], '1 project added to “Family”'],
  [['a'], 'Already in “Family”'],
])('adding %j to a portfolio of "a" says %j', async (ids, expectedMessage) => {
  await createPortfolio(['a']);
  await renderDialog(ids);

  fireEvent.press(screen.getByText('Family'));

  await waitUntilClosed();
  expect(device.listToastMessages()).toEqual([expectedMessage]);
});

test('projects that do not all fit are refused with the room left', async () => {
  await createPortfolio(buildIds(19));
  await renderDialog(['a', 'b']);

  fireEvent.press(screen.getByText('Family'));

  await screen.findByText(/has room for only 1 more/);
  expect(getStoredIds()).toHaveLength(19);
});

test('more than 20 projects are refused before a name is asked for', async () => {
  await renderDialog(buildIds(21));

  expect(screen.getByText('Limit 20')).toBeTruthy();
});
