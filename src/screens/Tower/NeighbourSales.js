import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../constants/tokens';
import { formatSaleFloor } from '../../domain/format';
import { listNeighbourSales } from '../../domain/tower/towerGrid';
import { SaleHistoryRow } from './SaleHistoryRow';

const MAX_ROW_COUNT = 5;

/** Sales on the floors above and below, for a cell with few sales of its own. */
export const NeighbourSales = ({ grid, cell }) => {
  const rowCount = Math.max(0, MAX_ROW_COUNT - cell.history.length);
  const sales = listNeighbourSales(grid, cell).slice(0, rowCount);
  if (sales.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText variant="subheading" role="heading" style={styles.heading}>
        {grid.hasStacks ? 'Same stack' : 'Same size'}, other floors
      </AppText>
      {sales.map((sale, index) => (
        <SaleHistoryRow
          key={index}
          sale={sale}
          note={formatSaleFloor(sale)}
          testID="neighbour-row"
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm } });
