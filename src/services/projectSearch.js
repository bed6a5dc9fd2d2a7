import Fuse from 'fuse.js';

import { MAX_SEARCH_RESULTS } from '../constants/limits';
import { classifyFailure } from './marketData';

const FUSE_OPTIONS = {
  keys: [{ name: 'name', weight: 3 }, 'street', 'districtName'],
  ignoreLocation: true,
  threshold: 0.3,
};

/**
 * Suggestions are never cached: without the server, a search offers only the
 * projects whose pages can open.
 */
export const createProjectSearch = ({ httpClient, cachedProjects }) => {
  const searchCachedProjects = async text => {
    const candidates = await cachedProjects.listSearchCandidates(text);
    const items = new Fuse(candidates, FUSE_OPTIONS)
      .search(text, { limit: MAX_SEARCH_RESULTS })
      .map(match => match.item);
    return items.length > 0
      ? { items, totalCount: items.length, isFromCache: true }
      : undefined;
  };

  /** @returns {Promise<import('./marketData').Snapshot>} */
  const searchProjects = async ({ text, signal }) => {
    try {
      const { body } = await httpClient.readPublicResource({
        path: '/search',
        params: { q: text },
        signal,
      });
      return { data: body };
    } catch (error) {
      const failure = classifyFailure(error);
      return { failure, data: await searchCachedProjects(text) };
    }
  };

  return { searchProjects };
};
