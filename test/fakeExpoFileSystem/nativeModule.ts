import { posix } from 'node:path';

import type { DocumentPickerResult } from 'expo-document-picker';
import uniqueId from 'lodash/uniqueId';

import { disk, getCachePath, getDocumentPath, IS_ANDROID } from './disk';
import { NativeDirectory, NativeFile } from './nativeClasses';
import { getContentUri, getFileUri, getPickedDirectoryUri, type Provider } from './uris';

/** What the user will choose in the next pickers. A picker with nothing queued is canceled. */
export const pickerQueues = {
  files: [] as { path: string; provider: Provider }[],
  directoryPaths: [] as string[],
};

const createCanceledError = (): Error =>
  Object.assign(new Error('The file picker was cancelled by the user'), {
    code: IS_ANDROID ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
  });

export const copyFileInto = (path: string, directoryPath: string): string => {
  const copyPath = posix.join(directoryPath, posix.basename(path));
  disk.files.set(copyPath, disk.files.get(path) ?? new Uint8Array());
  return getFileUri(copyPath);
};

const copyToCache = (path: string): string =>
  copyFileInto(path, `${getCachePath()}/DocumentPicker/${uniqueId()}`);

/** The `FileSystem` native module, under the library's own `File`, `Directory` and `Paths`. */
export const nativeModule = {
  FileSystemFile: NativeFile,
  FileSystemDirectory: NativeDirectory,
  get documentDirectory(): string {
    return getFileUri(getDocumentPath());
  },
  get cacheDirectory(): string {
    return getFileUri(getCachePath());
  },
  pickFileAsync: async (): Promise<NativeFile> => {
    const choice = pickerQueues.files.shift();
    if (!choice) throw createCanceledError();
    if (!IS_ANDROID) return new NativeFile(copyToCache(choice.path));
    disk.grantedPaths.add(choice.path);
    return new NativeFile(getContentUri(choice.path, choice.provider));
  },
  pickDirectoryAsync: async (): Promise<NativeDirectory> => {
    const path = pickerQueues.directoryPaths.shift();
    if (!path) throw createCanceledError();
    disk.createdDirectories.add(path);
    disk.grantedPaths.add(path);
    return new NativeDirectory(getPickedDirectoryUri(path));
  },
};

/** expo-document-picker, which returns a copy on both platforms. */
export const getDocumentAsync = async (): Promise<DocumentPickerResult> => {
  const path = pickerQueues.files.shift()?.path;
  if (!path) return { canceled: true, assets: null };
  const size = disk.files.get(path)?.length;
  const asset = { uri: copyToCache(path), name: posix.basename(path), size, lastModified: 0 };
  return { canceled: false, assets: [asset] };
};

/** The one function of expo-file-system/legacy that the app calls. */
export const getInfoAsync = async (uri: string): Promise<Pick<NativeFile, 'exists' | 'md5'>> => {
  const { exists, md5 } = new NativeFile(uri);
  return { exists, md5 };
};
