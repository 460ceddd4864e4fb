import { posix } from 'node:path';

import { disk, IS_ANDROID, USER_ROOT } from './disk';

const AUTHORITIES = {
  local: 'com.android.externalstorage.documents',
  downloads: 'com.android.providers.downloads.documents',
  cloud: 'com.example.cloud.documents',
  attachment: 'com.example.mail.attachments',
};

/** The Android content provider that serves a file. */
export type Provider = keyof typeof AUTHORITIES;

export const isFromProvider = (uri: string, provider: Provider): boolean =>
  uri.startsWith(`content://${AUTHORITIES[provider]}/`);

export const isContentUri = (uri: string): boolean => uri.startsWith('content:');

export const getFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const getLocalDocumentId = (path: string): string =>
  encodeURIComponent(`primary:${posix.relative(USER_ROOT, path)}`);

export const getContentUri = (path: string, provider: Provider): string => {
  const rootUri = `content://${AUTHORITIES[provider]}`;
  if (provider === 'local') return `${rootUri}/document/${getLocalDocumentId(path)}`;
  if (!disk.opaquePaths.includes(path)) disk.opaquePaths.push(path);
  const segment = provider === 'attachment' ? 'message' : 'document';
  return `${rootUri}/${segment}/msf%3A${disk.opaquePaths.indexOf(path)}`;
};

export const getPickedDirectoryUri = (path: string): string =>
  IS_ANDROID
    ? `content://${AUTHORITIES.local}/tree/${getLocalDocumentId(path)}`
    : getFileUri(`/private${path}`);

export const getChildUri = (directoryUri: string, childPath: string): string =>
  isContentUri(directoryUri)
    ? `${directoryUri}document/${getLocalDocumentId(childPath)}`
    : getFileUri(IS_ANDROID ? childPath : `/private${childPath}`);

export const resolvePath = (uri: string): string => {
  if (isContentUri(uri)) {
    const [volume, id = ''] = decodeURIComponent(posix.basename(uri)).split(':');
    return volume === 'primary' ? posix.join(USER_ROOT, id) : (disk.opaquePaths[Number(id)] ?? uri);
  }
  if (IS_ANDROID && /[ [\]^|]/.test(uri)) {
    throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(new URL(uri).pathname).replace(/^\/private|\/$/g, '');
};
