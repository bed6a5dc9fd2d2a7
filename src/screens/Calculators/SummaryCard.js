import { Card } from '../../components/Card';
import { HeadlineFigure } from '../../components/HeadlineFigure';
import { MetricTile, MetricTileGrid } from '../../components/MetricTile';

/** A result's headline above its `tiles` (MetricTile's props) and any notices in `children`. */
export const SummaryCard = ({ headline, detail, tiles, children }) => (
  <Card>
    <HeadlineFigure {...headline} detail={detail} />
    <MetricTileGrid>
      {tiles.map(tile => (
        <MetricTile key={tile.label} {...tile} />
      ))}
    </MetricTileGrid>
    {children}
  </Card>
);
