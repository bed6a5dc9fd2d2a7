import { View } from 'react-native';

import { palette } from '../../constants/tokens';
import {
  buildDefaultSort,
  describeOrder,
  FIGURES,
} from '../../domain/rankings/figures';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';

/** Offers each of `ranks` with its explanation, and the order of the current one. */
export const RankDialog = ({ ranks, sort, onSortChange, onClose }) => {
  const applySort = nextSort => {
    onSortChange(nextSort);
    onClose();
  };
  return (
    <Dialog title="Rank by" onClose={onClose}>
      <SegmentedControl
        label="Order"
        options={['desc', 'asc'].map(order => ({
          value: order,
          label: describeOrder({ key: sort.key, order }),
        }))}
        value={sort.order}
        onChange={order => onSortChange({ key: sort.key, order })}
      />
      <View role="radiogroup" aria-label="Measure">
        {ranks.map((key, index) => {
          const isSelected = key === sort.key;
          return (
            <ListRow
              key={key}
              role="radio"
              aria-checked={isSelected}
              title={FIGURES[key].label}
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
