import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useObstructionStore } from '@/stores/obstruction.store';
import { dismissToast, useToastStore } from '@/stores/toast.store';
import { useWorkbookStore } from '@/stores/workbook.store';
import { radii } from '@/theme/tokens';

import { useKeyboardHeight } from './useKeyboardHeight';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears the tallest bottom controls: the workbook's tabs, formatting bar and selection bar. */
const WORKBOOK_CONTROLS_HEIGHT = 176;
const HOME_CONTROLS_HEIGHT = 80;

export const ToastHost = (): ReactNode => {
  const toast = useToastStore((state) => state.toast);
  const { bottomSheetHeight, cellDetailsHeight } = useObstructionStore();
  const controlsHeight = useWorkbookStore(({ session }) =>
    session ? WORKBOOK_CONTROLS_HEIGHT : HOME_CONTROLS_HEIGHT,
  );
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const paddingBottom = Math.max(
    insets.bottom + controlsHeight + cellDetailsHeight,
    bottomSheetHeight,
    keyboardHeight,
  );
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={toast.action ? ACTION_DURATION_MS : DURATION_MS}
      action={toast.action}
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
  toast: { borderRadius: radii.control },
});
