import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { palette, typography } from '../constants/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { fieldBox } from './TextField';
import { Touchable } from './Touchable';

// The native picker compares values as strings, so its values are option indices.
const OptionPicker = ({ label, options, selectedIndex, onChange, style }) => (
  <Picker
    aria-label={label}
    accessibilityLabel={label}
    mode="dropdown"
    selectedValue={String(selectedIndex)}
    onValueChange={index => onChange(options[Number(index)].value)}
    itemStyle={styles.item}
    style={style}
  >
    {options.map((option, index) => (
      <Picker.Item
        key={String(option.value)}
        label={option.label}
        value={String(index)}
      />
    ))}
  </Picker>
);

/**
 * One choice among `options` (`{value, label}`) through the system picker. On iOS that is an
 * inline wheel, so it opens in a dialog; elsewhere it is a dropdown laid invisibly over the field.
 */
export const SelectField = ({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  style,
}) => {
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedIndex = Math.max(
    0,
    options.findIndex(option => option.value === value),
  );
  const selectedLabel = options[selectedIndex].label;
  const pickerProps = { label, options, selectedIndex, onChange };
  const closeWheel = () => setIsWheelOpen(false);

  const box = (
    <View style={styles.box} aria-hidden>
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.value}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" color={palette.textSecondary} />
    </View>
  );

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {Platform.OS === 'ios' ? (
        <Touchable
          label={`${label}, ${selectedLabel}`}
          onPress={() => setIsWheelOpen(true)}
        >
          {box}
        </Touchable>
      ) : (
        <View>
          {box}
          <OptionPicker {...pickerProps} style={styles.overlay} />
        </View>
      )}
      {isWheelOpen && (
        <Dialog
          title={label}
          onClose={closeWheel}
          actions={<ActionButton label="Done" onPress={closeWheel} />}
        >
          <OptionPicker {...pickerProps} />
        </Dialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { ...fieldBox, minHeight: 46 },
  value: { flexGrow: 1, flexShrink: 1 },
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  item: { ...typography.input, color: palette.text },
});
