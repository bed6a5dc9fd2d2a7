/** Returns a promise together with the function that resolves it. */
export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/**
 * Lets `api` process the next request that `isMatch` accepts, and delays its
 * response. `received` resolves to the request; `release()` sends the response.
 */
export const delayNextResponse = (api, isMatch = () => true) => {
  const received = createDeferred();
  const released = createDeferred();
  api.intercept = async (request, respond) => {
    if (!isMatch(request)) {
      return respond();
    }
    api.clearIntercept();
    const response = await respond();
    received.resolve(request);
    await released.promise;
    return response;
  };
  return { received: received.promise, release: released.resolve };
};
