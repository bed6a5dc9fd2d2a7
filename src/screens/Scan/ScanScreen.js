import { useState } from 'react';

import { RankingLayout } from '../../components/rankings/RankingLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { PERIOD_MONTHS_OPTIONS } from '../../constants/limits';
import { buildDefaultSort, SCAN_RANKS } from '../../domain/rankings/figures';
import { describeRowCount } from '../../domain/rankings/rowText';
import {
  formatRadius,
  RADIUS_KM_OPTIONS,
} from '../../domain/rankings/scanPoint';
import { useMarketQuery } from '../../hooks/useMarketQuery';
import { useRankingReportDialog } from '../../hooks/useRankingReportDialog';
import { useRankingView } from '../../hooks/useRankingView';
import { useRecentPlaces } from '../../hooks/useRecentPlaces';
import { useRouteParam } from '../../hooks/useRouteParam';
import { useScanPoint } from '../../hooks/useScanPoint';
import { PlaceSearch } from './PlaceSearch';
import { ScanControls } from './ScanControls';
import { ScanIntro } from './ScanIntro';

const DEFAULT_RADIUS_KM = 1;
// The nearest projects are often too small to have any figures.
const DEFAULT_RANK = 'volume';

const NoProjects = ({
  radiusKm,
  criteria,
  onRadiusChange,
  onCriteriaChange,
}) => {
  const widerRadiusKm = RADIUS_KM_OPTIONS.find(option => option > radiusKm);
  if (Object.keys(criteria).length > 0) {
    return (
      <StatusMessage
        icon="filter-remove-outline"
        title="No projects match here"
        message="Try a wider radius, a longer period or fewer filters."
        action={{ label: 'Clear filters', onPress: () => onCriteriaChange({}) }}
      />
    );
  }
  return (
    <StatusMessage
      icon="map-marker-radius-outline"
      title="No private homes here"
      message={widerRadiusKm ? 'Try a wider radius.' : 'Try another place.'}
      action={
        widerRadiusKm && {
          label: `Widen to ${formatRadius(widerRadiusKm)}`,
          onPress: () => onRadiusChange(widerRadiusKm),
        }
      }
    />
  );
};

export const ScanScreen = () => {
  const { point, notice, isLocating, selectPlace, locateDevice } =
    useScanPoint();
  const recentPlaces = useRecentPlaces();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [periodMonths, setPeriodMonths] = useState(PERIOD_MONTHS_OPTIONS[0]);
  const [sort, setSort] = useState(buildDefaultSort(DEFAULT_RANK));
  const [criteria, setCriteria] = useState({});
  const arrivalCount = useRouteParam('isNearMe', locateDevice);

  const query = useMarketQuery({
    path: '/scan',
    params: {
      ...criteria,
      lat: point?.lat,
      lng: point?.lng,
      radiusKm,
      period: periodMonths,
      rank: sort.key,
      order: sort.order,
    },
    isEnabled: point !== null,
    keepsPreviousData: true,
  });
  const ranking = query.data;
  const view = useRankingView({ ranking, sort, onSortChange: setSort });
  const { pdfAction, reportDialog } = useRankingReportDialog({
    kind: 'scan',
    query,
    view,
    point,
    radiusKm,
    criteria,
  });

  const handlePlaceSelect = place => {
    selectPlace(place);
    recentPlaces.recordPlace(place);
  };
  const pointProps = {
    recentPlaces: recentPlaces.places,
    isLocating,
    onLocate: locateDevice,
    onPlaceSelect: handlePlaceSelect,
  };
  const countText =
    ranking && !query.isPreviousData ? describeRowCount(ranking) : 'Projects';

  return (
    <>
      <RankingLayout
        key={arrivalCount}
        title="Location scan"
        subtitle={point?.name ?? 'Rank the projects around any point'}
        heading={`${countText} within ${formatRadius(radiusKm)}`}
        actions={[pdfAction]}
        query={query}
        view={view}
        ranks={SCAN_RANKS}
        criteria={criteria}
        onCriteriaChange={setCriteria}
        controls={
          <ScanControls
            placeSearch={
              <PlaceSearch point={point} notice={notice} {...pointProps} />
            }
            point={point}
            rows={ranking?.items}
            radiusKm={radiusKm}
            onRadiusChange={setRadiusKm}
            periodMonths={periodMonths}
            onPeriodChange={setPeriodMonths}
            view={view}
          />
        }
        idleContent={<ScanIntro {...pointProps} />}
        emptyContent={
          <NoProjects
            radiusKm={radiusKm}
            criteria={criteria}
            onRadiusChange={setRadiusKm}
            onCriteriaChange={setCriteria}
          />
        }
      />
      {reportDialog}
    </>
  );
};
