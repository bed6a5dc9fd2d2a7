import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';

/** Two columns of cards in a wide window; otherwise `start` above `end`. */
export const CardColumns = ({ start, end }) => {
  const { isWide } = useLayout();
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={[styles.stack, isWide && styles.start]}>{start}</View>
      <View style={[styles.stack, isWide && styles.end]}>{end}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  stack: { gap: spacing.md },
  start: { flex: 2 },
  end: { flex: 3 },
});
