import { View } from 'react-native';

import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

/** A list of `items` (`{label, icon, detail?, tone?, onPress}`) that closes when one is pressed. */
export const MenuDialog = ({ title, items, onClose }) => (
  <Dialog title={title} onClose={onClose}>
    <View>
      {items.map(item => (
        <ListRow
          key={item.label}
          icon={item.icon}
          tone={item.tone}
          title={item.label}
          detail={item.detail}
          accessory={null}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </View>
  </Dialog>
);
