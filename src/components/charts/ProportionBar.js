import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../../constants/tokens';

/** A thin bar filled to `fraction` (0 to 1), beside the figure that it illustrates. */
export const ProportionBar = ({ fraction, color = palette.brand, style }) => (
  <View aria-hidden style={[styles.track, style]}>
    <View
      style={[
        styles.fill,
        { width: `${fraction * 100}%`, backgroundColor: color },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: palette.track,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
