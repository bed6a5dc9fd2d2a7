import { StyleSheet, View } from 'react-native';

import { TwoLineCell } from '../../components/TableRows';
import { palette } from '../../constants/tokens';
import { formatSaleDate } from '../../domain/dates';
import { formatPriceRate, formatSgd } from '../../domain/format';
import {
  describeUnpricedSale,
  joinParts,
  SALE_TYPE_LABELS,
} from '../../domain/labels';
import { useUnit } from '../../hooks/useUnit';

export const SaleHistoryRow = ({ sale, note, testID = 'history-row' }) => {
  const unit = useUnit();
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.description}>
        <TwoLineCell
          title={formatSaleDate(sale)}
          detail={joinParts([
            describeUnpricedSale(sale) ?? SALE_TYPE_LABELS[sale.saleType],
            note,
          ])}
        />
      </View>
      <View>
        <TwoLineCell
          title={formatSgd(sale.price)}
          detail={`${formatPriceRate(sale.psf, unit)} ${unit}`}
          align="right"
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  description: { flex: 1 },
});
