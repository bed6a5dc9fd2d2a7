import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { spacing } from '../../constants/tokens';
import {
  SEGMENT_LABELS,
  TENURE_FILTER_OPTIONS,
  TYPE_FILTER_OPTIONS,
} from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';

const SEGMENT_OPTIONS = [
  { value: null, label: 'All regions', shortLabel: 'All' },
  ...Object.entries(SEGMENT_LABELS).map(([value, label]) => ({ value, label })),
];

export const TrendFilters = ({ slice, onChange }) => {
  const { isPhone } = useLayout();
  const getFieldProps = (field, label, options) => ({
    label,
    options,
    value: slice[field],
    onChange: value => onChange({ ...slice, [field]: value }),
  });
  const segmentProps = getFieldProps('segment', 'Region', SEGMENT_OPTIONS);
  return (
    <View style={styles.filters}>
      {isPhone ? (
        <SelectField {...segmentProps} isLabelHidden style={styles.fullWidth} />
      ) : (
        <SegmentedControl {...segmentProps} style={styles.grow} />
      )}
      <View style={styles.selects}>
        <SelectField
          {...getFieldProps('type', 'Type', TYPE_FILTER_OPTIONS)}
          isLabelHidden
          style={styles.grow}
        />
        <SelectField
          {...getFieldProps('tenure', 'Tenure', TENURE_FILTER_OPTIONS)}
          isLabelHidden
          style={styles.grow}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  selects: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
