import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RequestState } from '../../components/RequestState';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { spacing } from '../../constants/tokens';
import { describeUnavailableEstimate } from '../../domain/priceCheck';
import { useUnit } from '../../hooks/useUnit';
import { ComparablesCard } from './ComparablesCard';
import { EstimateCard } from './EstimateCard';

export const EstimateSkeleton = () => (
  <View style={styles.skeleton}>
    <SkeletonBlock width={110} />
    <SkeletonBlock width={220} height={32} />
    <SkeletonBlock height={16} style={styles.gaugeSkeleton} />
    <SkeletonRows />
  </View>
);

/** Says why there is no figure. Only a size out of range can be put right in the form. */
export const NoEstimate = ({ estimate }) => {
  const navigation = useNavigation();
  const unit = useUnit();
  const isSizeOutOfRange = estimate.unavailableReason === 'sizeOutOfRange';
  return (
    <Card style={styles.fill}>
      <EmptyState
        icon={isSizeOutOfRange ? 'ruler-square' : 'home-alert-outline'}
        tone="notice"
        {...describeUnavailableEstimate(estimate, unit)}
        action={
          !isSizeOutOfRange && {
            label: 'Go back',
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }
        }
      />
    </Card>
  );
};

/** The estimate and its evidence, or the reason that there is none yet. */
export const EstimateResult = ({
  project,
  form,
  estimateQuery,
  estimate,
  isOutdated,
}) => {
  if (form.inputs === null) {
    const { area, floor, askingPrice } = form.errors;
    return (
      <Card style={styles.fill}>
        <EmptyState
          icon="cash-check"
          title={area ?? floor ?? askingPrice}
          message="See what the home is likely to sell for, and whether its asking price is fair."
        />
      </Card>
    );
  }
  if (estimateQuery.status !== 'ready') {
    return (
      <Card style={styles.fill}>
        <RequestState query={estimateQuery} skeleton={<EstimateSkeleton />} />
      </Card>
    );
  }
  return (
    <View
      aria-busy={isOutdated}
      style={[styles.result, isOutdated && styles.outdated]}
    >
      {estimate.unavailableReason === null ? (
        <>
          <EstimateCard
            project={project}
            estimate={estimate}
            askingPrice={form.inputs.askingPrice}
          />
          <ComparablesCard estimate={estimate} />
        </>
      ) : (
        <NoEstimate estimate={estimate} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  result: { flexGrow: 1, gap: spacing.md },
  outdated: { opacity: 0.5, pointerEvents: 'none' },
  skeleton: { gap: spacing.md },
  gaugeSkeleton: { marginVertical: spacing.xxxl },
});
