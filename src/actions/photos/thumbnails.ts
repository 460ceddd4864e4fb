import type { Services } from '@/services/services';
import { createSessionGuard } from '@/stores/sessionScope';
import { type Thumbnail, useThumbnailsStore } from '@/stores/thumbnails.store';
import { getSession } from '@/stores/workbook.store';
import type { MediaReference } from '@/workbook/drawing';

import { getDraftCacheDirectory, getPhotoPath } from '../storagePaths';
import { createFileName } from './photoFiles';

export const THUMBNAIL_MAX_SIDE = 512;

/** No photo that Cellshot inserts is larger, so at this size a photo is its own thumbnail. */
export const FULL_SIZE_MAX_SIDE = 1600;

export const JPEG_PATH_PATTERN = /\.(jpe?g|jfif)$/i;

/** expo-image draws these, but on Android they load as drawables that cannot be manipulated. */
const UNSCALABLE_PATH_PATTERN = /\.(gif|svg)$/i;

/** A file name that is unique to `media`, also on a case-insensitive file system. */
const getMediaKey = (media: MediaReference): string =>
  media.kind === 'photo'
    ? media.contentHash
    : media.mediaPath.replace(/[^a-z\d]/g, (character) => `_${character.charCodeAt(0)}_`);

export const getThumbnailKey = (media: MediaReference, maxSide: number): string =>
  `${getMediaKey(media)}/${maxSide}`;

/** Calls `readFile` with a URI of `media`. Package media is extracted only for that call. */
export const readMediaFile = async <Result>(
  { storage }: Services,
  media: MediaReference,
  readFile: (uri: string) => Promise<Result>,
): Promise<Result> => {
  const { draftId, workbook } = getSession();
  if (media.kind === 'photo') {
    return readFile(await storage.getUri(getPhotoPath(draftId, media.contentHash)));
  }
  const path = `${getDraftCacheDirectory(draftId)}/${createFileName(media.mediaPath)}`;
  try {
    await storage.writeBytes(path, await workbook.source.readMedia(media.mediaPath));
    return await readFile(await storage.getUri(path));
  } finally {
    await storage.deletePath(path);
  }
};

/** Returns the storage path of a downscaled copy of `media`, and renders it unless it is cached. */
export const createThumbnail = async (
  services: Services,
  draftId: string,
  media: MediaReference,
  maxSide = THUMBNAIL_MAX_SIDE,
): Promise<string> => {
  const { storage, images } = services;
  const isPhoto = media.kind === 'photo';
  const mediaPath = isPhoto ? getPhotoPath(draftId, media.contentHash) : media.mediaPath;
  if (isPhoto && maxSide >= FULL_SIZE_MAX_SIDE) return mediaPath;

  const format = JPEG_PATH_PATTERN.test(mediaPath) ? 'jpeg' : 'png';
  const unscalableExtension = UNSCALABLE_PATH_PATTERN.exec(mediaPath)?.[1];
  const key = getThumbnailKey(media, maxSide);
  const path = `${getDraftCacheDirectory(draftId)}/${key}.${unscalableExtension ?? format}`;
  if (await storage.getFileSize(path)) return path;

  await readMediaFile(services, media, async (uri) => {
    if (unscalableExtension) return storage.importFile(uri, path);
    const { temporaryUri } = await images.renderImage(uri, { maxSide, rotation: 0, format });
    return storage.importFile(temporaryUri, path);
  });
  return path;
};

const loadThumbnail = async (
  services: Services,
  media: MediaReference,
  maxSide: number,
): Promise<Thumbnail> => {
  try {
    const path = await createThumbnail(services, getSession().draftId, media, maxSide);
    return { status: 'ready', uri: await services.storage.getUri(path) };
  } catch {
    // Without room for a thumbnail, a photo can still be drawn from its own file.
    const canDrawPhoto = media.kind === 'photo' && maxSide < FULL_SIZE_MAX_SIDE;
    return canDrawPhoto ? loadThumbnail(services, media, FULL_SIZE_MAX_SIDE) : { status: 'failed' };
  }
};

/** Adds a thumbnail to the store after the earlier requests, unless `signal` is aborted by then. */
export const requestThumbnail = (
  services: Services,
  media: MediaReference,
  maxSide: number,
  signal: AbortSignal,
): Promise<void> => {
  const { lastRequest, setLastRequest, recordThumbnail } = useThumbnailsStore.getState();
  const isSessionOpen = createSessionGuard();
  const key = getThumbnailKey(media, maxSide);
  const request = Promise.resolve(lastRequest).then(async () => {
    const isCached = useThumbnailsStore.getState().thumbnails.has(key);
    if (signal.aborted || isCached || !isSessionOpen()) return;
    const thumbnail = await loadThumbnail(services, media, maxSide);
    if (isSessionOpen()) recordThumbnail(key, thumbnail);
  });
  setLastRequest(request);
  return request.then(() => {
    if (useThumbnailsStore.getState().lastRequest === request) setLastRequest(null);
  });
};

export const deleteThumbnails = (
  { storage }: Services,
  draftId: string,
  contentHash: string,
): Promise<void> => {
  useThumbnailsStore.getState().removeThumbnails(`${contentHash}/`);
  return storage.deletePath(`${getDraftCacheDirectory(draftId)}/${contentHash}`);
};
