import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SeriesDot } from '../../components/portfolios/SeriesDot';
import {
  FigureValue,
  ProjectSummary,
} from '../../components/rankings/RowParts';
import { SkeletonBlock } from '../../components/Skeleton';
import { TwoLineCell } from '../../components/TableRows';
import { palette, spacing } from '../../constants/tokens';
import {
  describeOutdatedRow,
  describeRow,
  isRowReady,
} from '../../domain/compare/rows';

export const RowTitle = ({ row }) => (
  <View style={styles.title}>
    {isRowReady(row) ? (
      <SeriesDot color={row.color} isDashed={row.isDashed} />
    ) : (
      <SeriesDot color={palette.fieldBorder} />
    )}
    <View style={styles.texts}>
      {isRowReady(row) ? (
        <ProjectSummary row={row} />
      ) : (
        <TwoLineCell title={row.name} detail={describeRow(row)} />
      )}
      {row.isOutdated && (
        <AppText variant="caption" color={palette.notice}>
          {describeOutdatedRow(row)}
        </AppText>
      )}
    </View>
  </View>
);

export const RowFigure = ({ measureKey, row, unit }) => {
  if (row.status === 'loading') {
    return <SkeletonBlock width={36} />;
  }
  return isRowReady(row) ? (
    <FigureValue figureKey={measureKey} row={row} unit={unit} hasMark />
  ) : null;
};

export const ExplainButton = ({ row, onPress }) =>
  isRowReady(row) ? (
    <IconButton
      icon="information-outline"
      label={`Explain the figures of ${row.name}`}
      onPress={() => onPress(row)}
    />
  ) : null;

export const RemoveButton = ({ row, onPress }) => (
  <IconButton
    icon="close"
    label={`Remove ${row.name}`}
    onPress={() => onPress(row)}
  />
);

const styles = StyleSheet.create({
  title: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
