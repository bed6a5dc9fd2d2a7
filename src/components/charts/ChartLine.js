import { Circle, G, Path } from 'react-native-svg';

/** One entry of a chart geometry's `lines`, with a dot on its last point. */
export const ChartLine = ({ line }) => {
  const lastPoint = line.points[line.points.length - 1];
  return (
    <G opacity={line.isDimmed ? 0.18 : 1}>
      {line.areaPath && (
        <Path d={line.areaPath} fill={line.color} fillOpacity={0.08} />
      )}
      <Path
        d={line.path}
        fill="none"
        stroke={line.color}
        strokeWidth={line.isDashed ? 2 : 2.5}
        strokeDasharray={line.isDashed ? '5 5' : undefined}
        strokeLinejoin="round"
      />
      <Circle
        cx={lastPoint.left}
        cy={lastPoint.top}
        r={3.5}
        fill={line.color}
      />
    </G>
  );
};
