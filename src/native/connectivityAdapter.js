export const createConnectivityAdapter = netInfo => {
  // By default the library polls a Google host on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => {
      let previousValue = null;
      return netInfo.addEventListener(state => {
        // null means unknown; a request then determines the outcome.
        const isConnected = state.isConnected !== false;
        if (isConnected !== previousValue) {
          previousValue = isConnected;
          listener(isConnected);
        }
      });
    },
  };
};
