import { parseJsonObject } from './parseJsonObject';
import {
  isProjectPageRequest,
  isProjectPath,
  listProjectRequests,
} from './projectRequests';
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

const hasTransientFailure = ({ failure }) =>
  failure === 'connection' || failure === 'server';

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

  /** Reads `copy` from the cache. `current` is what to show until the server answers. */
  const readResource = async (request, previous) => {
    const key = buildRequestUrl(request);
    const copy = await readCopy(key, previous);
    return { request, key, copy, current: previous?.data ? previous : copy };
  };

  const fetchSnapshot = async ({ request, copy, current }, signal) => {
    try {
      const { status, etag, text, body } = await httpClient.readPublicResource({
        ...request,
        etag: copy?.etag,
        signal,
      });
      const fetchedAt = new Date(clock.getTime()).toISOString();
      if (status === 304) {
        return { ...copy, fetchedAt };
      }
      const data = text === current?.payload ? current.data : body;
      return { data, payload: text, etag, fetchedAt };
    } catch (error) {
      return { failure: classifyFailure(error) };
    }
  };

  // Cache writes never reject and are not awaited, so that a slow or full
  // disk does not hold back the response.
  const storeSnapshot = ({ request, key, copy }, snapshot) => {
    const { payload, etag, fetchedAt, failure } = snapshot;
    if (failure === 'notFound') {
      responseCache.removeEntry(key);
    }
    if (failure) {
      return;
    }
    if (payload === copy?.payload && etag === copy.etag) {
      responseCache.renewEntry({ key, fetchedAt });
    } else {
      const isProject = isProjectPath(request.path);
      responseCache.writeEntry({ key, payload, etag, fetchedAt, isProject });
    }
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
    const resource = await readResource(request, previous);
    const { copy, current } = resource;
    if (copy && current === copy && !signal?.aborted) {
      onCopy?.(copy);
    }

    const snapshot = await fetchSnapshot(resource, signal);
    // Only loadProjectPage replaces a part of a cached Project page.
    if (!copy || !isProjectPageRequest(request)) {
      storeSnapshot(resource, snapshot);
    }
    return hasTransientFailure(snapshot)
      ? { ...current, ...snapshot }
      : snapshot;
  };

  /**
   * Loads a Snapshot for each of `listProjectRequests(projectId)`. A cached page is
   * replaced whole or not at all, so that it never mixes the data of two imports.
   *
   * @param {object} options
   * @param {string} options.projectId
   * @param {Snapshot[]} [options.previous] The snapshots that are on screen.
   * @param {(snapshots: (Snapshot|null)[]) => void} [options.onProgress] Receives what to show meanwhile.
   * @param {AbortSignal} [options.signal]
   * @returns {Promise<Snapshot[]>}
   */
  const loadProjectPage = async ({
    projectId,
    previous,
    onProgress,
    signal,
  }) => {
    const resources = await Promise.all(
      listProjectRequests(projectId).map((request, index) =>
        readResource(request, previous?.[index]),
      ),
    );
    const snapshots = resources.map(resource => resource.current);
    const isFirstVisit = snapshots.every(snapshot => snapshot === null);
    const reportProgress = () =>
      !signal?.aborted && onProgress?.([...snapshots]);

    if (isFirstVisit) {
      return Promise.all(
        resources.map(async (resource, index) => {
          snapshots[index] = await fetchSnapshot(resource, signal);
          storeSnapshot(resource, snapshots[index]);
          reportProgress();
          return snapshots[index];
        }),
      );
    }

    reportProgress();
    const results = await Promise.all(
      resources.map(resource => fetchSnapshot(resource, signal)),
    );
    const failedRefresh = results.find(
      (result, index) => snapshots[index] && hasTransientFailure(result),
    );
    if (failedRefresh) {
      return snapshots.map(snapshot => ({ ...snapshot, ...failedRefresh }));
    }
    resources.forEach((resource, index) =>
      storeSnapshot(resource, results[index]),
    );
    return results;
  };

  /** Returns what `loadSnapshot` returns offline, without sending a request. */
  const readSnapshot = async ({ request }) => ({
    ...(await readCopy(buildRequestUrl(request))),
    failure: 'connection',
  });

  /** Lists the `params` of each cached request of `path`, most recently used first. */
  const listCachedParams = async path => {
    const keys = await responseCache.listKeys(`${path}?`);
    return keys.map(parseRequestParams);
  };

  return { loadSnapshot, loadProjectPage, readSnapshot, listCachedParams };
};
