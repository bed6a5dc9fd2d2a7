import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RequestState, SavedBanner } from './RequestState';

const renderQuery = query =>
  render(
    <RequestState query={query}>{data => <Text>{data}</Text>}</RequestState>,
  );

test('a loading query shows the skeleton', () => {
  renderQuery({ status: 'loading' });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an uncached query shows "Needs connection" offline', () => {
  renderQuery({ status: 'needsConnection' });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('Retry repeats a failed query', () => {
  const retry = jest.fn();
  renderQuery({ status: 'error', retry });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
});

test('the banner shows the date of the oldest cached copy', () => {
  const queries = [
    { savedAt: '2027-01-09T12:00:00' },
    { savedAt: null },
    { savedAt: '2027-01-02T12:00:00' },
  ];
  render(<SavedBanner queries={queries} />);
  expect(screen.getByText('Saved on 2 Jan 2027')).toBeOnTheScreen();
});
