import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { type DocumentTargetService, XLSX_MIME_TYPE } from './documents';
import { computeFileHash, getStorageFile, readChunks } from './storage.service';

export const documentTargetService: DocumentTargetService = {
  computeHash: async (uri) => computeFileHash(new File(uri)),
  writeFromStorage: async (uri, path, options) => {
    const target = new File(uri);
    // On Android, File.write does not truncate, so a shorter file would keep the old tail.
    target.open(FileMode.Truncate).close();
    await readChunks(
      getStorageFile(path),
      (chunk) => target.write(chunk, { append: true }),
      options,
    );
  },
  getDefaultDirectory: () =>
    Platform.OS === 'ios' ? { uri: Paths.document.uri, displayName: 'Cellshot' } : null,
  pickDirectory: async () => {
    const { uri, name } = await Directory.pickDirectoryAsync();
    return { uri, displayName: name };
  },
  findFile: async (directoryUri, fileName) =>
    new Directory(directoryUri).list().find(({ name }) => name === fileName)?.uri ?? null,
  createFile: async (directoryUri, fileName) =>
    new Directory(directoryUri).createFile(fileName, XLSX_MIME_TYPE).uri,
};
