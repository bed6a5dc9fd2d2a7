import { Card } from '../../components/Card';
import { HeadlineFigure } from '../../components/HeadlineFigure';
import { MetricTile, MetricTileGrid } from '../../components/MetricTile';
import { useLayout } from '../../hooks/useLayout';

const MIN_TILE_WIDTH = 130;
const TILE_PADDING_WIDTH = 24;
const CHARACTER_WIDTH = 13.5;

/** A result's headline above its `tiles` (MetricTile's props) and any notices in `children`. */
export const SummaryCard = ({ headline, detail, tiles, children }) => {
  const { fontScale } = useLayout();
  // Tiles wrap to a new row before a long amount would break across lines.
  const characterCount = Math.max(...tiles.map(tile => tile.value.length));
  const flexBasis = Math.max(
    MIN_TILE_WIDTH,
    characterCount * CHARACTER_WIDTH * fontScale + TILE_PADDING_WIDTH,
  );
  return (
    <Card>
      <HeadlineFigure {...headline} detail={detail} />
      <MetricTileGrid>
        {tiles.map(tile => (
          <MetricTile key={tile.label} {...tile} style={{ flexBasis }} />
        ))}
      </MetricTileGrid>
      {children}
    </Card>
  );
};
