import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { palette, radii } from '../constants/tokens';
import { useMeasuredSize } from '../hooks/useMeasuredSize';

/** The blue band with rounded lower corners at the top of every screen. */
export const HeaderGradient = ({ style, children }) => {
  const gradientId = useId();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={[styles.band, style]} onLayout={handleLayout}>
      {size && (
        <Svg
          width={size.width}
          height={size.height}
          style={styles.gradient}
          aria-hidden
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.4">
              <Stop offset="0" stopColor={palette.headerStart} />
              <Stop offset="1" stopColor={palette.headerEnd} />
            </LinearGradient>
          </Defs>
          <Rect
            width={size.width}
            height={size.height}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: palette.headerEnd,
  },
  gradient: { position: 'absolute', top: 0, left: 0 },
});
