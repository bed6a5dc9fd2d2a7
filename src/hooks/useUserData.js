import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Selects from the current account's or guest's data. */
export const useUserData = selector =>
  useStore(useServices().stores.userData, selector);
