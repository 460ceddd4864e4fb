import { Paths } from 'expo-file-system';

/** Stands for `Paths.document`, whose absolute URI changes when iOS updates the app. */
const APP_DOCUMENTS_PREFIX = 'app-documents:/';

/** On iOS, `/var` is a link to `/private/var`, and the system reports either spelling. */
const removePrivatePrefix = (uri: string): string =>
  uri.replace(/^file:\/\/\/private\//, 'file:///');

/** Returns a URI for a file or a directory that stays valid after an update of the app. */
export const toDocumentUri = (nativeUri: string): string => {
  const rootUri = removePrivatePrefix(Paths.document.uri);
  const uri = removePrivatePrefix(nativeUri);
  return uri.startsWith(rootUri) ? APP_DOCUMENTS_PREFIX + uri.slice(rootUri.length) : nativeUri;
};

export const isInAppDocuments = (documentUri: string): boolean =>
  documentUri.startsWith(APP_DOCUMENTS_PREFIX);

/** Returns the URI that expo-file-system takes for a `toDocumentUri` result. */
export const toNativeUri = (documentUri: string): string =>
  isInAppDocuments(documentUri)
    ? Paths.document.uri + documentUri.slice(APP_DOCUMENTS_PREFIX.length)
    : documentUri;

/** Android's providers of the phone's own storage. */
const DEVICE_PROVIDER_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.downloads)\.documents\//;

/** True for a document of any other Android provider, which may commit an overwrite late or empty. */
export const isRemoteUri = (uri: string): boolean =>
  uri.startsWith('content:') && !DEVICE_PROVIDER_PATTERN.test(uri);
