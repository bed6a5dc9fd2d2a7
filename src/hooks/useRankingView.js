import { useMemo, useState } from 'react';

import { spacing } from '../constants/tokens';
import {
  getCounterpartRank,
  isLikeForLikeRank,
  listColumnKeys,
} from '../domain/rankings/columns';
import { useLayout } from './useLayout';

export const RANKING_SIDEBAR_WIDTH = 300;

const MIN_TABLE_WIDTH = 740;
const MAX_CARD_FIGURE_COUNT = 5;

/**
 * Decides how `ranking` is shown: `isCompact` (cards) when a table would not fit, its `columnKeys`,
 * and the `likeForLike` switch, which also moves the rank to its counterpart measure.
 */
export const useRankingView = ({ ranking, preset, sort, onSortChange }) => {
  const { width, fontScale, gutter, isPhone, isWide } = useLayout();
  const [isSwitchedOn, setIsSwitchedOn] = useState(false);

  const sidebarWidth = isWide ? RANKING_SIDEBAR_WIDTH + spacing.lg : 0;
  const tableWidth = width - 2 * gutter - sidebarWidth;
  const isCompact = isPhone || tableWidth / fontScale < MIN_TABLE_WIDTH;
  const isLikeForLike = isSwitchedOn || isLikeForLikeRank(sort.key);

  const columnKeys = useMemo(
    () =>
      ranking &&
      listColumnKeys({
        ranking,
        preset,
        isLikeForLike,
        maxCount: isCompact ? MAX_CARD_FIGURE_COUNT : undefined,
      }),
    [ranking, preset, isLikeForLike, isCompact],
  );

  const toggle = () => {
    setIsSwitchedOn(!isLikeForLike);
    onSortChange({
      ...sort,
      key: getCounterpartRank(sort.key, !isLikeForLike),
    });
  };

  return {
    isCompact,
    columnKeys,
    sort,
    onSortChange,
    // Deals always show their like-for-like figure, the difference from the estimate.
    likeForLike:
      preset === 'cheapDeals' ? null : { isEnabled: isLikeForLike, toggle },
  };
};
