import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { palette, seriesColors } from '../constants/tokens';
import { buildLineChartGeometry } from './chartGeometry';
import { getQuarterPosition } from './dates';
import { formatFigure } from './format';

const BASE_INDEX_VALUE = 100;
const INDEX_HEIGHT_SHARE = 0.66;
const BAR_WIDTH_SHARE = 0.68;
const BARS_TOP_MARGIN = 14;
const AXIS_HEIGHT = 24;
const QUARTER_WIDTH = 0.25;

export const INDEX_SERIES = {
  key: 'indexValue',
  label: 'Storeyline index',
  color: palette.action,
  isFilled: true,
};
export const OFFICIAL_SERIES = {
  key: 'officialIndexValue',
  label: 'URA index',
  color: seriesColors[1],
  isDashed: true,
};

const formatIndexTick = value =>
  formatFigure(value, Number.isInteger(value) ? 0 : 1);

/** Lays out the index lines above the volume bars, on one time axis. `points` is not empty. */
export const buildTrendGeometry = ({ points, width, height }) => {
  const positions = points.map(point => getQuarterPosition(point.quarter));
  const maxVolume = max(points, point => point.volume);
  const indexHeight = Math.round(height * INDEX_HEIGHT_SHARE);
  const index = buildLineChartGeometry({
    series: [INDEX_SERIES, OFFICIAL_SERIES].map(series => ({
      ...series,
      points: points.map((point, pointIndex) => ({
        x: positions[pointIndex],
        y: point[series.key],
        quarter: point.quarter,
      })),
    })),
    // The base value keeps the scale defined when no quarter has an index.
    dots: [{ x: positions[0], y: BASE_INDEX_VALUE }],
    xDomain: [
      positions[0] - QUARTER_WIDTH / 4,
      positions[positions.length - 1] + QUARTER_WIDTH / 4,
    ],
    minLabelLength: formatFigure(maxVolume).length,
    formatY: formatIndexTick,
    width,
    height: indexHeight,
  });

  const plot = {
    ...index.plot,
    top: indexHeight + BARS_TOP_MARGIN,
    bottom: height - AXIS_HEIGHT,
  };
  const volumeScale = scaleLinear(
    [0, Math.max(1, maxVolume)],
    [plot.bottom, plot.top],
  );
  const slotWidth = (plot.right - plot.left) / points.length;
  return {
    index,
    slotWidth,
    volume: {
      plot,
      xTicks: index.xTicks,
      yTicks: volumeScale
        .ticks(2)
        .filter(Number.isInteger)
        .map(value => ({
          label: formatFigure(value),
          top: volumeScale(value),
        })),
    },
    bars: points.map((point, pointIndex) => ({
      point,
      center: index.xScale(positions[pointIndex]),
      width: Math.min(48, slotWidth * BAR_WIDTH_SHARE),
      top: volumeScale(point.volume),
      height: plot.bottom - volumeScale(point.volume),
    })),
  };
};
