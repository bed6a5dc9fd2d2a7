/** Keeps the simulated conditions over a page reload, as a device keeps them over an app restart. */
const STORAGE_KEY = 'previewConditions';

const CONDITION_NAMES = [
  'apiFault',
  'fileFailure',
  'fixedTime',
  'isConnected',
  'isDatabaseFull',
  'locationStatus',
  'position',
];

export const readConditions = () => ({
  apiFault: null,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
});

export const persistConditions = controls =>
  controls.subscribe(state => {
    const entries = CONDITION_NAMES.map(name => [name, state[name]]);
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(Object.fromEntries(entries)),
    );
  });
