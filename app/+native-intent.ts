import type { NativeIntent } from 'expo-router';

import { isFileUrl } from '@/helpers/isFileUrl';

/** An incoming file is not a route: `subscribeToIncomingUrls` reports it, and Home opens it. */
export const redirectSystemPath: NonNullable<NativeIntent['redirectSystemPath']> = ({
  path,
  initial,
}) => {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
};
