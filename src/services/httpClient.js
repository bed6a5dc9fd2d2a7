import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../constants/limits';
import { parseJsonObject } from './parseJsonObject';
import { RequestError } from './RequestError';
import { buildRequestUrl } from './requestUrl';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

// A reverse proxy reports an outage with an HTML 5xx. Any other body that is
// not JSON comes from a captive portal, whatever its status.
const isApiResponse = ({ status, text, body }) =>
  body !== null ||
  (status < 400 && text === '' && status !== 200) ||
  (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED);

/**
 * @param {object} options
 * @param {string} options.apiBaseUrl
 * @param {Function} [options.transport] An axios adapter; the platform's by default.
 * @param {object} options.serverClock Receives the time of each response.
 * @param {() => string|null} options.getBearerToken
 * @param {() => boolean} options.isConnected
 * @param {(rejection: {token: string, isAccountDeleted: boolean}) => Promise<void>} options.onUnauthorized
 */
export const createHttpClient = ({
  apiBaseUrl,
  transport,
  serverClock,
  getBearerToken,
  isConnected,
  onUnauthorized,
}) => {
  const client = axios.create({
    adapter: transport,
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    transformResponse: text => text,
    validateStatus: null,
  });

  /**
   * Resolves to `{status, etag, text, body}` for a 2xx or 304 response.
   * Rejects with a RequestError, or with axios's error after `signal` aborts.
   */
  const sendRequest = async ({
    method = 'GET',
    path,
    params,
    body: requestBody,
    etag,
    signal,
    token = getBearerToken(),
    isCacheable = false,
  }) => {
    const description = `${method} ${path}`;
    if (!isConnected()) {
      throw new RequestError({ message: `${description}: device is offline` });
    }

    const sentAt = serverClock.getDeviceTime();
    const response = await client
      .request({
        method,
        url: buildRequestUrl({ path, params }),
        data: requestBody,
        signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(etag && { 'If-None-Match': etag }),
        },
      })
      .catch(error => {
        throw axios.isCancel(error)
          ? error
          : new RequestError({ message: `${description}: ${error.message}` });
      });

    const { status } = response;
    const text = response.data ?? '';
    const body = parseJsonObject(text);
    if (!isApiResponse({ status, text, body })) {
      throw new RequestError({
        message: `${description}: status ${status} without a JSON body`,
      });
    }
    // An HTTP cache on the way may replay the header of an older response.
    if (!isCacheable) {
      const serverTime = response.headers['x-server-time'];
      serverClock.recordServerTime({ serverTime, sentAt });
    }
    if (status === 401 && token) {
      const isAccountDeleted = body.code === 'account_deleted';
      await onUnauthorized({ token, isAccountDeleted });
    }
    if (status >= 400) {
      const message = `${description}: status ${status}`;
      throw new RequestError({ message, status, body });
    }
    return { status, etag: response.headers.etag ?? null, text, body };
  };

  /** Sends a GET that needs no account: after a 401 it repeats as a guest. */
  const readPublicResource = request =>
    sendRequest({ ...request, isCacheable: true }).catch(error => {
      if (error.status !== 401) {
        throw error;
      }
      return sendRequest({ ...request, isCacheable: true, token: null });
    });

  return { sendRequest, readPublicResource };
};
