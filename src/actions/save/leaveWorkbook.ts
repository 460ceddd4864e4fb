import { closeWorkbook } from '@/actions/drafts/closeWorkbook';
import { countUnsavedPhotos } from '@/actions/drafts/countUnsavedPhotos';
import { commitCellInput } from '@/actions/editing/cellInput';
import { formatCount } from '@/helpers/formatCount';
import type { Services } from '@/services/services';
import { showDialog, useDialogStore } from '@/stores/dialog.store';
import { useProgressStore } from '@/stores/progress.store';
import { useSaveStore } from '@/stores/save.store';
import { getSession, selectIsDirty } from '@/stores/workbook.store';

const isBusy = (): boolean =>
  useSaveStore.getState().isSaving ||
  useProgressStore.getState().task !== null ||
  useDialogStore.getState().pendingDialogs.length > 0;

const askToSave = (
  fileName: string,
  photoCount: number,
): Promise<'save' | 'discard' | 'cancel' | null> => {
  const photos = formatCount(photoCount, 'photo');
  const unsavedWork = photoCount > 0 ? `${photos} and any other changes` : 'your changes';
  return showDialog({
    title: 'Save before you leave?',
    message: `If you don't save, ${unsavedWork} to ${fileName} will be lost.`,
    icon: 'content-save-alert-outline',
    severity: 'warning',
    choices: [
      { id: 'save', label: 'Save', variant: 'primary' },
      {
        id: 'discard',
        label: photoCount > 0 ? `Discard ${photos}` : 'Discard',
        variant: 'destructive',
      },
      { id: 'cancel', label: 'Cancel' },
    ],
  });
};

/** Closes the open workbook, asking first when it has unsaved work. `save` leaves it open. */
export const leaveWorkbook = async (
  services: Services,
): Promise<'closed' | 'save' | 'canceled'> => {
  if (isBusy() || !commitCellInput(services)) return 'canceled';
  const session = getSession();
  const photoCount = countUnsavedPhotos();
  if (selectIsDirty(session) || photoCount > 0) {
    const choice = await askToSave(session.saveTarget.displayName, photoCount);
    if (choice !== 'discard') return choice === 'save' ? 'save' : 'canceled';
  }
  await closeWorkbook(services);
  return 'closed';
};
