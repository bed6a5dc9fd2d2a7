import { StyleSheet, View } from 'react-native';

import { palette, radii, shadows, spacing } from '../constants/tokens';
import { AppText } from './AppText';

/** A white panel. `isFlush` removes the padding, for a table or list that runs edge to edge. */
export const Card = ({
  title,
  subtitle,
  accessory,
  isFlush = false,
  style,
  children,
  ...props
}) => (
  <View
    style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
    {...props}
  >
    {title !== undefined && (
      <View style={[styles.header, isFlush && styles.flushHeader]}>
        <View style={styles.titles}>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {accessory}
      </View>
    )}
    {children}
  </View>
);

export const cardSurface = {
  backgroundColor: palette.surface,
  borderRadius: radii.lg,
  boxShadow: shadows.card,
};

const styles = StyleSheet.create({
  card: cardSurface,
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  flushHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  titles: { flexShrink: 1, gap: 2 },
});
