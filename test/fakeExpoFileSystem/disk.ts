import { posix } from 'node:path';

import { Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

/** The user's own files are under this path. The app needs a grant for each of them. */
export const USER_ROOT = IS_ANDROID ? '/storage/emulated/0' : '/var/mobile/Shared';

const createDisk = () => ({
  containerPath: IS_ANDROID ? '/data/user/0/app.cellshot' : '/var/mobile/Application/A1',
  /** By absolute path. */
  files: new Map<string, Uint8Array>(),
  createdDirectories: new Set<string>(),
  grantedPaths: new Set<string>(),
  readOnlyPaths: new Set<string>(),
  /** A write under one of these succeeds, but stores only half of its bytes. */
  lossyPaths: new Set<string>(),
  /** The paths of Android documents whose URI ends in their index here instead of their name. */
  opaquePaths: [] as string[],
  capacityBytes: Infinity,
});

export const disk = createDisk();

export const resetDisk = (): void => void Object.assign(disk, createDisk());

export const getDocumentPath = (): string =>
  `${disk.containerPath}/${IS_ANDROID ? 'files' : 'Documents'}`;

export const getCachePath = (): string =>
  `${disk.containerPath}/${IS_ANDROID ? 'cache' : 'Library/Caches'}`;

export const isWithin = (path: string, rootPath: string): boolean =>
  `${path}/`.startsWith(`${rootPath}/`);

const isWithinAny = (path: string, rootPaths: Set<string>): boolean =>
  [...rootPaths].some((rootPath) => isWithin(path, rootPath));

export const isAccessible = (path: string): boolean =>
  isWithin(path, disk.containerPath) || isWithinAny(path, disk.grantedPaths);

export const assertWritable = (path: string): void => {
  if (!isAccessible(path) || isWithinAny(path, disk.readOnlyPaths)) {
    throw new Error(`${path}: open failed: EACCES (Permission denied)`);
  }
};

export const listChildPaths = (directoryPath: string): string[] => {
  const names = [...disk.files.keys(), ...disk.createdDirectories]
    .filter((path) => path.startsWith(`${directoryPath}/`))
    .map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
  return [...new Set(names)].map((name) => posix.join(directoryPath, name));
};

export const isDirectory = (path: string): boolean =>
  [getDocumentPath(), getCachePath(), ...disk.createdDirectories].includes(path) ||
  listChildPaths(path).length > 0;

export const readFile = (path: string): Uint8Array => {
  const bytes = isAccessible(path) ? disk.files.get(path) : undefined;
  if (!bytes) throw new Error(`${path}: open failed: ENOENT (No such file or directory)`);
  return bytes;
};

export const getUsedBytes = (): number =>
  [...disk.files.values()].reduce((total, bytes) => total + bytes.length, 0);

/** Like write(2): keeps the bytes after the written range, and returns how many bytes fitted. */
export const writeAvailableBytes = (path: string, bytes: Uint8Array, offset: number): number => {
  assertWritable(path);
  const oldBytes = readFile(path);
  const availableCount = disk.capacityBytes - getUsedBytes() + oldBytes.length - offset;
  const count = Math.min(bytes.length, availableCount);
  const storedCount = isWithinAny(path, disk.lossyPaths) ? Math.floor(count / 2) : count;
  const newBytes = new Uint8Array(Math.max(oldBytes.length, offset + storedCount));
  newBytes.set(oldBytes);
  newBytes.set(bytes.subarray(0, storedCount), offset);
  disk.files.set(path, newBytes);
  return count;
};

export const writeAllBytes = (path: string, bytes: Uint8Array, offset: number): void => {
  if (writeAvailableBytes(path, bytes, offset) === bytes.length) return;
  throw new Error(
    IS_ANDROID
      ? 'write failed: ENOSPC (No space left on device)'
      : 'The file couldn’t be saved because there isn’t enough space.',
  );
};

export const truncateFile = (path: string): void => {
  assertWritable(path);
  disk.files.set(path, new Uint8Array());
};

export const deleteTree = (rootPath: string): void => {
  for (const paths of [disk.files, disk.createdDirectories]) {
    for (const path of [...paths.keys()]) if (isWithin(path, rootPath)) paths.delete(path);
  }
};
