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
    isCloseRequested = false;

    constructor(...parameters) {
      super(...parameters);
      const closeSocket = () => this.close();
      this.addEventListener('open', event => {
        if (this.isCloseRequested || !controls.getState().isConnected) {
          event.stopImmediatePropagation();
          closeSocket();
        } else {
          disconnectHandlers.add(closeSocket);
        }
      });
      this.addEventListener('close', () =>
        disconnectHandlers.delete(closeSocket),
      );
    }

    // Unlike a device, a browser logs a warning for a close during the handshake, so defer it.
    close(...parameters) {
      this.isCloseRequested = true;
      if (this.readyState !== this.CONNECTING) {
        super.close(...parameters);
      }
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
