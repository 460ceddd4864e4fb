import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { useDialogStore } from '@/stores/dialog.store';

import { TouchBlocker } from './TouchBlocker';
import { useIsDelayOver } from './useIsDelayOver';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const TimedTouchBlocker = (): ReactNode =>
  !useIsDelayOver(DOUBLE_TAP_TIMEOUT_MS) && <TouchBlocker />;

/** Keeps the second tap of a double tap from whatever a change of route or dialog puts under it. */
export const DoubleTapGuard = (): ReactNode => {
  const pathname = usePathname();
  const dialogTitle = useDialogStore(({ pendingDialogs }) => pendingDialogs[0]?.title);
  return <TimedTouchBlocker key={`${pathname} ${dialogTitle}`} />;
};
