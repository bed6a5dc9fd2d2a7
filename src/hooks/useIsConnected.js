import { useStore } from 'zustand';

import { useServices } from './useServices';

/** @returns {boolean} */
export const useIsConnected = () =>
  useStore(useServices().stores.connectivity, state => state.isConnected);
