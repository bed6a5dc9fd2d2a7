import { View } from 'react-native';

import { palette } from '../../constants/tokens';
import {
  buildDefaultSort,
  describeOrder,
  FIGURES,
  getFigureLabel,
} from '../../domain/rankings/figures';
import { useUnit } from '../../hooks/useUnit';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';

/** Offers each of `ranks` with its explanation, and the order of `sort` unless that is null. */
export const RankDialog = ({ ranks, sort, onSortChange, onClose }) => {
  const unit = useUnit();
  const applySort = nextSort => {
    onSortChange(nextSort);
    onClose();
  };
  return (
    <Dialog title="Rank by" onClose={onClose}>
      {sort && (
        <SegmentedControl
          label="Order"
          options={['desc', 'asc'].map(order => ({
            value: order,
            label: describeOrder({ key: sort.key, order }),
          }))}
          value={sort.order}
          onChange={order => onSortChange({ key: sort.key, order })}
        />
      )}
      <View role="radiogroup" aria-label="Measure">
        {ranks.map((key, index) => {
          const isSelected = key === sort?.key;
          return (
            <ListRow
              key={key}
              role="radio"
              aria-checked={isSelected}
              title={getFigureLabel(key, unit)}
              detail={FIGURES[key].explanation}
              hasDivider={index > 0}
              accessory={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={22}
                  color={isSelected ? palette.action : palette.textSecondary}
                />
              }
              onPress={() =>
                applySort(isSelected ? sort : buildDefaultSort(key))
              }
            />
          );
        })}
      </View>
    </Dialog>
  );
};
