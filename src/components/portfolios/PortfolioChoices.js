import { View } from 'react-native';

import { describeProjectCount } from '../../domain/portfolios';
import { ListRow } from '../ListRow';

/** One row per portfolio for a dialog, then "New portfolio". */
export const PortfolioChoices = ({
  portfolios,
  renderAccessory,
  onSelect,
  onCreate,
}) => (
  <View>
    {portfolios.map((portfolio, index) => (
      <ListRow
        key={portfolio.id}
        icon="folder-outline"
        title={portfolio.name}
        detail={describeProjectCount(portfolio)}
        accessory={renderAccessory(portfolio)}
        hasDivider={index > 0}
        onPress={() => onSelect(portfolio)}
      />
    ))}
    <ListRow
      icon="plus"
      title="New portfolio"
      accessory={null}
      hasDivider
      onPress={onCreate}
    />
  </View>
);
