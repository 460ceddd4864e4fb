import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  copyIntoStorage,
  createKeptCopy,
  deleteUnusedCopies,
  moveToCopies,
  readNamedCopy,
} from './documentCopies.service';
import {
  type DocumentReference,
  type DocumentSourceService,
  type DocumentStatus,
  XLSX_MIME_TYPE,
} from './documents';
import { isRemoteUri, toNativeUri } from './documentUri.service';
import { importIncomingDocument, subscribeToIncomingUrls } from './incomingDocuments.service';
import { SAMPLE_ASSET_MODULE_ID, SAMPLE_FILE_NAME } from './sampleAsset';
import { getStorageFile } from './storageFiles.service';

/** Unlike expo-document-picker, this picker returns the original and persists the grant. */
const pickAndroidDocument = async (): Promise<DocumentReference | null> => {
  // Messengers label a workbook as application/octet-stream.
  const { result: file } = await File.pickFileAsync({
    mimeTypes: [XLSX_MIME_TYPE, 'application/octet-stream'],
  });
  if (!file) return null;
  return readNamedCopy(file, async (copy) => ({
    uri: file.uri,
    displayName: copy.name,
    // A cloud provider can report no size, or yield an empty copy.
    sizeBytes: Math.max(file.size, copy.size),
    access: isRemoteUri(file.uri) ? 'readOnly' : 'writable',
  }));
};

/** The picker returns a copy in the temporary directory, and does not reveal the original. */
const pickIosDocument = async (): Promise<DocumentReference | null> => {
  const { assets } = await getDocumentAsync({ type: XLSX_MIME_TYPE, copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? moveToCopies(new File(asset.uri), 'needsDirectory', asset.name) : null;
};

/** In a release build, `downloadAsync` reads the app's own resources, not the network. */
const getSampleDocument = async (): Promise<DocumentReference> => {
  const { localUri } = await Asset.fromModule(SAMPLE_ASSET_MODULE_ID).downloadAsync();
  if (!localUri) throw new Error('localUri of the sample asset is null');
  return createKeptCopy(new File(localUri), 'sample', SAMPLE_FILE_NAME);
};

/**
 * `File.exists` is false for every failure of a provider, so only the exception from opening tells
 * a deleted file from a lost grant (SecurityException) or an unmounted volume ("No root").
 */
const isDeletedFromProvider = (file: File): boolean => {
  if (isRemoteUri(file.uri)) return false;
  try {
    file.open(FileMode.ReadOnly).close();
    return false;
  } catch (error) {
    return !/SecurityException|Permission Denial|No root/.test(String(error));
  }
};

const getStatus = async (uri: string): Promise<DocumentStatus> => {
  const file = new File(toNativeUri(uri));
  if (file.exists) return { status: 'available', sizeBytes: file.size };
  const isMissing = file.uri.startsWith('file:') || isDeletedFromProvider(file);
  return { status: isMissing ? 'missing' : 'inaccessible' };
};

export const documentSourceService: DocumentSourceService = {
  pickDocument: () => (Platform.OS === 'android' ? pickAndroidDocument() : pickIosDocument()),
  getSampleDocument,
  subscribeToIncomingUrls,
  importIncomingDocument,
  keepCopy: async (path, displayName) =>
    createKeptCopy(getStorageFile(path), 'needsDirectory', displayName),
  deleteUnusedCopies,
  getStatus,
  copyToStorage: async (uri, path) => copyIntoStorage(new File(toNativeUri(uri)), path),
};
