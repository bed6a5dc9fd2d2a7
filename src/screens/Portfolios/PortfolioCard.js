import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { cardSurface } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { SeriesDot } from '../../components/portfolios/SeriesDot';
import { Touchable } from '../../components/Touchable';
import { palette, spacing } from '../../constants/tokens';
import { getRowValue } from '../../domain/compare/measures';
import { formatPriceRate } from '../../domain/format';
import { describeProjectCount, SYNC_STATES } from '../../domain/portfolios';
import {
  DEFAULT_COMPARISON_PERIOD_MONTHS,
  useComparison,
} from '../../hooks/useComparison';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';

const PREVIEW_ROW_COUNTS = { phone: 3, tablet: 6 };

const ProjectPreview = ({ projectIds }) => {
  const unit = useUnit();
  const { rows } = useComparison(projectIds, DEFAULT_COMPARISON_PERIOD_MONTHS);
  const { isPhone } = useLayout();
  const maxRowCount = PREVIEW_ROW_COUNTS[isPhone ? 'phone' : 'tablet'];
  const hiddenCount = rows.length - maxRowCount;
  return (
    <View style={styles.preview}>
      {rows.slice(0, maxRowCount).map(row => {
        const price = getRowValue('price', row);
        return (
          <View key={row.id} style={styles.row}>
            <SeriesDot color={row.color} />
            <AppText numberOfLines={1} style={styles.fill}>
              {row.name}
            </AppText>
            {price !== null && (
              <AppText variant="number" color={palette.textOnFill}>
                {formatPriceRate(price, unit)} {unit}
              </AppText>
            )}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <AppText variant="caption">and {hiddenCount} more</AppText>
      )}
      {rows.length === 0 && (
        <AppText color={palette.textOnFill}>
          Open it to add the first project.
        </AppText>
      )}
    </View>
  );
};

export const PortfolioCard = ({ portfolio, onOpen, onRename, onDelete }) => (
  <View testID="portfolio-card" style={styles.card}>
    <Touchable
      label={`Open ${portfolio.name}, ${describeProjectCount(portfolio)}`}
      onPress={onOpen}
      style={styles.content}
    >
      <View style={styles.header}>
        <IconBadge name="folder-outline" size={44} />
        <View style={styles.fill}>
          <AppText variant="subheading" numberOfLines={2}>
            {portfolio.name}
          </AppText>
          <AppText variant="caption">{describeProjectCount(portfolio)}</AppText>
        </View>
        <Icon name="chevron-right" color={palette.textSecondary} />
      </View>
      <ProjectPreview projectIds={portfolio.projectIds} />
    </Touchable>
    <View style={styles.footer}>
      <View style={[styles.fill, styles.row]}>
        <Pill {...SYNC_STATES[portfolio.syncState]} />
      </View>
      <IconButton
        icon="pencil-outline"
        label={`Rename ${portfolio.name}`}
        onPress={onRename}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${portfolio.name}`}
        onPress={onDelete}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
