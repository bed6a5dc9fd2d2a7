import { parseJsonObject } from '../services/parseJsonObject';
import { computeBackoffMs } from './backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

const closeSocket = socket => {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores `close` during the handshake, and the socket opens anyway.
  socket.onopen = () => socket.close();
  socket.close();
};

/**
 * Keeps one WebSocket to `/events` open while the device is connected, as the
 * signed-in user or as a guest. Events only prompt a reload; they carry no data.
 */
export const createEventStream = ({
  apiBaseUrl,
  openSocket = url => new WebSocket(url),
  getBearerToken,
  isConnected,
  onDatasetChanged,
  onUserDataChanged,
  onUnauthorized,
}) => {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const handleEvent = type => {
    const isReady = type === 'ready';
    // Events published while the socket was down are not delivered later.
    if (type === 'datasetChanged' || (isReady && failureCount > 0)) {
      onDatasetChanged();
    }
    if (type === 'userDataChanged' || isReady) {
      onUserDataChanged();
    }
    if (isReady) {
      failureCount = 0;
    }
  };

  const disconnect = () => {
    clearTimeout(reconnectTimer);
    if (socket) {
      closeSocket(socket);
      socket = null;
    }
  };

  /** Replaces the socket with one for the current token and connectivity. */
  const reconnect = () => {
    disconnect();
    if (!isConnected()) {
      return;
    }
    const token = getBearerToken();
    socket = openSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleEvent(parseJsonObject(data)?.type);
    socket.onclose = ({ code }) => {
      socket = null;
      failureCount += 1;
      reconnectTimer = setTimeout(reconnect, computeBackoffMs(failureCount));
      const isAccountDeleted = code === ACCOUNT_DELETED_CLOSE_CODE;
      if (isAccountDeleted || code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized({ token, isAccountDeleted });
      }
    };
  };

  return { reconnect, disconnect };
};
