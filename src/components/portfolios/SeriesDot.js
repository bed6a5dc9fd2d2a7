import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../../constants/tokens';

/** A project's colour in the charts: a ring where its line is dashed. */
export const SeriesDot = ({ color, isDashed }) => (
  <View
    style={[
      styles.dot,
      {
        borderColor: color,
        backgroundColor: isDashed ? palette.surface : color,
      },
    ]}
  />
);

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: radii.round },
});
