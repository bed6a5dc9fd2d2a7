import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import { palette, seriesColors } from '../../constants/tokens';

const WIDTH = 280;
const HEIGHT = 140;
const GRID_LINE_TOPS = [34, 70, 106];
const LINE_TOPS = [
  [66, 58, 62, 44, 40, 26],
  [88, 86, 74, 76, 62, 58],
  [116, 108, 110, 98, 102, 88],
];
const BAR_WIDTHS = [72, 54, 34];

const getPointLeft = index => 20 + index * 28;

/** A decorative sketch of three projects being compared. */
export const ComparisonIllustration = () => (
  <Svg width={WIDTH} height={HEIGHT} aria-hidden>
    <Rect width={WIDTH} height={HEIGHT} rx={20} fill={palette.actionTint} />
    {GRID_LINE_TOPS.map(top => (
      <Line
        key={top}
        x1={20}
        x2={168}
        y1={top}
        y2={top}
        stroke={palette.surface}
        strokeWidth={2}
      />
    ))}
    {LINE_TOPS.map((tops, index) => (
      <G key={index} fill={seriesColors[index]}>
        <Polyline
          points={tops.flatMap((top, step) => [getPointLeft(step), top])}
          fill="none"
          stroke={seriesColors[index]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getPointLeft(tops.length - 1)} cy={tops.at(-1)} r={5} />
        <Rect
          x={188}
          y={GRID_LINE_TOPS[index] - 7}
          width={BAR_WIDTHS[index]}
          height={14}
          rx={5}
        />
      </G>
    ))}
  </Svg>
);
