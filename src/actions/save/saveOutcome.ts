import { TaskCanceledError } from '@/helpers/task';
import type { DocumentReference } from '@/services/documents';
import { isStorageFullError } from '@/services/fileErrors';

/** The user's original is intact after each of these, except `restoreFailed`. */
export type SaveErrorCode =
  | 'nameTaken'
  | 'originalChanged'
  | 'originalMissing'
  | 'originalInaccessible'
  | 'overwriteFailed'
  | 'restoreFailed'
  | 'directoryUnwritable'
  | 'stagingFailed'
  | 'tooManyFormats'
  | 'storageFull';

export class SaveError extends Error {
  /** With `nameTaken`, a similar name that is free. */
  readonly availableName: string | undefined;

  constructor(
    readonly code: SaveErrorCode,
    { cause, availableName }: { cause?: unknown; availableName?: string } = {},
  ) {
    super(`save failed with code ${code}`, { cause });
    this.name = 'SaveError';
    this.availableName = availableName;
  }
}

export interface SavedFile {
  document: DocumentReference;
  /** The display name of a new file's directory, or null after an overwrite. */
  directoryName: string | null;
  staleFormulaCount: number;
}

export type SaveOutcome =
  | { status: 'saved'; savedFile: SavedFile }
  | { status: 'failed'; error: SaveError }
  | { status: 'canceled' };

/** Gives a native error its code: `storageFull`, or else `defaultCode`. */
export const classifyError = (
  error: unknown,
  defaultCode: SaveErrorCode,
): SaveError | TaskCanceledError =>
  error instanceof SaveError || error instanceof TaskCanceledError
    ? error
    : new SaveError(isStorageFullError(error) ? 'storageFull' : defaultCode, { cause: error });
