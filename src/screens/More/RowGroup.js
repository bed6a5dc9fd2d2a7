import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';

/** A titled card of settings rows. `rows` holds ListRow's props, with an `id` where titles can repeat. */
export const RowGroup = ({ title, rows }) => {
  const { isPhone } = useLayout();
  return (
    <Card title={title}>
      <View>
        {rows.map(({ id, ...row }, index) => (
          <ListRow
            key={id ?? row.title}
            hasDivider={index > 0}
            style={!isPhone && styles.tabletRow}
            {...row}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tabletRow: { paddingVertical: spacing.lg },
});
