import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { cardSurface } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Icon } from '../../components/Icon';
import { ChangePill, Pill } from '../../components/Pill';
import { SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import {
  formatCount,
  formatPercent,
  formatPriceRate,
} from '../../domain/format';
import { describeProject } from '../../domain/labels';
import { describePriceUnit } from '../../domain/projectText';
import { useMarketQueries } from '../../hooks/useMarketQuery';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';
import { buildProjectPath } from '../../services/projectRequests';

const Figures = ({ project, metrics }) => {
  const unit = useUnit();
  const hasPrice = metrics.medianPsf !== null;
  return (
    <View style={styles.figures}>
      <View style={styles.priceRow}>
        <AppText
          variant="title"
          color={hasPrice ? undefined : palette.textSecondary}
        >
          {formatPriceRate(metrics.medianPsf, unit)}
        </AppText>
        <AppText variant="caption">
          {hasPrice ? describePriceUnit(project, unit) : 'median price'}
        </AppText>
      </View>
      <View style={styles.detailRow}>
        {metrics.capitalGainPct !== null && (
          <ChangePill percent={metrics.capitalGainPct} />
        )}
        <AppText variant="caption">
          {metrics.yieldPct === null
            ? `${formatCount(metrics.volume, 'sale')} in a year`
            : `${formatPercent(metrics.yieldPct)} yield`}
        </AppText>
      </View>
    </View>
  );
};

/** A project with its 12-month figures and price history. `tag` says why it is offered. */
export const ProjectPreviewCard = ({
  project,
  fallbackMetrics,
  tag,
  testID,
  style,
}) => {
  const openProject = useOpenProject();
  const projectPath = buildProjectPath(project.id);
  const [metricsQuery, breakdown] = useMarketQueries([
    { path: `${projectPath}/metrics`, params: { period: 12 } },
    { path: `${projectPath}/breakdown` },
  ]);
  const metrics = metricsQuery.data ?? fallbackMetrics;
  return (
    <Touchable
      testID={testID}
      onPress={() => openProject(project)}
      style={[styles.card, style]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="subheading" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="caption">{describeProject(project)}</AppText>
        </View>
        {tag && <Pill label={tag} tone="info" />}
        <Icon name="chevron-right" color={palette.textSecondary} />
      </View>
      <View style={styles.footer}>
        {!metrics && metricsQuery.status === 'loading' && (
          <SkeletonBlock height="auto" />
        )}
        {metrics && <Figures project={project} metrics={metrics} />}
        {metrics && breakdown.data && (
          <Sparkline
            values={breakdown.data.quarterlyPsf.map(entry => entry.medianPsf)}
            summary="Median price by quarter"
            style={styles.sparkline}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, gap: 2 },
  footer: { flexGrow: 1, flexDirection: 'row', minHeight: 60, gap: spacing.xl },
  figures: { justifyContent: 'flex-end', gap: spacing.xs },
  priceRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  detailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 24,
    gap: spacing.sm,
  },
  sparkline: { flex: 1 },
});
