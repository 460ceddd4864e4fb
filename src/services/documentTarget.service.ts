import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { type DocumentAccess, XLSX_MIME_TYPE } from './documents';
import type { DocumentTargetService } from './documentTarget';
import { isInAppDocuments, isRemoteUri, toDocumentUri, toNativeUri } from './documentUri.service';
import { appendChunks, computeFileHash, getStorageFile, readChunks } from './storageFiles.service';

const EXTERNAL_STORAGE_PREFIX = 'content://com.android.externalstorage.documents/';
const PICKER_CANCELED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** The name under which Files shows `Paths.document`. */
const APP_DIRECTORY_NAME = 'Cellshot';
const IOS_ROOT_NAMES = new Map([
  ['com~apple~CloudDocs', 'iCloud Drive'],
  ['File Provider Storage', 'On My iPhone'],
]);

const getFile = (uri: string): File => new File(toNativeUri(uri));

const getDirectory = (uri: string): Directory => new Directory(toNativeUri(uri));

/** Returns null for an Android provider whose document ids do not contain the name. */
const findName = ({ uri, name }: File | Directory): string | null => {
  if (uri.startsWith('file:')) return name;
  // The id is `volume:path`, so the last segment of a top-level path starts with the volume.
  return (uri.startsWith(EXTERNAL_STORAGE_PREFIX) && name.replace(/^[^:]*:/, '')) || null;
};

const getDirectoryName = (directory: Directory): string => {
  if (toDocumentUri(directory.uri) === toDocumentUri(Paths.document.uri)) return APP_DIRECTORY_NAME;
  const name = findName(directory) ?? 'Chosen folder';
  return IOS_ROOT_NAMES.get(name) ?? name;
};

const getAccess = (uri: string): DocumentAccess => {
  if (Platform.OS === 'ios') return isInAppDocuments(uri) ? 'writable' : 'needsDirectory';
  return isRemoteUri(uri) ? 'readOnly' : 'writable';
};

const isPickerCanceledError = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && PICKER_CANCELED_CODES.includes(String(error.code));

const writeChunk = (target: File, chunk: Uint8Array, offset: number): void => {
  // `File.write` closes its descriptor, which a provider waits for; a handle never does.
  if (target.uri.startsWith('content:')) target.write(chunk, { append: offset > 0 });
  else appendChunks(target, chunk);
};

export const documentTargetService: DocumentTargetService = {
  computeHash: async (uri) => computeFileHash(getFile(uri)),
  // `File.copy` is not used, because it deletes the destination first.
  writeFromStorage: async (uri, path, options) => {
    const source = getStorageFile(path);
    const target = getFile(uri);
    if (!source.exists) throw new Error(`path ${path} does not exist`);
    // On Android, `File.write` does not truncate, so a shorter file would keep the old tail.
    // A remote target is always a new, empty file.
    if (!isRemoteUri(uri)) target.open(FileMode.Truncate).close();
    await readChunks(source, (chunk, offset) => writeChunk(target, chunk, offset), options);
  },
  getDefaultDirectory: () =>
    Platform.OS === 'ios'
      ? { uri: toDocumentUri(Paths.document.uri), displayName: APP_DIRECTORY_NAME }
      : null,
  pickDirectory: async () => {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { uri: toDocumentUri(directory.uri), displayName: getDirectoryName(directory) };
    } catch (error) {
      if (isPickerCanceledError(error)) return null;
      throw error;
    }
  },
  isDirectoryAccessible: (directoryUri) => getDirectory(directoryUri).exists,
  listFiles: async (directoryUri) =>
    getDirectory(directoryUri)
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ uri: toDocumentUri(file.uri), displayName: findName(file) ?? file.name })),
  createFile: async (directoryUri, fileName) => {
    const file = getDirectory(directoryUri).createFile(fileName, XLSX_MIME_TYPE);
    const uri = toDocumentUri(file.uri);
    return { uri, displayName: findName(file) ?? fileName, sizeBytes: 0, access: getAccess(uri) };
  },
  deleteFile: async (uri) => {
    const file = getFile(uri);
    if (file.exists) file.delete();
  },
};
