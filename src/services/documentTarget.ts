import type { TaskOptions } from '@/helpers/task';

import type { DirectoryReference, DocumentReference } from './documents';

/** Writing to the files and directories that the user saves to. */
export interface DocumentTargetService {
  /** Reads the file back. The result is comparable with `StorageService.computeHash`. */
  computeHash: (uri: string) => Promise<string>;
  /** Replaces the whole content of the file at `uri` with that of the storage file at `path`. */
  writeFromStorage: (uri: string, path: string, options?: TaskOptions) => Promise<void>;
  /** Where Save as new writes without asking, or null when the user must pick a directory. */
  getDefaultDirectory: () => DirectoryReference | null;
  /** Opens the system picker. Returns null on cancel. */
  pickDirectory: () => Promise<DirectoryReference | null>;
  /** False once the directory is deleted or its grant has ended. */
  isDirectoryAccessible: (directoryUri: string) => boolean;
  /** Returns the files, but not the subdirectories. */
  listFiles: (directoryUri: string) => Promise<Pick<DocumentReference, 'uri' | 'displayName'>[]>;
  /**
   * Creates an empty file, and never replaces one. The system may change `fileName`. `uri` is the
   * new file even when `access` is `needsDirectory`, which means that it is valid until the app exits.
   */
  createFile: (directoryUri: string, fileName: string) => Promise<DocumentReference>;
  deleteFile: (uri: string) => Promise<void>;
}
