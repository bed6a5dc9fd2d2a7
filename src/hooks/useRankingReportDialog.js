import { listColumnKeys } from '../domain/rankings/columns';
import { useReportDialog } from './useReportDialog';

/**
 * `useReportDialog` for the rows of a scan or shortlist `query`, with the other fields of `content`.
 * The PDF has a tablet's columns at any window size.
 */
export const useRankingReportDialog = ({ query, view, ...content }) => {
  const ranking = query.data;
  const hasCurrentRows = ranking?.items.length > 0 && !query.isPreviousData;
  return useReportDialog({
    content: hasCurrentRows && {
      ...content,
      ranking,
      columnKeys: listColumnKeys({
        ranking,
        preset: content.preset,
        isLikeForLike: view.likeForLike?.isEnabled,
      }),
    },
    queries: [query],
  });
};
