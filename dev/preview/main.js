import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { createPreviewAdapters } from '../adapters/previewAdapters';
import { ControlPanel } from './ControlPanel';
import { persistConditions, readConditions } from './conditions';
import { simulateNetwork } from './network';
import './preview.css';

const { adapters, controls } = createPreviewAdapters({
  apiBaseUrl: `${window.location.origin}/api`,
  initialState: readConditions(),
});

persistConditions(controls);
simulateNetwork(controls);

// Playwright changes the device's conditions through this handle.
window.previewControls = controls;

// A device has its fonts at launch, and text is measured with them.
Promise.all([...document.fonts].map(font => font.load())).then(() => {
  AppRegistry.registerComponent('Storeyline', () => App);
  AppRegistry.runApplication('Storeyline', {
    initialProps: { adapters },
    rootTag: document.getElementById('app'),
  });
});

if (!navigator.webdriver) {
  createRoot(document.getElementById('panel')).render(
    <ControlPanel controls={controls} />,
  );
}
