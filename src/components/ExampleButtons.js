import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/tokens';
import { ActionButton } from './ActionButton';

/** A centred row of `examples` (`{label, onPress}`) to start from, for an StatusMessage. */
export const ExampleButtons = ({ examples, testID }) =>
  examples.length > 0 && (
    <View style={styles.row}>
      {examples.map((example, index) => (
        <ActionButton
          key={index}
          variant="secondary"
          testID={testID}
          style={styles.button}
          {...example}
        />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  button: { maxWidth: '100%' },
});
