import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/tokens';

/** A scrolling column of cards, with room at its edges so that their shadows are not clipped. */
export const ScrollColumn = ({ style, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    role="group"
    tabIndex={0}
    style={[styles.column, style]}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  column: { margin: -spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xs },
});
