import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, shadows, spacing } from '../constants/tokens';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_DIALOG_WIDTH = 560;

/**
 * A centred dialog, or a bottom sheet on a phone. It is open while it is mounted.
 * With `hasUnsavedInput`, a tap outside does not close it; with `isBusy`, nothing does.
 * To wait until iOS has removed it, set `isVisible` to false and unmount it in `onDismiss`.
 */
export const Dialog = ({
  title,
  subtitle,
  onClose,
  actions,
  hasUnsavedInput = false,
  isBusy = false,
  isVisible = true,
  onDismiss,
  children,
}) => {
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    // iOS refuses to present a modal while another is animating out, so there is no animation.
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      visible={isVisible}
      onDismiss={onDismiss}
      onRequestClose={() => !isBusy && onClose()}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={hasUnsavedInput || isBusy ? undefined : onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          isPhone && styles.sheetFrame,
          { paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <View
          style={[
            styles.panel,
            isPhone
              ? [styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]
              : styles.centred,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="caption">{subtitle}</AppText>
              )}
            </View>
            <IconButton
              icon="close"
              label="Close"
              isDisabled={isBusy}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && (
            <View style={[styles.actions, isPhone && styles.sheetActions]}>
              {actions}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: palette.scrim,
  },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  sheetFrame: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    backgroundColor: palette.surface,
    boxShadow: shadows.dialog,
  },
  centred: {
    marginBottom: spacing.xxl,
    paddingBottom: spacing.xl,
    borderRadius: radii.xl,
  },
  sheet: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: 2 },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  sheetActions: { flexDirection: 'column-reverse', flexWrap: 'nowrap' },
});
