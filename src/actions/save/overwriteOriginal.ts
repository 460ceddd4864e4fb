import type { ProgressReporter } from '@/actions/runWithProgress';
import { yieldWhenDue } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useSaveStore } from '@/stores/save.store';
import { type PendingOverwrite, useSaveRecoveryStore } from '@/stores/saveRecovery.store';
import type { SaveTarget, Session } from '@/stores/workbook.store';

import { askForOriginal } from './askForOriginal';
import { createBackup, restoreBackup } from './backup';
import { PHASE_ENDS, runSave } from './runSave';
import { SaveError, type SaveOutcome } from './saveOutcome';
import { deleteSaveFiles, getStagingPath, writeSaveRecord } from './saveRecord';
import type { StagedFile } from './stageWorkbook';
import { createDurableReference, isPartialFile, writeAndVerify } from './targetFiles';
import { isWrittenHash, recordWrittenHash } from './writtenHashes';

export const canOverwrite = ({ access }: DocumentReference): boolean =>
  access === 'writable' || access === 'needsDirectory';

/** Returns the URI of the user's own file. That of a `needsDirectory` target is only a copy's. */
const locateOriginal = async (services: Services, saveTarget: SaveTarget): Promise<string> => {
  if (!canOverwrite(saveTarget)) throw new SaveError('overwriteFailed');
  const { originalUri, setOriginalUri } = useSaveStore.getState();
  const uri = saveTarget.access === 'needsDirectory' ? originalUri : saveTarget.uri;
  if (!uri) {
    return askForOriginal(services, { fileName: saveTarget.displayName, canCreateFile: false });
  }
  const { status } = await services.documents.getStatus(uri);
  if (status === 'available') return uri;
  setOriginalUri(null);
  throw new SaveError(status === 'missing' ? 'originalMissing' : 'originalInaccessible');
};

/** Returns the hash of the file at `uri`, unless something other than this draft has changed it. */
const verifyOriginal = async (
  services: Services,
  { draftId, saveTarget }: Session,
  uri: string,
): Promise<string> => {
  const { interruptedOverwrites } = useSaveRecoveryStore.getState();
  const interrupted = interruptedOverwrites.find(({ target }) => target.uri === uri);
  if (interrupted && (await isPartialFile(services, uri, interrupted.saveId))) {
    await restoreBackup(services, interrupted).catch((cause: unknown) => {
      throw new SaveError('restoreFailed', { cause });
    });
  }
  const hash = await services.documents.computeHash(uri);
  if (hash !== saveTarget.expectedHash && !(await isWrittenHash(services, draftId, hash))) {
    throw new SaveError('originalChanged');
  }
  if (interrupted) await deleteSaveFiles(services, interrupted.saveId);
  return hash;
};

/** When the backup cannot be restored either, it is kept, and Home offers it. */
const rollBackOverwrite = async (
  services: Services,
  overwrite: PendingOverwrite,
): Promise<void> => {
  try {
    await restoreBackup(services, overwrite);
  } catch (cause) {
    useSaveRecoveryStore.getState().addInterruptedOverwrite(overwrite);
    throw new SaveError('restoreFailed', { cause });
  }
};

/** Every step that needs free storage or can be canceled precedes the first write to the target. */
const replaceOriginal = async (
  services: Services,
  overwrite: PendingOverwrite,
  { signal, beginPhase, disableCancel }: ProgressReporter,
): Promise<DocumentReference> => {
  const { saveId, ...record } = overwrite;
  const { target, stagedHash: hash } = record;
  const path = getStagingPath(saveId);
  await createBackup(services, overwrite, {
    signal,
    onProgress: beginPhase('Backing up the original', PHASE_ENDS.stage, PHASE_ENDS.backUp),
  });
  const document = await createDurableReference(services, target, path);
  await yieldWhenDue(signal);
  disableCancel();
  await writeSaveRecord(services, saveId, { kind: 'overwrite', ...record });
  try {
    const onProgress = beginPhase('Writing the file', PHASE_ENDS.backUp, PHASE_ENDS.write);
    await writeAndVerify(services, target.uri, { path, hash }, { onProgress });
  } catch (error) {
    await rollBackOverwrite(services, overwrite);
    throw error;
  }
  useSaveStore.getState().setOriginalUri(target.uri);
  return document;
};

/** Saves over the session's save target. */
export const overwriteOriginal = (services: Services): Promise<SaveOutcome> =>
  runSave(services, 'overwriteFailed', async (session) => {
    const { displayName, access } = session.saveTarget;
    const uri = await locateOriginal(services, session.saveTarget);

    const write = async ({ saveId, hash, sizeBytes }: StagedFile, reporter: ProgressReporter) => {
      const originalHash = await verifyOriginal(services, session, uri);
      await recordWrittenHash(services, session.draftId, hash);
      const target = { uri, displayName, sizeBytes, access };
      return replaceOriginal(
        services,
        { saveId, target, originalHash, stagedHash: hash },
        reporter,
      );
    };
    return { fileName: displayName, directoryName: null, write };
  });
