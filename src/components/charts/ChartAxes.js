import { G, Line, Text as SvgText } from 'react-native-svg';

import { fontFamilies, palette } from '../../constants/tokens';

const labelProps = {
  fontFamily: fontFamilies.regular,
  fontSize: 12,
  fill: palette.textSecondary,
};

/** Grid lines and tick labels for a chart geometry's `plot`, `xTicks` and `yTicks`. */
export const ChartAxes = ({ plot, xTicks, yTicks }) => (
  <G>
    {yTicks.map(tick => (
      <G key={tick.top}>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={tick.top}
          y2={tick.top}
          stroke={palette.hairline}
        />
        <SvgText
          {...labelProps}
          x={plot.left - 8}
          y={tick.top + 4}
          textAnchor="end"
        >
          {tick.label}
        </SvgText>
      </G>
    ))}
    {xTicks.map(tick => (
      <SvgText
        key={tick.left}
        {...labelProps}
        x={tick.left}
        y={plot.bottom + 18}
        textAnchor="middle"
      >
        {tick.label}
      </SvgText>
    ))}
  </G>
);
