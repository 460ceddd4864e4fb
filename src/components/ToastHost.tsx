import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObstructionStore } from '@/stores/obstruction.store';
import { dismissToast, useToastStore } from '@/stores/toast.store';
import { MIN_TOUCH_TARGET_SIZE, radii } from '@/theme/tokens';

import { useKeyboardHeight } from './useKeyboardHeight';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears the main button at the bottom of a screen. */
const MIN_BOTTOM_OFFSET = 80;

export const ToastHost = (): ReactNode => {
  const toast = useToastStore((state) => state.toast);
  const { bottomSheetHeight, bottomBarsHeight, selectionOverlayHeight } = useObstructionStore();
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const paddingBottom = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    bottomBarsHeight + selectionOverlayHeight,
    bottomSheetHeight,
    keyboardHeight,
  );
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={toast.action ? ACTION_DURATION_MS : DURATION_MS}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, { paddingBottom }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 560 },
  action: { minHeight: MIN_TOUCH_TARGET_SIZE },
  toast: { borderRadius: radii.control },
});
