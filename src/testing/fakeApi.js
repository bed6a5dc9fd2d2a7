import { createHash } from 'node:crypto';

import { buildErrorResponse, createFakeAccounts } from './fakeAccounts';

const parseRequest = config => {
  const { pathname, searchParams } = new URL(config.url, 'http://api.invalid');
  return {
    method: config.method.toUpperCase(),
    url: config.url,
    path: pathname,
    params: Object.fromEntries(searchParams),
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.replace('Bearer ', '') ?? null,
    etag: config.headers['If-None-Match'] ?? null,
    signal: config.signal,
    timeoutMs: config.timeout,
  };
};

const waitUnlessAborted = (response, signal) =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', reject);
    Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', reject));
  });

/**
 * An in-memory API for Jest, shared by any number of devices.
 *
 * @param {object} [options]
 * @param {object} [options.routes] Market responses by path: a JSON body, or a
 *   function from the request to one. `api.routes` can change later.
 * @param {() => number} [options.getTime] The server's clock.
 */
export const createFakeApi = ({ routes = {}, getTime = Date.now } = {}) => {
  const sockets = new Set();

  const publishEvent = (type, user) =>
    sockets.forEach(socket => {
      if (api.deliversEvents && (!user || socket.user === user)) {
        socket.onmessage?.({ data: JSON.stringify({ type }) });
      }
    });

  const accounts = createFakeAccounts({
    getTime,
    onUserDataChanged: user => publishEvent('userDataChanged', user),
  });

  const handleMarketRequest = async request => {
    const route = api.routes[request.path];
    const body = typeof route === 'function' ? await route(request) : route;
    if (!body) {
      return buildErrorResponse(404, 'not_found');
    }
    const etag = createHash('sha1').update(JSON.stringify(body)).digest('hex');
    return etag === request.etag ? { status: 304, etag } : { body, etag };
  };

  const handleRequest = request =>
    accounts.handleRequest(request) ?? handleMarketRequest(request);

  const httpTransport = async config => {
    const request = parseRequest(config);
    api.requests.push(request);
    const response = await waitUnlessAborted(
      api.intercept(request, () => handleRequest(request)),
      config.signal,
    );
    return {
      status: response.status ?? 200,
      data: response.text ?? JSON.stringify(response.body) ?? '',
      headers: {
        etag: response.etag,
        'x-server-time': new Date(getTime()).toISOString(),
      },
      config,
    };
  };

  const openSocket = url => {
    const socket = {
      url,
      close: () => sockets.delete(socket),
      send: message => {
        socket.user = accounts.findTokenUser(JSON.parse(message).token);
        sockets.add(socket);
        socket.onmessage({ data: JSON.stringify({ type: 'ready' }) });
      },
    };
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  };

  const api = {
    routes: { ...routes },
    requests: [],
    deliversEvents: true,
    accounts,
    sockets,
    publishEvent,
    adapters: { httpTransport, openSocket },

    /**
     * Replace to inject a fault: return `{status, body}` or `{status, text}`,
     * throw for a network failure, or return `respond()` for the real response.
     */
    intercept: (request, respond) => respond(),

    clearIntercept: () => {
      api.intercept = (request, respond) => respond();
    },

    closeSockets: code =>
      [...sockets].forEach(socket => {
        sockets.delete(socket);
        socket.onclose({ code });
      }),
  };
  return api;
};
