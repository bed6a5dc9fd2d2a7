import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createServicesWrapper } from '../../testing/renderWithServices';
import {
  flushTasks,
  isWriteRequest,
  listServerNames,
  rejectRequests,
} from '../../testing/syncScenario';
import { createTestDevice } from '../../testing/testDevice';
import { MoreScreen } from './MoreScreen';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 1194, height: 834 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

let device;

const renderWithUnsentPortfolio = async status => {
  device = await createTestDevice();
  await device.signIn();
  rejectRequests(device.api, { status, isMatch: isWriteRequest });
  await device.services.portfolios.createPortfolio({ name: 'Family' });
  await device.sync();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <NavigationContainer>
        <MoreScreen />
      </NavigationContainer>
    </SafeAreaProvider>,
    { wrapper: createServicesWrapper(device) },
  );
  await screen.findByText('More');
};

const pressButton = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(flushTasks);
};

test('"Sync now" sends a waiting change', async () => {
  await renderWithUnsentPortfolio(503);
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  device.api.clearIntercept();

  await pressButton('Sync now');

  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('a failed change can be discarded', async () => {
  await renderWithUnsentPortfolio(422);

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(screen.getByText('Synced')).toBeOnTheScreen();
  expect(device.getUserData().portfolios).toEqual([]);
});

test('signing out first tries to send queued writes', async () => {
  await renderWithUnsentPortfolio(503);
  device.api.clearIntercept();

  await pressButton(/^Sign out/);

  expect(listServerNames(device.api)).toEqual(['Family']);
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

test('signing out with writes that remain offers to stay, keep or discard', async () => {
  await renderWithUnsentPortfolio(503);

  await pressButton(/^Sign out/);

  ['Stay signed in', 'Keep and sign out', 'Discard and sign out'].forEach(
    name => expect(screen.getByRole('button', { name })).toBeEnabled(),
  );
});
