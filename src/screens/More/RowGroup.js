import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** A titled card of settings rows. `rows` holds ListRow's props, with an `id` where titles can repeat. */
export const RowGroup = ({ title, rows }) => (
  <Card title={title}>
    <View>
      {rows.map(({ id, ...row }, index) => (
        <ListRow key={id ?? row.title} hasDivider={index > 0} {...row} />
      ))}
    </View>
  </Card>
);
