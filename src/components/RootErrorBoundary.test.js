import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RootErrorBoundary } from './RootErrorBoundary';

test('a rendering error offers a way back', () => {
  let isFailing = true;
  const Content = () => {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Search screen</Text>;
  };
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  render(
    <RootErrorBoundary>
      <Content />
    </RootErrorBoundary>,
  );
  consoleError.mockRestore();

  isFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Search' }));

  expect(screen.getByText('Search screen')).toBeOnTheScreen();
});
