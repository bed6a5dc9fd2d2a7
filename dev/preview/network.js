/**
 * Applies the simulated network conditions to the app's traffic. The preview's own
 * requests use `fetch`, which is left alone, so it still loads and prints when offline.
 */

const createRequestClass = (controls, disconnectHandlers) =>
  class extends XMLHttpRequest {
    open(method, url, ...options) {
      const { apiFault } = controls.getState();
      if (apiFault === null) {
        super.open(method, url, ...options);
        return;
      }
      super.open(method, url.replace('/api/', '/fixture-api/'), ...options);
      this.setRequestHeader('X-Fault', apiFault);
    }

    send(body) {
      const failRequest = () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (!controls.getState().isConnected) {
        setTimeout(failRequest);
        return;
      }
      disconnectHandlers.add(failRequest);
      this.addEventListener('loadend', () =>
        disconnectHandlers.delete(failRequest),
      );
      super.send(body);
    }
  };

const createSocketClass = (controls, disconnectHandlers) =>
  class extends WebSocket {
    constructor(...parameters) {
      super(...parameters);
      const closeSocket = () => this.close();
      // Closing during the handshake logs a browser warning, so wait for it and hide the event.
      this.addEventListener('open', event => {
        if (controls.getState().isConnected) {
          disconnectHandlers.add(closeSocket);
        } else {
          event.stopImmediatePropagation();
          closeSocket();
        }
      });
      this.addEventListener('close', () =>
        disconnectHandlers.delete(closeSocket),
      );
    }
  };

/**
 * While `isConnected` is false, requests fail and sockets close. While `apiFault`
 * is set, requests go to the fixture API, which answers with that fault.
 */
export const simulateNetwork = controls => {
  const disconnectHandlers = new Set();
  window.XMLHttpRequest = createRequestClass(controls, disconnectHandlers);
  window.WebSocket = createSocketClass(controls, disconnectHandlers);
  controls.subscribe((state, previousState) => {
    if (previousState.isConnected && !state.isConnected) {
      disconnectHandlers.forEach(handleDisconnect => handleDisconnect());
    }
  });
};
