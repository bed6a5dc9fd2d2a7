import { useNavigation } from '@react-navigation/native';
import { ascending } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ExampleButtons } from '../../components/ExampleButtons';
import { RequestState } from '../../components/RequestState';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../constants/tokens';
import { formatArea } from '../../domain/format';
import {
  describeUnavailableEstimate,
  roundArea,
} from '../../domain/priceCheck';
import { useUnit } from '../../hooks/useUnit';
import { ComparablesCard } from './ComparablesCard';
import { EstimateCard } from './EstimateCard';

const EXAMPLE_COUNT = 3;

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
      <StatusMessage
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

/** Names the first empty or invalid field, and offers the sizes sold most while none is entered. */
const MissingInput = ({ form, soldSizes }) => {
  const unit = useUnit();
  const { area, floor, askingPrice } = form.errors;
  const { value, onChange } = form.getFieldProps('area');
  const examples = soldSizes
    .slice(0, EXAMPLE_COUNT)
    .sort(ascending)
    .map(areaSqft => ({
      label: formatArea(areaSqft, unit),
      onPress: () => onChange(String(roundArea(areaSqft, unit))),
    }));
  return (
    <Card style={styles.fill}>
      <StatusMessage
        icon="cash-check"
        title={area ?? floor ?? askingPrice}
        message="See what the home is likely to sell for, and whether its asking price is fair."
      >
        {value === '' && <ExampleButtons examples={examples} />}
      </StatusMessage>
    </Card>
  );
};

/** The estimate and its evidence, or the reason that there is none yet. */
export const EstimateResult = ({
  project,
  form,
  soldSizes,
  estimateQuery,
  estimate,
  isOutdated,
}) => {
  if (form.inputs === null) {
    return <MissingInput form={form} soldSizes={soldSizes} />;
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
