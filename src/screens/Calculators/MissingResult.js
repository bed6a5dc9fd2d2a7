import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/tokens';
import { formatSgd } from '../../domain/format';

/**
 * Replaces the result while a field is empty or invalid. It names the first such field, offers
 * that field's example amounts, and leads to the field when it is collapsed.
 */
export const MissingResult = ({ calculator, form, isExpanded, onExpand }) => {
  const field = [...calculator.essentialFields, ...calculator.moreFields].find(
    ({ name }) => name in form.errors,
  );
  const isCollapsed = !isExpanded && calculator.moreFields.includes(field);
  const { value, onChange } = form.getFieldProps(field.name);
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={calculator.icon}
        title={form.errors[field.name]}
        message={calculator.purpose}
        action={isCollapsed && { label: 'Show the field', onPress: onExpand }}
      >
        {value === '' && field.examples.length > 0 && (
          <View style={styles.examples}>
            {field.examples.map(amount => (
              <ActionButton
                key={amount}
                label={formatSgd(amount)}
                variant="secondary"
                onPress={() => onChange(String(amount))}
              />
            ))}
          </View>
        )}
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
