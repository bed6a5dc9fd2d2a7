import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { HeaderGradient } from './HeaderGradient';
import { Icon } from './Icon';
import { MenuDialog } from './MenuDialog';
import { SampleDataPill } from './SampleDataPill';
import { Touchable } from './Touchable';

const MAX_PHONE_BUTTON_COUNT = 2;

/** Splits `actions` into those shown as buttons and those behind the menu button. */
const partitionActions = (actions, isPhone) => {
  const candidates = actions.filter(action => !action.isInMenu);
  const isOverflowing = isPhone && actions.length > MAX_PHONE_BUTTON_COUNT;
  const buttons = isOverflowing
    ? candidates.slice(0, MAX_PHONE_BUTTON_COUNT - 1)
    : candidates;
  return {
    buttons,
    menuItems: actions.filter(action => !buttons.includes(action)),
  };
};

const HeaderTitle = ({ title, onPress }) => {
  const text = (
    <AppText
      variant="title"
      role="heading"
      color={palette.textInverse}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  return onPress ? (
    <Touchable
      label={`${title}, change`}
      onPress={onPress}
      style={styles.titleButton}
    >
      {text}
      <Icon name="chevron-down" size={24} color={palette.textInverse} />
    </Touchable>
  ) : (
    text
  );
};

/** `actions` is `[{label, icon, onPress, isPrimary?, isDisabled?, isInMenu?, tone?}]`. */
export const ScreenHeader = ({
  title,
  subtitle,
  onTitlePress,
  hasBackButton = false,
  actions = [],
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isPhone, isWide, gutter } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { buttons, menuItems } = partitionActions(actions, isPhone);

  return (
    <HeaderGradient
      style={{
        paddingTop: Math.max(insets.top, spacing.md) + spacing.xs,
        paddingLeft: insets.left + gutter,
        paddingRight: insets.right + gutter,
      }}
    >
      <View style={styles.row}>
        {hasBackButton && (
          <ActionButton
            label="Back"
            icon="arrow-left"
            variant="header"
            isIconOnly
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <HeaderTitle title={title} onPress={onTitlePress} />
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color={palette.textInverse}
              numberOfLines={2}
            >
              {subtitle}
            </AppText>
          )}
          {isPhone && <SampleDataPill />}
        </View>
        {!isPhone && <SampleDataPill />}
        {buttons.map(action => (
          <ActionButton
            key={action.label}
            label={action.label}
            icon={action.icon}
            variant={action.isPrimary ? 'headerPrimary' : 'header'}
            isIconOnly={
              isPhone || (!isWide && buttons.length > 2 && !action.isPrimary)
            }
            isDisabled={action.isDisabled}
            onPress={action.onPress}
          />
        ))}
        {menuItems.length > 0 && (
          <ActionButton
            label="More actions"
            icon="dots-vertical"
            variant="header"
            isIconOnly
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      {isMenuOpen && (
        <MenuDialog
          title={title}
          items={menuItems.filter(item => !item.isDisabled)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </HeaderGradient>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, alignItems: 'flex-start', gap: 2 },
  title: { flexShrink: 1 },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    // The padding makes a 44-point target without moving the text.
    paddingVertical: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
