import { useQueries, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

import {
  buildMarketQueryOptions,
  buildQueryResult,
} from '../services/marketQueries';
import { useServices } from './useServices';

/**
 * @template Data
 * @typedef {object} QueryResult
 * @property {Data|undefined} data
 * @property {'idle'|'loading'|'ready'|'needsConnection'|'notFound'|'error'} status
 * @property {string|null} savedAt Set only when `data` is a copy that could not be refreshed.
 * @property {boolean} hasServerError Whether a 5xx or 429 prevented that refresh.
 * @property {boolean} isPreviousData
 * @property {boolean} isRefreshing
 * @property {Function} retry
 */

const reuseIfEqual = (previous, next) =>
  shallow(previous, next) ? previous : next;

/** Builds query results that keep their identity, as does the array, until a field changes. */
export const useQueryResults = queries => {
  const resultsRef = useRef([]);
  const results = queries.map((query, index) =>
    reuseIfEqual(resultsRef.current[index], buildQueryResult(query)),
  );
  resultsRef.current = reuseIfEqual(resultsRef.current, results);
  return resultsRef.current;
};

/**
 * Reads market data: the cached copy at once, then the server's.
 *
 * @param {object} request
 * @param {string} request.path
 * @param {object} [request.params] Null, undefined and empty values are omitted.
 * @param {boolean} [request.isEnabled] False gives the status `idle`.
 * @param {boolean} [request.keepsPreviousData] Show the last request's data while this one loads.
 * @param {number} [request.maxAgeMs] How long a response in memory needs no revalidation.
 * @returns {QueryResult<object>}
 */
export const useMarketQuery = request => {
  const { marketData, queryClient } = useServices();
  const options = buildMarketQueryOptions(marketData, request);
  return useQueryResults([useQuery(options, queryClient)])[0];
};

/** The array form of `useMarketQuery`, without `keepsPreviousData`. */
export const useMarketQueries = requests => {
  const { marketData, queryClient } = useServices();
  const queries = requests.map(request =>
    buildMarketQueryOptions(marketData, request),
  );
  return useQueryResults(useQueries({ queries }, queryClient));
};
