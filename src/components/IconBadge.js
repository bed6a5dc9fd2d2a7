import { StyleSheet, View } from 'react-native';

import { tones } from '../constants/tokens';
import { Icon } from './Icon';

/** An icon on a tinted, rounded square. */
export const IconBadge = ({ name, size = 36, tone = 'info' }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
