import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/tokens';
import { ScrollColumn } from './ScrollColumn';

/** A scrolling `sidebar` of cards beside `children`, for a wide window. */
export const SplitView = ({
  sidebar,
  sidebarWidth = 340,
  isSidebarLast = false,
  children,
}) => {
  const sidebarColumn = (
    <View style={{ width: sidebarWidth }}>
      <ScrollColumn>{sidebar}</ScrollColumn>
    </View>
  );
  return (
    <View style={styles.split}>
      {!isSidebarLast && sidebarColumn}
      <View style={styles.main}>{children}</View>
      {isSidebarLast && sidebarColumn}
    </View>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  main: { flex: 1, gap: spacing.md },
});
