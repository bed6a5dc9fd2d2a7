import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createServicesWrapper } from './renderWithServices';

// The default of one second is too close to the forms' debounce delays on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const Stack = createNativeStackNavigator();

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 750, height: 1334 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Renders one screen with the route's `params`, on the services of a test device. */
export const renderScreen = async (device, Screen, params) => {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Screen"
              component={Screen}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
    { wrapper: createServicesWrapper(device) },
  );
  await act(async () => {});
};
