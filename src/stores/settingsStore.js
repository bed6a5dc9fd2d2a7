import { createStore } from 'zustand/vanilla';

const UNIT_KEY = 'unit';

export const createSettingsStore = async ({ settings, enqueueToast }) => {
  const storedUnit = await settings.readItem(UNIT_KEY).catch(() => null);

  return createStore(setState => ({
    unit: storedUnit === 'psm' ? 'psm' : 'psf',

    /** @param {'psf'|'psm'} unit */
    setUnit: async unit => {
      setState({ unit });
      try {
        await settings.writeItem(UNIT_KEY, unit);
      } catch {
        enqueueToast("Couldn't save this setting for next time", 'error');
      }
    },
  }));
};
