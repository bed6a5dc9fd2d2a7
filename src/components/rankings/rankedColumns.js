import { StyleSheet, View } from 'react-native';

import { palette, spacing } from '../../constants/tokens';
import { hasDeals } from '../../domain/rankings/columns';
import {
  FIGURES,
  getColumnTitle,
  getMaxFigureValue,
} from '../../domain/rankings/figures';
import { describeDeal, listDealTags } from '../../domain/rankings/rowText';
import { AppText } from '../AppText';
import { ProportionBar } from '../charts/ProportionBar';
import { TwoLineCell } from '../TableRows';
import { FigureValue, ProjectSummary, TagList } from './RowParts';

const DEFAULT_FIGURE_WIDTH = 74;
const FIGURE_WIDTHS = {
  totalPrice: 108,
  price: 80,
  rent: 72,
  volume: 54,
  yield: 68,
  matchedYield: 88,
  capitalGain: 100,
  adjustedGain: 88,
  vsDistrict: 80,
  vsNearby: 78,
  vsEstimate: 92,
};
const BAR_WIDTH = 44;
const SORT_ARROW_WIDTH = 14;

const POSITION_COLUMN = {
  key: 'position',
  title: '#',
  width: 38,
  renderCell: (_row, index) => (
    <AppText variant="number" color={palette.textOnFill} numberOfLines={1}>
      {index + 1}
    </AppText>
  ),
};

const PROJECT_COLUMN = {
  key: 'project',
  title: 'Project',
  renderCell: row => <ProjectSummary row={row} />,
};

const buildDealColumn = unit => ({
  key: 'deal',
  title: 'Completed sale',
  flex: 1.25,
  renderCell: ({ deal }) => (
    <>
      <TwoLineCell {...describeDeal(deal, unit)} isStrong={false} />
      <TagList tags={listDealTags(deal)} style={styles.tags} />
    </>
  ),
});

const buildFigureColumn = ({
  key,
  ranking,
  unit,
  fontScale,
  hasRoomForBar,
}) => {
  const figure = FIGURES[key];
  const isRanked = key === ranking.rank;
  const maxValue =
    isRanked && hasRoomForBar && figure.hasBar
      ? getMaxFigureValue(key, ranking.items)
      : 0;
  const textWidth = (FIGURE_WIDTHS[key] ?? DEFAULT_FIGURE_WIDTH) * fontScale;
  const extraWidth = maxValue > 0 ? BAR_WIDTH + spacing.lg : SORT_ARROW_WIDTH;
  return {
    key,
    title: getColumnTitle(key, ranking.items[0], unit),
    width: textWidth + (isRanked ? extraWidth : 0),
    align: 'right',
    isSortable: true,
    defaultOrder: figure.defaultOrder,
    isHighlighted: isRanked,
    renderCell: row => (
      <View style={styles.figureCell}>
        {maxValue > 0 && figure.getValue(row) !== null && (
          <ProportionBar
            fraction={figure.getValue(row) / maxValue}
            style={styles.bar}
          />
        )}
        <FigureValue
          figureKey={key}
          row={row}
          unit={unit}
          variant={isRanked ? 'numberStrong' : 'number'}
          hasMark
        />
      </View>
    ),
  };
};

/** DataTable columns that show the `columnKeys` figures of `ranking`. */
export const buildRankedColumns = ({
  ranking,
  columnKeys,
  unit,
  fontScale,
  hasRoomForBar,
}) => [
  { ...POSITION_COLUMN, width: POSITION_COLUMN.width * fontScale },
  PROJECT_COLUMN,
  ...(hasDeals(ranking) ? [buildDealColumn(unit)] : []),
  ...columnKeys.map(key =>
    buildFigureColumn({ key, ranking, unit, fontScale, hasRoomForBar }),
  ),
];

const styles = StyleSheet.create({
  figureCell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
  },
  bar: { width: BAR_WIDTH, marginLeft: spacing.xs, marginRight: 'auto' },
  tags: { marginTop: spacing.xs },
});
