import { useStore } from 'zustand';

import { useServices } from './useServices';

/** @returns {'psf'|'psm'} */
export const useUnit = () =>
  useStore(useServices().stores.settings, state => state.unit);
