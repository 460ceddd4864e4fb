import type { ProgressReporter } from '@/actions/runWithProgress';
import { getBasePackagePath } from '@/actions/storagePaths';
import type { Services } from '@/services/services';
import type { Sheet } from '@/workbook/workbook';
import { readWorkbook } from '@/xlsx/readWorkbook';

/** The fraction of the progress bar at which each phase of opening ends. */
const PHASE_ENDS = { copy: 0.2, read: 0.35, parse: 0.6, loadSheet: 1 };

/** Copies the file at `uri` into the draft, and returns the hash of the copy. */
export const createBasePackage = async (
  { documents, storage }: Services,
  draftId: string,
  uri: string,
  { beginPhase, signal }: ProgressReporter,
): Promise<string> => {
  const path = getBasePackagePath(draftId);
  const onProgress = beginPhase('Making a working copy', 0, PHASE_ENDS.copy);
  await documents.copyToStorage(uri, path, { onProgress, signal });
  return storage.computeHash(path);
};

export const readBasePackage = async (
  { storage, locale }: Services,
  draftId: string,
  { beginPhase, signal }: ProgressReporter,
): ReturnType<typeof readWorkbook> => {
  const bytes = await storage.readBytes(getBasePackagePath(draftId), {
    onProgress: beginPhase('Reading the file', PHASE_ENDS.copy, PHASE_ENDS.read),
    signal,
  });
  return readWorkbook(bytes, {
    languageTag: locale.getLocale().languageTag,
    onProgress: beginPhase('Reading text and formats', PHASE_ENDS.read, PHASE_ENDS.parse),
    signal,
  });
};

export const loadInitialSheet = (
  { name, source }: Sheet,
  { beginPhase, signal }: ProgressReporter,
): Promise<void> =>
  source.load({
    onProgress: beginPhase(`Reading sheet “${name}”`, PHASE_ENDS.parse, PHASE_ENDS.loadSheet),
    signal,
  });
