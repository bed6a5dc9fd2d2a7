import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { palette, radii, shadows } from '../../constants/tokens';

/** `x` and `y` are the badge's centre as fractions of the illustration's size. */
const BADGES = [
  { icon: 'train', x: 0.14, y: 0.34 },
  { icon: 'office-building-outline', x: 0.76, y: 0.2 },
  { icon: 'school-outline', x: 0.7, y: 0.82 },
];
const DOTS = [
  [36, 22],
  [64, 42],
  [30, 70],
  [84, 56],
  [44, 86],
];

/** A decorative radar sweep. */
export const ScanIllustration = ({ size }) => {
  const badgeSize = Math.round(size / 5);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={49} fill={palette.actionTint} />
        <Path
          d="M50 50V1a49 49 0 0 1 46 32z"
          fill={palette.brand}
          opacity={0.16}
        />
        {[17, 33, 49].map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke={palette.chartBar}
            strokeWidth={0.5}
          />
        ))}
        {DOTS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.8} fill={palette.brand} />
        ))}
        <Circle
          cx={50}
          cy={50}
          r={4}
          fill={palette.action}
          stroke={palette.surface}
          strokeWidth={1.5}
        />
      </Svg>
      {BADGES.map(({ icon, x, y }) => (
        <View
          key={icon}
          style={[
            styles.badge,
            {
              left: x * size - badgeSize / 2,
              top: y * size - badgeSize / 2,
              width: badgeSize,
              height: badgeSize,
            },
          ]}
        >
          <Icon name={icon} size={Math.round(badgeSize * 0.6)} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
    boxShadow: shadows.raised,
  },
});
