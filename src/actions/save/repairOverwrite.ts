import { recordRecentFile } from '@/actions/recentFiles/recordRecentFile';
import { runWithProgress } from '@/actions/runWithProgress';
import { TaskCanceledError, type TaskOptions } from '@/helpers/task';
import { isStorageFullError } from '@/services/fileErrors';
import type { Services } from '@/services/services';
import { showAlert, showDialog } from '@/stores/dialog.store';
import { type PendingOverwrite, useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import { runExclusively } from '@/stores/storageLock.store';
import { showToast } from '@/stores/toast.store';

import { askForOriginal } from './askForOriginal';
import { restoreBackup } from './backup';
import { deleteSaveFiles, getStagingPath } from './saveRecord';
import {
  createDurableReference,
  hasKnownContent,
  isPartialFile,
  writeAndVerify,
} from './targetFiles';

const finishOverwrite = async (
  services: Services,
  { saveId, target, stagedHash }: PendingOverwrite,
  options: TaskOptions,
): Promise<void> => {
  const path = getStagingPath(saveId);
  const document = await createDurableReference(services, target, path);
  await writeAndVerify(services, target.uri, { path, hash: stagedHash }, options);
  void recordRecentFile(services, document);
};

const REPAIRS = {
  finish: { write: finishOverwrite, progressVerb: 'Saving', resultVerb: 'Saved' },
  restore: { write: restoreBackup, progressVerb: 'Restoring', resultVerb: 'Restored' },
};

type RepairKind = keyof typeof REPAIRS;

/** Asks for the target's directory when the grant has ended, as it does on iOS at every exit. */
const locateTarget = async (
  services: Services,
  overwrite: PendingOverwrite,
): Promise<PendingOverwrite> => {
  const { target } = overwrite;
  if ((await services.documents.getStatus(target.uri)).status === 'available') return overwrite;
  const uri = await askForOriginal(services, { fileName: target.displayName, canCreateFile: true });
  return { ...overwrite, target: { ...target, uri } };
};

/** Asks first when the target is a whole file that this save did not write. */
const confirmReplacement = async (
  services: Services,
  overwrite: PendingOverwrite,
): Promise<boolean> => {
  const { saveId, target } = overwrite;
  if (await hasKnownContent(services, overwrite)) return true;
  if (await isPartialFile(services, target.uri, saveId)) return true;
  const choice = await showDialog({
    title: `${target.displayName} has changed`,
    message:
      'It seems to have been saved in another app since. If you replace it, those changes will be lost.',
    icon: 'file-alert-outline',
    severity: 'warning',
    choices: [
      { id: 'keep', label: 'Keep it as it is', variant: 'primary' },
      { id: 'replace', label: 'Replace it', variant: 'destructive' },
      { id: 'cancel', label: 'Cancel' },
    ],
  });
  if (choice === null || choice === 'cancel') throw new TaskCanceledError();
  return choice === 'replace';
};

const applyRepair = async (
  services: Services,
  overwrite: PendingOverwrite,
  kind: RepairKind,
): Promise<void> => {
  const { write, progressVerb, resultVerb } = REPAIRS[kind];
  const { displayName } = overwrite.target;
  await runWithProgress(`${progressVerb} ${displayName}`, ({ beginPhase, disableCancel }) => {
    disableCancel();
    return write(services, overwrite, { onProgress: beginPhase('Writing the file', 0, 1) });
  });
  services.haptics.playFeedback('success');
  showToast(`${resultVerb} ${displayName}`);
};

const showRepairError = (error: unknown, fileName: string): void => {
  const advice = isStorageFullError(error)
    ? 'Free up some space on your phone'
    : "Check that its folder is available and isn't read-only";
  void showAlert({
    title: `${fileName} couldn't be written`,
    message: `Cellshot still has the original and the new version. ${advice}, then try again.`,
    icon: 'file-alert-outline',
    severity: 'error',
  });
};

/** Gives the target of an interrupted overwrite its new or its original content. Never rejects. */
export const repairOverwrite = (
  services: Services,
  saveId: string,
  kind: RepairKind,
): Promise<void> =>
  runExclusively(async () => {
    const { interruptedOverwrites } = useSaveRecoveryStore.getState();
    const interrupted = interruptedOverwrites.find((overwrite) => overwrite.saveId === saveId);
    if (!interrupted) return;
    try {
      const overwrite = await locateTarget(services, interrupted);
      if (await confirmReplacement(services, overwrite))
        await applyRepair(services, overwrite, kind);
      await deleteSaveFiles(services, saveId);
    } catch (error) {
      if (error instanceof TaskCanceledError) return;
      showRepairError(error, interrupted.target.displayName);
    }
  });
