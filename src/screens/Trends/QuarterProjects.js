import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DataTable } from '../../components/DataTable';
import { IconButton } from '../../components/IconButton';
import { ProjectRow } from '../../components/ProjectRow';
import { RequestState } from '../../components/RequestState';
import { StatusMessage } from '../../components/StatusMessage';
import { palette, radii, spacing } from '../../constants/tokens';
import { formatQuarter } from '../../domain/dates';
import { formatCount, formatFigure } from '../../domain/format';
import { joinParts, SEGMENT_LABELS } from '../../domain/labels';

const NO_ROWS = [];

const QuarterHeader = ({
  query,
  isOutdated,
  points,
  point,
  onQuarterChange,
}) => {
  const pointIndex = points.indexOf(point);
  const isCurrent = query.status === 'ready' && !isOutdated;
  const sales = formatCount(point.volume, 'sale');
  const getStepProps = neighbour => ({
    color: palette.action,
    isDisabled: !neighbour,
    onPress: () => onQuarterChange(neighbour.quarter),
  });
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="subheading" role="heading">
          {joinParts([
            formatQuarter(point.quarter),
            SEGMENT_LABELS[point.segment],
          ])}
        </AppText>
        <AppText variant="caption">
          {joinParts([
            isCurrent
              ? `${sales} in ${formatCount(query.data.totalCount, 'project')}`
              : sales,
            point.isPartial && 'Part of the quarter',
          ])}
        </AppText>
      </View>
      <IconButton
        icon="chevron-left"
        label="Previous quarter"
        {...getStepProps(points[pointIndex - 1])}
      />
      <IconButton
        icon="chevron-right"
        label="Next quarter"
        {...getStepProps(points[pointIndex + 1])}
      />
    </View>
  );
};

const renderNoSales = () => (
  <StatusMessage
    icon="tag-off-outline"
    title="No sales this quarter"
    message="Choose another quarter in the chart."
  />
);

/**
 * The projects behind the selected quarter. With `leadingContent` it is the screen's scroll view.
 * `isOutdated` disables the rows while they still belong to the previous quarter or slice.
 */
export const QuarterProjects = ({ leadingContent, ...headerProps }) => {
  const navigation = useNavigation();
  const { query, isOutdated, point } = headerProps;
  const rows = query.data?.items ?? NO_ROWS;
  const header = <QuarterHeader {...headerProps} />;

  const renderRow = ({ project, volume }, index) => (
    <View
      style={[
        styles.row,
        index === 0 && leadingContent && styles.firstRow,
        index === rows.length - 1 && styles.lastRow,
      ]}
    >
      <ProjectRow
        project={project}
        value={formatFigure(volume)}
        hasDivider={index > 0 || !leadingContent}
        isDisabled={isOutdated}
        testID="quarter-project"
        onPress={() =>
          navigation.navigate('QuarterSales', {
            projectId: project.id,
            quarter: point.quarter,
          })
        }
      />
    </View>
  );

  return (
    <>
      {!leadingContent && <View style={styles.panelHeader}>{header}</View>}
      <DataTable
        label="Projects sold in the quarter"
        rows={rows}
        renderRow={renderRow}
        leadingContent={
          leadingContent && (
            <>
              {leadingContent}
              {header}
            </>
          )
        }
        emptyContent={
          <RequestState query={query}>{renderNoSales}</RequestState>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  panelHeader: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  row: { paddingHorizontal: spacing.lg, backgroundColor: palette.surface },
  firstRow: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
