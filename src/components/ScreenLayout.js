import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, shadows, spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of a screen: its header, a body inside the gutters and safe area, and an optional
 * `footer` bar. A screen outside the tabs gets a back button. Other props go to ScreenHeader.
 */
export const ScreenLayout = ({
  isScrollable = false,
  maxWidth,
  footer,
  children,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const sidePadding = {
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };
  const bodyStyle = [
    styles.body,
    sidePadding,
    { maxWidth, paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader hasBackButton={!isInTabs} {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={bodyStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[bodyStyle, styles.fixedBody]}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            sidePadding,
            { paddingBottom: spacing.md + bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  fixedBody: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: palette.surface,
    boxShadow: shadows.bar,
  },
});
