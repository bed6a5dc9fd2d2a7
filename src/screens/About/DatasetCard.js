import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MetricTile, MetricTileGrid } from '../../components/MetricTile';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { SkeletonBlock } from '../../components/Skeleton';
import { formatMonth } from '../../domain/dates';
import { formatFigure } from '../../domain/format';
import { SAMPLE_NOTICE } from '../../domain/sourceNotice';
import { useDataset } from '../../hooks/useDataset';

const DatasetSummary = ({ dataset }) => {
  if (dataset.asOfMonth === null) {
    return <AppText>No sales have been loaded yet. Check back soon.</AppText>;
  }
  return (
    <>
      {dataset.isSample && <NoticeBanner message={SAMPLE_NOTICE} />}
      <MetricTileGrid>
        <MetricTile label="Data to" value={formatMonth(dataset.asOfMonth)} />
        <MetricTile
          label="Projects"
          value={formatFigure(dataset.projectCount)}
        />
      </MetricTileGrid>
      <MetricTileGrid>
        <MetricTile
          label="Sales"
          value={formatFigure(dataset.transactionCount)}
        />
        <MetricTile label="Leases" value={formatFigure(dataset.rentalCount)} />
      </MetricTileGrid>
      {dataset.sources.length > 0 && (
        <AppText variant="caption">
          Loaded from: {dataset.sources.join('; ')}
        </AppText>
      )}
    </>
  );
};

export const DatasetCard = () => {
  const query = useDataset();
  return (
    <Card title="The data">
      <SavedBanner queries={[query]} />
      <RequestState query={query} skeleton={<SkeletonBlock height={144} />}>
        {dataset => <DatasetSummary dataset={dataset} />}
      </RequestState>
    </Card>
  );
};
