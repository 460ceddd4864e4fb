import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '@/theme/tokens';

import { useIsShortWindow } from './useIsShortWindow';
import { useKeyboardHeight } from './useKeyboardHeight';

const MAX_WIDTH = 420;
/** Wider lines save height. */
const SHORT_WINDOW_MAX_WIDTH = 580;
const MARGIN = 20;

interface DialogCardProps extends PropsWithChildren {
  /** Called for a tap on the scrim and for Android's back button. Absent when neither closes it. */
  onDismiss?: () => void;
  /** The dialog's buttons, which stay visible while `children` scroll. */
  footer?: ReactNode;
}

/** A centered dialog, shown while it is mounted. It stays above the keyboard and scrolls. */
export const DialogCard = ({ onDismiss, footer, children }: DialogCardProps): ReactNode => {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = Math.max(useKeyboardHeight() - insets.bottom, 0);
  const maxWidth = useIsShortWindow() ? SHORT_WINDOW_MAX_WIDTH : MAX_WIDTH;
  const bounds = {
    width: Math.min(window.width - 2 * MARGIN, maxWidth),
    maxHeight: window.height - insets.top - insets.bottom - keyboardOverlap - MARGIN,
    marginBottom: keyboardOverlap,
  };
  return (
    <Portal>
      <Dialog
        visible
        dismissable={onDismiss !== undefined}
        dismissableBackButton={onDismiss !== undefined}
        onDismiss={onDismiss}
        style={[styles.dialog, bounds]}
      >
        <View role="dialog" aria-modal style={styles.content}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3.5 px-6 pt-6"
          >
            {children}
          </ScrollView>
          {footer && <View className="px-6 pt-4">{footer}</View>}
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginTop: 0,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // Paper gives a dialog's first child a top margin.
  content: { marginTop: 0, flexShrink: 1, paddingBottom: 24 },
});
