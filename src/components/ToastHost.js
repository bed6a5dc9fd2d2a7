import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { palette, radii, shadows, spacing } from '../constants/tokens';
import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 96;

const TONE_ICONS = {
  notice: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

const Toast = ({ toast, onDismiss }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => onDismiss(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <View role="status" style={styles.toast}>
      <Icon name={TONE_ICONS[toast.tone]} color={palette.textInverse} />
      <AppText
        variant="bodyStrong"
        color={palette.textInverse}
        style={styles.message}
      >
        {toast.message}
      </AppText>
    </View>
  );
};

/** Shows the toast store's brief notices above the tab bar. */
export const ToastHost = () => {
  const { toasts, dismissToast } = useStore(useServices().stores.toasts);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      {toasts.map(toast => (
        <Toast key={toast.id} toast={toast} onDismiss={dismissToast} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 560,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.text,
    boxShadow: shadows.dialog,
  },
  message: { flexShrink: 1 },
});
