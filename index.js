// Defines crypto.getRandomValues for uuid, so it precedes the app's imports.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/native/nativeAdapters';

const adapters = createNativeAdapters({
  releaseApiBaseUrl: appConfig.apiBaseUrl,
});

const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appConfig.name, () => Root);
