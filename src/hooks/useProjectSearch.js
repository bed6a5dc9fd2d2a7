import { useQuery } from '@tanstack/react-query';

import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '../constants/limits';
import { keepPreviousSnapshot } from '../services/marketQueries';
import { useQueryResults } from './useMarketQuery';
import { useServices } from './useServices';

/**
 * Suggests projects for `input`; a new input cancels the previous request.
 * `data.isFromCache` is true when the matches come from the cached projects.
 *
 * @returns {import('./useMarketQuery').QueryResult<import('../services/apiTypes').components['schemas']['ItemList_ProjectResponse_']>}
 */
export const useProjectSearch = input => {
  const { projectSearch, queryClient } = useServices();
  const characters = Array.from(input.trim());
  const text = characters.slice(0, MAX_SEARCH_LENGTH).join('');
  const query = useQuery(
    {
      queryKey: ['search', text],
      queryFn: ({ signal }) => projectSearch.searchProjects({ text, signal }),
      enabled: characters.length >= MIN_SEARCH_LENGTH,
      placeholderData: keepPreviousSnapshot,
      gcTime: 0,
    },
    queryClient,
  );
  return useQueryResults([query])[0];
};
