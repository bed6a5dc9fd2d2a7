import { useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { formatArea, formatCount } from '../../domain/format';
import { isPlaceable } from '../../domain/tower/towerGrid';
import { useUnit } from '../../hooks/useUnit';
import { SaleHistoryRow } from './SaleHistoryRow';

/** The sales that have no cell. */
export const UnplacedSales = ({ sales }) => {
  const unit = useUnit();
  const [isOpen, setIsOpen] = useState(false);
  const unplacedSales = sales.filter(sale => !isPlaceable(sale));
  if (unplacedSales.length === 0) {
    return null;
  }
  const title = `${formatCount(unplacedSales.length, 'sale')} not in the grid`;
  return (
    <>
      <ListRow title={title} hasDivider onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={title}
          subtitle="Bulk sales, and sales with no floor on record"
          onClose={() => setIsOpen(false)}
        >
          <View>
            {unplacedSales.map(sale => (
              <SaleHistoryRow
                key={sale.id}
                sale={sale}
                note={formatArea(sale.areaSqft, unit)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
};
