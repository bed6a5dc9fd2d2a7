import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { useLayout } from '../../hooks/useLayout';

const MIN_FIXED_LAYOUT_HEIGHT = 780;

/** `children` above a table. In a short or narrow window they scroll away with it. */
export const TablePanel = ({ children, ...tableProps }) => {
  const { isPhone, height, fontScale } = useLayout();
  if (isPhone || height / fontScale < MIN_FIXED_LAYOUT_HEIGHT) {
    return <DataTable {...tableProps} leadingContent={children} />;
  }
  return (
    <>
      {children}
      <Card isFlush style={styles.card}>
        <DataTable {...tableProps} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
