import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ExampleButtons } from '../../components/ExampleButtons';
import { StatusMessage } from '../../components/StatusMessage';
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
      <StatusMessage
        icon={calculator.icon}
        title={form.errors[field.name]}
        message={calculator.purpose}
        action={isCollapsed && { label: 'Show the field', onPress: onExpand }}
      >
        {value === '' && (
          <ExampleButtons
            examples={field.examples.map(amount => ({
              label: formatSgd(amount),
              onPress: () => onChange(String(amount)),
            }))}
          />
        )}
      </StatusMessage>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
