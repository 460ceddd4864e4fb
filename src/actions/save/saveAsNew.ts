import type { ProgressReporter } from '@/actions/runWithProgress';
import { TaskCanceledError, yieldWhenDue } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useSaveStore } from '@/stores/save.store';
import { showToast } from '@/stores/toast.store';

import { findAvailableFileName, normalizeFileName } from './fileName';
import { PHASE_ENDS, runSave } from './runSave';
import { getSaveDirectory, pickSaveDirectory } from './saveDirectory';
import { SaveError, type SaveOutcome } from './saveOutcome';
import { writeSaveRecord } from './saveRecord';
import type { StagedFile } from './stageWorkbook';
import { createDurableReference, writeAndVerify } from './targetFiles';

const assertNameAvailable = async (
  { documents }: Services,
  directoryUri: string,
  fileName: string,
): Promise<void> => {
  const takenNames = (await documents.listFiles(directoryUri)).map((file) => file.displayName);
  const availableName = findAvailableFileName(fileName, takenNames);
  if (availableName !== fileName) throw new SaveError('nameTaken', { availableName });
};

/** Deletes `file` again when it cannot be filled. */
const fillNewFile = async (
  services: Services,
  file: DocumentReference,
  stagedFile: StagedFile,
  { signal, beginPhase, disableCancel }: ProgressReporter,
): Promise<DocumentReference> => {
  const { path, sizeBytes } = stagedFile;
  try {
    const onProgress = beginPhase('Writing the file', PHASE_ENDS.stage, PHASE_ENDS.write);
    await writeAndVerify(services, file.uri, stagedFile, { signal, onProgress });
    disableCancel();
    const document = await createDurableReference(services, { ...file, sizeBytes }, path);
    useSaveStore.getState().setOriginalUri(file.uri);
    return document;
  } catch (error) {
    await services.documents
      .deleteFile(file.uri)
      .catch(() => showToast(`${file.displayName} is incomplete. Delete it in your files app.`));
    throw error;
  }
};

/** Saves to a new file, which becomes the save target. `nameInput` has no `findFileNameError`. */
export const saveAsNew = (services: Services, nameInput: string): Promise<SaveOutcome> =>
  runSave(services, 'directoryUnwritable', async () => {
    const directory = getSaveDirectory(services) ?? (await pickSaveDirectory(services));
    if (!directory) throw new TaskCanceledError();
    const { uri: directoryUri, displayName: directoryName } = directory;
    const fileName = normalizeFileName(nameInput);
    await assertNameAvailable(services, directoryUri, fileName);

    const write = async (stagedFile: StagedFile, reporter: ProgressReporter) => {
      await yieldWhenDue(reporter.signal);
      await writeSaveRecord(services, stagedFile.saveId, {
        kind: 'create',
        directoryUri,
        fileName,
      });
      const file = await services.documents.createFile(directoryUri, fileName);
      return fillNewFile(services, file, stagedFile, reporter);
    };
    return { fileName, directoryName, write };
  });
