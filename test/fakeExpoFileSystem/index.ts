/**
 * Replaces the native side of expo-file-system and expo-document-picker with an in-memory phone that
 * has the faults of a real one. Import it before the service under test.
 */
import { posix } from 'node:path';

import uniqueId from 'lodash/uniqueId';

import {
  deleteTree,
  disk,
  getCachePath,
  getDocumentPath,
  getUsedBytes,
  IS_ANDROID,
  isWithin,
  readFile,
  resetDisk,
  USER_ROOT,
} from './disk';
import * as mockModules from './nativeModule';
import { getContentUri, getFileUri, type Provider, resolvePath } from './uris';

// This file holds the library's `requireNativeModule` call, and its `exports` map does not list it.
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: mockModules.nativeModule,
}));
jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: mockModules.getInfoAsync }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: mockModules.getDocumentAsync }));

const { copyFileInto, pickerQueues } = mockModules;

beforeEach(() => {
  resetDisk();
  Object.assign(pickerQueues, { files: [], directoryPaths: [] });
});

const toAbsolutePath = (userPath: string): string => posix.join(USER_ROOT, userPath);

const listFilesWithin = (rootPath: string): string[] =>
  [...disk.files.keys()]
    .filter((path) => isWithin(path, rootPath))
    .map((path) => posix.relative(rootPath, path))
    .sort();

/** A `userPath` names one of the user's own files or directories, such as `Reports/site.xlsx`. */
export const fakeFileSystem = {
  writeUserFile: (userPath: string, bytes: Uint8Array): void =>
    void disk.files.set(toAbsolutePath(userPath), bytes),
  readUserFile: (userPath: string): Uint8Array | undefined =>
    disk.files.get(toAbsolutePath(userPath)),
  deleteUserPath: (userPath: string): void => deleteTree(toAbsolutePath(userPath)),
  listUserFiles: (): string[] => listFilesWithin(USER_ROOT),
  /** Returns the paths of the app's own files, relative to its container. */
  listAppFiles: (): string[] => listFilesWithin(disk.containerPath),
  readUri: (uri: string): Uint8Array => readFile(resolvePath(uri)),
  /** Returns the URI of a new file in the cache, like one from the camera. */
  addTemporaryFile: (bytes: Uint8Array): string => {
    const path = `${getCachePath()}/${uniqueId('temporary-')}`;
    disk.files.set(path, bytes);
    return getFileUri(path);
  },
  /** Sets the result of the next file picker. `provider` applies to Android only. */
  queuePickedFile: (userPath: string, provider: Provider = 'local'): void =>
    void pickerQueues.files.push({ path: toAbsolutePath(userPath), provider }),
  queuePickedDirectory: (userPath: string): void =>
    void pickerQueues.directoryPaths.push(toAbsolutePath(userPath)),
  /** Returns the URI that "Open with" in a mail app delivers. */
  createAttachmentUri: (userPath: string): string => {
    const path = toAbsolutePath(userPath);
    if (!IS_ANDROID) return copyFileInto(path, `${getDocumentPath()}/Inbox`);
    disk.grantedPaths.add(path);
    return getContentUri(path, 'attachment');
  },
  setReadOnly: (userPath: string): void => void disk.readOnlyPaths.add(toAbsolutePath(userPath)),
  /** Writes under `userPath` then succeed, but store only half of their bytes. */
  setLossy: (userPath: string): void => void disk.lossyPaths.add(toAbsolutePath(userPath)),
  clearLossy: (): void => disk.lossyPaths.clear(),
  setFreeBytes: (freeBytes: number): void => {
    disk.capacityBytes = getUsedBytes() + freeBytes;
  },
  /** iOS does this whenever the app exits. */
  revokeGrants: (): void => disk.grantedPaths.clear(),
  clearCache: (): void => deleteTree(getCachePath()),
  /** iOS does this when it installs an update. */
  moveContainer: (): void => {
    const { containerPath } = disk;
    const movePath = (path: string): string => path.replace(containerPath, `${containerPath}-2`);
    disk.files = new Map([...disk.files].map(([path, bytes]) => [movePath(path), bytes]));
    disk.createdDirectories = new Set([...disk.createdDirectories].map(movePath));
    disk.containerPath = movePath(containerPath);
  },
};
