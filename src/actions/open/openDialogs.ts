import { describeDraft } from '@/actions/drafts/describeDraft';
import { formatFileSize } from '@/helpers/formatFileSize';
import type { DocumentReference } from '@/services/documents';
import { requestConfirmation, showAlert, showDialog } from '@/stores/dialog.store';
import type { DraftSummary } from '@/stores/drafts.store';

export const confirmLargeFile = ({ displayName, sizeBytes }: DocumentReference): Promise<boolean> =>
  requestConfirmation({
    title: 'This is a large file',
    message: `${displayName} is ${formatFileSize(sizeBytes)}. Files over 30 MB take longer to open and save, and may be too big to email.`,
    icon: 'timer-sand',
    severity: 'warning',
    confirmLabel: 'Open anyway',
  });

export const offerDraft = (
  draft: DraftSummary,
): Promise<'continue' | 'openFile' | 'cancel' | null> =>
  showDialog({
    title: `${draft.saveTarget.displayName} has unsaved work`,
    message: `${describeDraft(draft)}\nIf you open the file without it, that work stays on Home.`,
    icon: 'history',
    severity: 'warning',
    choices: [
      { id: 'continue', label: 'Continue my work', variant: 'primary' },
      { id: 'openFile', label: 'Open without it' },
      { id: 'cancel', label: 'Cancel' },
    ],
  });

export const offerPickerForInaccessibleFile = (fileName: string): Promise<boolean> =>
  requestConfirmation({
    title: fileName,
    message:
      "Cellshot can't reach this file at the moment. It may have moved, its drive may be offline, or its permission may have ended. Choose the file again to open it.",
    icon: 'file-lock-outline',
    severity: 'warning',
    confirmLabel: 'Choose file',
  });

export const showRestoreError = (fileName: string): Promise<void> =>
  showAlert({
    title: "Your unsaved work couldn't be opened",
    message: `Your work in ${fileName} is still on this phone. Close other apps, restart Cellshot and try again.`,
    icon: 'file-alert-outline',
    severity: 'error',
  });

export const showLostEntriesWarning = (): Promise<void> =>
  showAlert({
    title: "Some changes couldn't be recovered",
    message: 'Part of your unsaved work was damaged. The rest is here: check it before you save.',
    icon: 'alert-outline',
    severity: 'warning',
  });
