import type { TaskOptions } from '@/helpers/task';

/** A path with this prefix is in the cache directory, which the system may empty at any time. */
export const CACHE_PATH_PREFIX = 'cache/';

/**
 * The app's private files. A path is relative and slash-separated, so it stays valid when an update
 * moves the app's container. Writing creates the parent directories.
 */
export interface StorageService {
  readBytes: (path: string, options?: TaskOptions) => Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Moves a temporary file made by the camera, the gallery or `ImageService` to `path`. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  /** Replaces the file at `destinationPath`, if there is one. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a directory tree. Does nothing when `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
  /** Returns the names of the entries, or none when the directory does not exist. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Returns null when the file does not exist. */
  getFileSize: (path: string) => Promise<number | null>;
  /** Returns a hexadecimal digest, comparable with `DocumentService.computeHash`. */
  computeHash: (path: string) => Promise<string>;
  /** Returns a URI that expo-image, `ImageService` and `ShareService` can read. Never store it. */
  getUri: (path: string) => Promise<string>;
}
