import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, spacing } from '../../constants/tokens';
import {
  listActiveFilters,
  omitCriteria,
} from '../../domain/rankings/criteria';
import { FIGURES } from '../../domain/rankings/figures';
import { useUnit } from '../../hooks/useUnit';
import { AppText } from '../AppText';
import { LikeForLikeChip, RankChip, ToolChip } from './ToolChip';

/** The heading of a ranking, with its rank, filter and like-for-like controls. */
export const RankingToolbar = ({
  heading,
  isLoading,
  hasRows,
  sort,
  criteria,
  likeForLike,
  onRankPress,
  onFiltersPress,
  onCriteriaChange,
}) => {
  const unit = useUnit();
  const filters = listActiveFilters(criteria, unit);

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="subheading" role="heading" style={styles.titleText}>
            {heading}
          </AppText>
          {isLoading && (
            <ActivityIndicator aria-label="Updating" color={palette.action} />
          )}
        </View>
        <View style={styles.chips}>
          <RankChip sort={sort} onPress={onRankPress} />
          <ToolChip
            text="Filters"
            icon="tune-variant"
            onPress={onFiltersPress}
          />
          {likeForLike && (
            <LikeForLikeChip
              isEnabled={likeForLike.isEnabled}
              onPress={likeForLike.toggle}
            />
          )}
        </View>
      </View>
      {filters.length > 0 && (
        <View style={styles.chips}>
          {filters.map(({ fields, label }) => (
            <ToolChip
              key={fields[0]}
              text={label}
              label={`Remove filter: ${label}`}
              endIcon="close"
              isActive
              onPress={() => onCriteriaChange(omitCriteria(criteria, fields))}
            />
          ))}
        </View>
      )}
      {hasRows && (
        <AppText variant="caption">{FIGURES[sort.key].explanation}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titleText: { flexShrink: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: 6,
  },
});
