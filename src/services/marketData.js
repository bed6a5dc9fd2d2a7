import { parseJsonObject } from './parseJsonObject';
import { isProjectPath } from './projectRequests';
import { RequestError } from './RequestError';
import { buildRequestUrl, parseRequestParams } from './requestUrl';

/**
 * @typedef {object} Snapshot What is known about one request.
 * @property {object} [data] The parsed response, fresh or cached.
 * @property {string} [payload] The text that `data` was parsed from.
 * @property {string|null} [etag]
 * @property {string} [fetchedAt] ISO time at which the server last confirmed `data`.
 * @property {'connection'|'server'|'notFound'|'rejected'} [failure] Why the last request failed.
 */

/** Returns the Snapshot `failure` for a RequestError; rethrows any other error. */
export const classifyFailure = error => {
  if (!(error instanceof RequestError)) {
    throw error;
  }
  if (error.isConnectionFailure) {
    return 'connection';
  }
  if (error.isTransient) {
    return 'server';
  }
  return error.status === 404 ? 'notFound' : 'rejected';
};

export const createMarketData = ({ httpClient, responseCache, clock }) => {
  const readCopy = async (key, previous) => {
    const entry = await responseCache.readEntry(key);
    if (!entry) {
      return null;
    }
    const data =
      entry.payload === previous?.payload
        ? previous.data
        : parseJsonObject(entry.payload);
    return data && { ...entry, data };
  };

  const fetchSnapshot = async ({ request, key, copy, current, signal }) => {
    const response = await httpClient.readPublicResource({
      ...request,
      etag: copy?.etag,
      signal,
    });
    const fetchedAt = new Date(clock.getTime()).toISOString();

    // Cache writes never reject and are not awaited, so that a slow or full
    // disk does not hold back the response.
    if (response.status === 304) {
      responseCache.renewEntry({ key, fetchedAt });
      return { ...copy, fetchedAt };
    }
    const entry = { payload: response.text, etag: response.etag, fetchedAt };
    const isProject = isProjectPath(request.path);
    responseCache.writeEntry({ ...entry, key, isProject });
    const isUnchanged = entry.payload === current?.payload;
    return { ...entry, data: isUnchanged ? current.data : response.body };
  };

  /**
   * Revalidates the cached copy of `request`, and falls back to it when the
   * server cannot answer. Unchanged `data` keeps its identity.
   *
   * @param {object} options
   * @param {{path: string, params?: object}} options.request
   * @param {Snapshot} [options.previous] The snapshot that is on screen.
   * @param {(copy: Snapshot) => void} [options.onCopy] Receives a copy to show during the request.
   * @param {AbortSignal} [options.signal]
   * @returns {Promise<Snapshot>}
   */
  const loadSnapshot = async ({ request, previous, onCopy, signal }) => {
    const key = buildRequestUrl(request);
    const copy = await readCopy(key, previous);
    const current = previous?.data ? previous : copy;
    if (copy && current === copy && !signal?.aborted) {
      onCopy?.(copy);
    }

    try {
      return await fetchSnapshot({ request, key, copy, current, signal });
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'notFound') {
        responseCache.removeEntry(key);
      }
      return error.isTransient ? { ...current, failure } : { failure };
    }
  };

  /** Returns what `loadSnapshot` returns offline, without sending a request. */
  const readSnapshot = async ({ request, previous }) => ({
    ...(await readCopy(buildRequestUrl(request), previous)),
    failure: 'connection',
  });

  /** Lists the `params` of each cached request of `path`, most recently used first. */
  const listCachedParams = async path => {
    const keys = await responseCache.listKeys(`${path}?`);
    return keys.map(parseRequestParams);
  };

  return { loadSnapshot, readSnapshot, listCachedParams };
};
