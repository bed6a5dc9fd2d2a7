import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette } from '../../constants/tokens';
import { buildSparklineGeometry } from '../../domain/chartGeometry';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

/** A small axis-free line of `values`, beside the figure that it illustrates. `style` gives the size. */
export const Sparkline = ({ values, summary, style }) => {
  const [size, handleLayout] = useMeasuredSize();
  const geometry = size && buildSparklineGeometry({ values, ...size });
  return (
    <View role="img" aria-label={summary} onLayout={handleLayout} style={style}>
      {geometry && (
        <Svg
          width={size.width}
          height={size.height}
          style={StyleSheet.absoluteFill}
        >
          <Path d={geometry.areaPath} fill={palette.actionTint} />
          <Path
            d={geometry.path}
            fill="none"
            stroke={palette.brand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            cx={geometry.lastPoint.left}
            cy={geometry.lastPoint.top}
            r={3}
            fill={palette.action}
          />
        </Svg>
      )}
    </View>
  );
};
