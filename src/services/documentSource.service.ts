import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { type DocumentReference, type DocumentSourceService, XLSX_MIME_TYPE } from './documents';
import { SAMPLE_ASSET_MODULE_ID, SAMPLE_FILE_NAME } from './sampleAsset';
import { createEmptyStorageFile, readChunks } from './storage.service';

const LOCAL_PROVIDER_PREFIX = 'content://com.android.externalstorage.documents/';

/** Unlike expo-document-picker, this picker returns the original and persists the grant. */
const pickAndroidDocument = async (): Promise<DocumentReference | null> => {
  const { result: file } = await File.pickFileAsync({
    mimeTypes: [XLSX_MIME_TYPE, 'application/octet-stream'],
  });
  if (!file) return null;
  const access = file.uri.startsWith(LOCAL_PROVIDER_PREFIX) ? 'writable' : 'readOnly';
  return { uri: file.uri, displayName: file.name, sizeBytes: file.size, access };
};

const pickIosDocument = async (): Promise<DocumentReference | null> => {
  const [asset] = (await getDocumentAsync({ type: XLSX_MIME_TYPE })).assets ?? [];
  if (!asset) return null;
  return {
    uri: asset.uri,
    displayName: asset.name,
    sizeBytes: new File(asset.uri).size,
    access: 'needsDirectory',
  };
};

export const documentSourceService: DocumentSourceService = {
  pickDocument: () => (Platform.OS === 'android' ? pickAndroidDocument() : pickIosDocument()),
  getSampleDocument: async () => {
    const { localUri } = await Asset.fromModule(SAMPLE_ASSET_MODULE_ID).downloadAsync();
    if (!localUri) throw new Error('localUri of the sample asset is null');
    return {
      uri: localUri,
      displayName: SAMPLE_FILE_NAME,
      sizeBytes: new File(localUri).size,
      access: 'sample',
    };
  },
  getStatus: async (uri) => {
    const file = new File(uri);
    return file.exists ? { status: 'available', sizeBytes: file.size } : { status: 'missing' };
  },
  copyToStorage: async (uri, path, options) => {
    const destination = createEmptyStorageFile(path);
    await readChunks(new File(uri), (chunk) => destination.write(chunk, { append: true }), options);
  },
};
