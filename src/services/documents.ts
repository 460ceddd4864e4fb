import type { TaskOptions } from '@/helpers/task';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * - `writable`: `uri` is the user's file, and it can be overwritten safely.
 * - `needsDirectory`: `uri` is the app's copy; overwriting needs the original's directory (iOS).
 * - `readOnly`: `uri` is the user's file, in a location that cannot be written safely.
 * - `attachment`, `sample`: `uri` is a copy that has no original to write to.
 */
export type DocumentAccess = 'writable' | 'needsDirectory' | 'readOnly' | 'attachment' | 'sample';

/** A workbook file. `uri` is opaque outside the service, and stays valid after a restart. */
export interface DocumentReference {
  uri: string;
  displayName: string;
  sizeBytes: number;
  access: DocumentAccess;
}

export interface DirectoryReference {
  uri: string;
  displayName: string;
}

/** `inaccessible` is a lost grant or an unreachable provider: the file itself may still exist. */
export type DocumentStatus =
  { status: 'available'; sizeBytes: number } | { status: 'missing' | 'inaccessible' };

/** Getting at the files that the user opens. */
export interface DocumentSourceService {
  /** Opens the system picker. Returns null on cancel. */
  pickDocument: () => Promise<DocumentReference | null>;
  getSampleDocument: () => Promise<DocumentReference>;
  getStatus: (uri: string) => Promise<DocumentStatus>;
  copyToStorage: (uri: string, path: string, options?: TaskOptions) => Promise<void>;
}

/** Writing to the files and directories that the user saves to. */
export interface DocumentTargetService {
  computeHash: (uri: string) => Promise<string>;
  /** Replaces the whole content of the file at `uri` with that of the storage file at `path`. */
  writeFromStorage: (uri: string, path: string, options?: TaskOptions) => Promise<void>;
  /** Where Save as new writes without asking, or null when the user must pick a directory. */
  getDefaultDirectory: () => DirectoryReference | null;
  /** Opens the system picker. Returns null on cancel. */
  pickDirectory: () => Promise<DirectoryReference | null>;
  /** Returns the URI of the directory's file named `fileName`, or null. */
  findFile: (directoryUri: string, fileName: string) => Promise<string | null>;
  /** Creates an empty file and returns its URI. */
  createFile: (directoryUri: string, fileName: string) => Promise<string>;
}

/** The user's own files. */
export type DocumentService = DocumentSourceService & DocumentTargetService;
