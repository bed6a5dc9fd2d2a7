import { range } from 'd3-array';
import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { NumberField } from '../../components/NumberField';
import { SelectField } from '../../components/SelectField';
import { palette, spacing } from '../../constants/tokens';

const MONTH_OPTIONS = [
  { value: null, label: 'Month' },
  ...range(12).map(monthIndex => ({
    value: monthIndex,
    label: format(new Date(2000, monthIndex), 'MMMM'),
  })),
];

/** A date as `{day, monthIndex, year}`. The month is chosen by name, so it is never taken for the day. */
export const DateField = ({ label, hint, error, value, onChange }) => {
  const buildPartProps = (part, placeholder) => ({
    label: `${label}, ${placeholder.toLowerCase()}`,
    isLabelHidden: true,
    placeholder,
    value: value[part],
    onChangeText: text => onChange({ ...value, [part]: text }),
    boxStyle: error ? styles.invalid : undefined,
  });
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.parts}>
        <NumberField
          {...buildPartProps('day', 'Day')}
          maxLength={2}
          style={styles.day}
        />
        <SelectField
          label={`${label}, month`}
          isLabelHidden
          options={MONTH_OPTIONS}
          value={value.monthIndex}
          onChange={monthIndex => onChange({ ...value, monthIndex })}
          style={styles.month}
        />
        <NumberField
          {...buildPartProps('year', 'Year')}
          maxLength={4}
          style={styles.year}
        />
      </View>
      {error ? (
        <AppText variant="caption" color={palette.loss} role="alert">
          {error}
        </AppText>
      ) : (
        <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  parts: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 4, minWidth: 72 },
  month: { flex: 9 },
  year: { flex: 5, minWidth: 80 },
  invalid: { borderColor: palette.loss },
});
