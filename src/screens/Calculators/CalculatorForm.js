import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { listShownFields } from './fields';

const FieldGrid = ({ fields, form }) => {
  const { isPhone, isWide } = useLayout();
  const fieldWidthPct = isPhone || isWide ? 100 : 50;
  return (
    <View style={styles.grid}>
      {listShownFields(fields, form.values).map(
        ({ Component, name, isNarrow, props }) => (
          <View
            key={name}
            style={[
              styles.cell,
              { width: `${isNarrow ? fieldWidthPct / 2 : fieldWidthPct}%` },
            ]}
          >
            <Component {...props} {...form.getFieldProps(name)} />
          </View>
        ),
      )}
    </View>
  );
};

/** The calculator's essential fields, and the rest behind "More options". */
export const CalculatorForm = ({
  calculator: { essentialFields, moreFields },
  form,
  isExpanded,
  onExpandedChange,
}) => (
  <Card>
    <FieldGrid fields={essentialFields} form={form} />
    {moreFields.length > 0 && (
      <ActionButton
        label={isExpanded ? 'Fewer options' : 'More options'}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="secondary"
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
      />
    )}
    {isExpanded && moreFields.length > 0 && (
      <FieldGrid fields={moreFields} form={form} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -6,
  },
  cell: { flexGrow: 1, paddingHorizontal: 6 },
});
