import { getPhotoPath } from '@/actions/storagePaths';
import type { TaskOptions } from '@/helpers/task';
import type { Services } from '@/services/services';
import type { Session } from '@/stores/workbook.store';
import { CellFormatLimitError } from '@/workbook/fileErrors';
import { writeWorkbook } from '@/xlsx/writer/writeWorkbook';

import { classifyError } from './saveOutcome';
import { getStagingPath } from './saveRecord';

/** The complete new package, in the app's storage. */
export interface StagedFile {
  saveId: string;
  path: string;
  hash: string;
  sizeBytes: number;
  staleFormulaCount: number;
}

export const stageWorkbook = async (
  { storage }: Services,
  { draftId, workbook, activeSheetId }: Session,
  saveId: string,
  options: TaskOptions,
): Promise<StagedFile> => {
  const path = getStagingPath(saveId);
  let sizeBytes = 0;
  try {
    const { staleFormulaCount } = await writeWorkbook(workbook, {
      ...options,
      activeSheetId,
      readPhoto: (contentHash) => storage.readBytes(getPhotoPath(draftId, contentHash)),
      writeChunk: (chunk) => {
        sizeBytes += chunk.length;
        return storage.appendBytes(path, chunk);
      },
    });
    const storedBytes = await storage.getFileSize(path);
    if (storedBytes !== sizeBytes) {
      throw new Error(`${path} has ${storedBytes} bytes, expected ${sizeBytes}`);
    }
    return { saveId, path, hash: await storage.computeHash(path), sizeBytes, staleFormulaCount };
  } catch (error) {
    const code = error instanceof CellFormatLimitError ? 'tooManyFormats' : 'stagingFailed';
    throw classifyError(error, code);
  }
};
