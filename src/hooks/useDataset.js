import { useMarketQuery } from './useMarketQuery';

// Many components read it, and a datasetChanged event refreshes it.
const MAX_AGE_MS = 5 * 60 * 1000;

/** @returns {import('./useMarketQuery').QueryResult<import('../services/apiTypes').components['schemas']['DatasetResponse']>} */
export const useDataset = () =>
  useMarketQuery({ path: '/dataset', maxAgeMs: MAX_AGE_MS });
