import { createDeviceError } from './deviceError';

/** Settles as `promise` does, or rejects with the code `timeout` after `timeoutMs`. */
export const applyTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(createDeviceError('timeout', `No result in ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
