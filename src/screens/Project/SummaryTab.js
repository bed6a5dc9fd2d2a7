import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MetricTileGrid } from '../../components/MetricTile';
import { RequestState } from '../../components/RequestState';
import { ScrollColumn } from '../../components/ScrollColumn';
import { formatSgd } from '../../domain/format';
import { findPeriodBreakdown, getTypicalRent } from '../../domain/projectFacts';
import {
  LIKE_FOR_LIKE_HEADING,
  LIKE_FOR_LIKE_MEASURE_KEYS,
} from '../../domain/projectText';
import { MeasureTile } from './MeasureTile';
import { NearbyCards } from './NearbyCards';
import { SizeBandsCard } from './SizeBandsCard';

const LikeForLikeCard = props => (
  <Card {...LIKE_FOR_LIKE_HEADING}>
    <MetricTileGrid>
      {LIKE_FOR_LIKE_MEASURE_KEYS.map(key => (
        <MeasureTile key={key} {...props} measureKey={key} />
      ))}
    </MetricTileGrid>
  </Card>
);

const CalculatorsLink = ({ project, metrics }) => {
  const navigation = useNavigation();
  const openCalculators = () =>
    navigation.navigate('Calculators', {
      projectName: project.name,
      price: Math.round(metrics.medianPrice),
      monthlyRent: getTypicalRent(metrics),
    });
  return (
    <Card>
      <ListRow
        icon="calculator-variant-outline"
        title="Work out the costs"
        detail={`Mortgage, duties and yield on the median price of ${formatSgd(metrics.medianPrice)}`}
        onPress={openCalculators}
      />
    </Card>
  );
};

export const SummaryTab = ({
  project,
  resources,
  periodMonths,
  metrics,
  onPeriodChange,
  leadingContent,
}) => {
  // The nearby cards start below the visible area, so they render after the first frame.
  const isNearbyShown = useDeferredValue(true, false);
  const hasPrice = Boolean(metrics?.medianPrice);
  return (
    <ScrollColumn>
      {leadingContent}
      <RequestState query={resources.breakdown}>
        {breakdown => (
          <SizeBandsCard
            project={project}
            sizeBands={findPeriodBreakdown(breakdown, periodMonths).sizeBands}
            periodMonths={periodMonths}
            onPeriodChange={onPeriodChange}
          />
        )}
      </RequestState>
      {hasPrice && project.areaBasis !== 'land' && (
        <LikeForLikeCard project={project} metrics={metrics} />
      )}
      {hasPrice && <CalculatorsLink project={project} metrics={metrics} />}
      {isNearbyShown && (
        <RequestState query={resources.nearby}>
          {nearby => <NearbyCards project={project} nearby={nearby} />}
        </RequestState>
      )}
    </ScrollColumn>
  );
};
