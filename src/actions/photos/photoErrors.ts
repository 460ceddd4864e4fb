import { showAlertOnce } from '@/stores/dialog.store';
import type { ProcessingFailure } from '@/stores/photoQueue.store';

const FAILURE_TEXTS: Record<ProcessingFailure, { title: string; advice: string }> = {
  storageFull: {
    title: 'Your phone is out of space',
    advice: 'Free up some space, then try again.',
  },
  writeFailed: {
    title: "The photo couldn't be stored",
    advice: 'Try again, and restart the phone if it keeps happening.',
  },
  unreadable: {
    title: "This picture can't be read",
    advice: "It is damaged, or in a format that this phone can't open.",
  },
};

/** Explains `failure`, unless that is already on screen. `outcome` says what became of the work. */
export const showPhotoFailure = (failure: ProcessingFailure, outcome: string): void => {
  const { title, advice } = FAILURE_TEXTS[failure];
  showAlertOnce({
    title,
    message: `${outcome} ${advice}`,
    icon: 'alert-circle-outline',
    severity: 'error',
  });
};
