import { StyleSheet, View } from 'react-native';

import { palette, radii, spacing } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A figure with its label. With `onPress` it is a button that opens an explanation. */
export const MetricTile = ({ label, value, detail, color, onPress, style }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.tile, style]} {...(onPress && { onPress })}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {onPress && (
          <Icon
            name="information-outline"
            size={14}
            color={palette.textSecondary}
          />
        )}
      </View>
      <AppText variant="title" color={color}>
        {value}
      </AppText>
      {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
    </Container>
  );
};

/** Lays MetricTile children out in rows that wrap. */
export const MetricTileGrid = ({ children }) => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
