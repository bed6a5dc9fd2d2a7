import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { RootErrorBoundary } from './components/RootErrorBoundary';
import { StatusMessage } from './components/StatusMessage';
import { ToastHost } from './components/ToastHost';
import { palette } from './constants/tokens';
import { ServicesContext } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { RootStack } from './navigation/RootStack';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.background },
};

export const App = ({ adapters }) => {
  const { services, hasFailed, retry } = useStartup(adapters);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={hasFailed ? 'dark-content' : 'light-content'} />
        {hasFailed && (
          <StatusMessage
            icon="database-alert-outline"
            tone="loss"
            title="Storeyline could not start"
            message="The data on this device could not be opened. Free up some storage and try again."
            action={{ label: 'Retry', icon: 'refresh', onPress: retry }}
          />
        )}
        {services && (
          <ServicesContext.Provider value={services}>
            <RootErrorBoundary>
              <NavigationContainer theme={navigationTheme}>
                <RootStack />
              </NavigationContainer>
            </RootErrorBoundary>
            <ToastHost />
          </ServicesContext.Provider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
