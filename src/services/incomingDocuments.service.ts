import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { isFileUrl } from '@/helpers/isFileUrl';

import { createKeptCopy, moveToCopies } from './documentCopies.service';
import type { DocumentReference } from './documents';
import { isInAppDocuments, toDocumentUri } from './documentUri.service';

/** The same sources as expo-router's, without its timeout on Android. */
const getLaunchUrl = async (): Promise<string | null> =>
  Platform.OS === 'ios' ? getLinkingURL() : getInitialURL();

export const subscribeToIncomingUrls = (listener: (url: string) => void): (() => void) => {
  let isSubscribed = true;
  const reportUrl = (url: string | null): void => {
    if (isSubscribed && url && isFileUrl(url)) listener(url);
  };
  void getLaunchUrl().then(reportUrl);
  const subscription = addEventListener('url', ({ url }) => reportUrl(url));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
};

export const importIncomingDocument = async (url: string): Promise<DocumentReference> => {
  const file = new File(url);
  const uri = toDocumentUri(file.uri);
  if (Platform.OS === 'android' || !isInAppDocuments(uri))
    return createKeptCopy(file, 'attachment');

  // iOS puts its own copy of an attachment in this directory, and never deletes it.
  const inboxUri = toDocumentUri(new Directory(Paths.document, 'Inbox').uri);
  if (uri.startsWith(inboxUri)) return moveToCopies(file, 'attachment');
  // Files opens a workbook from the app's own directory in place.
  return { uri, displayName: file.name, sizeBytes: file.size, access: 'writable' };
};
