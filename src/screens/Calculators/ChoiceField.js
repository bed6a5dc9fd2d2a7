import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';

/** A SegmentedControl under a visible label. */
export const ChoiceField = ({ label, hint, options, value, onChange }) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
    {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});
