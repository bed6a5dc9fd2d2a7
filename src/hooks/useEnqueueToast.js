import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `enqueueToast(message, tone)`. */
export const useEnqueueToast = () =>
  useStore(useServices().stores.toasts, state => state.enqueueToast);
