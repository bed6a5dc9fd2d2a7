import { renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../hooks/useServices';

/** Returns a Testing Library `wrapper` that provides the device's services. */
export const createServicesWrapper =
  device =>
  ({ children }) => (
    <ServicesContext.Provider value={device.services}>
      {children}
    </ServicesContext.Provider>
  );

export const renderHookWithServices = (device, useHook, options) =>
  renderHook(useHook, { ...options, wrapper: createServicesWrapper(device) });
