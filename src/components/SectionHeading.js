import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

/** A heading above cards, with an optional `action` (`{label, onPress}`) at its right. */
export const SectionHeading = ({ title, action }) => (
  <View style={styles.row}>
    <AppText variant="heading" role="heading" style={styles.title}>
      {title}
    </AppText>
    {action && <ActionButton variant="plain" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
});
