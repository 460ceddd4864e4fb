import noop from 'lodash/noop';

import { createThumbnail, JPEG_PATH_PATTERN } from '@/actions/photos/thumbnails';
import { RECENT_THUMBNAILS_DIRECTORY } from '@/actions/storagePaths';
import { createUniqueId } from '@/helpers/createUniqueId';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { useRecentFilesStore } from '@/stores/recentFiles.store';
import { createSessionGuard } from '@/stores/sessionScope';
import { runExclusively } from '@/stores/storageLock.store';
import { type Session, useWorkbookStore } from '@/stores/workbook.store';
import type { MediaReference } from '@/workbook/drawing';
import { getPictures } from '@/workbook/pictures';
import { isSheetLoaded, type Workbook } from '@/workbook/workbook';

import { isSameDocument } from './documentIdentity';

/** Prefers a Cellshot photo to any other JPEG. A picture in another format is usually a logo. */
const findThumbnailMedia = (workbook: Workbook): MediaReference | undefined => {
  const pictures = workbook.sheets.filter(isSheetLoaded).flatMap(getPictures);
  const picture =
    pictures.find(({ photo }) => photo) ??
    pictures.find(
      ({ media }) => media.kind === 'package' && JPEG_PATH_PATTERN.test(media.mediaPath),
    );
  return picture?.media;
};

/** Copies the thumbnail out of the draft's cache. expo-image caches by path, hence the hash. */
const keepThumbnail = async (
  services: Services,
  draftId: string,
  media: MediaReference,
): Promise<string> => {
  const { storage } = services;
  const cachePath = await createThumbnail(services, draftId, media);
  const path = `${RECENT_THUMBNAILS_DIRECTORY}/${await storage.computeHash(cachePath)}.jpg`;
  await storage.writeBytes(path, await storage.readBytes(cachePath));
  return path;
};

const updateThumbnail = async (
  services: Services,
  recentFileId: string,
  { draftId, workbook }: Session,
): Promise<void> => {
  const { setThumbnailPath } = useRecentFilesStore.getState();
  const media = findThumbnailMedia(workbook);
  if (media) setThumbnailPath(recentFileId, await keepThumbnail(services, draftId, media));
  // Otherwise the photo of the current thumbnail may be on a sheet that is not loaded.
  else if (workbook.sheets.every(isSheetLoaded)) setThumbnailPath(recentFileId, null);
};

/** Puts `document` first in the recent files at once, then adds a thumbnail from the open workbook. */
export const recordRecentFile = async (
  services: Services,
  document: DocumentReference,
): Promise<void> => {
  const { recentFiles, addRecentFile } = useRecentFilesStore.getState();
  const { id = createUniqueId(), thumbnailPath = null } =
    recentFiles.find((recentFile) => isSameDocument(recentFile, document)) ?? {};
  const { uri, displayName, sizeBytes, access } = document;
  const lastOpenedAt = new Date().toISOString();
  addRecentFile({ id, uri, displayName, sizeBytes, access, lastOpenedAt, thumbnailPath });

  const { session } = useWorkbookStore.getState();
  if (!session) return;
  const isSessionOpen = createSessionGuard();
  await runExclusively(async () => {
    // A thumbnail is decoration: when it cannot be made, the entry keeps its current image or icon.
    if (isSessionOpen()) await updateThumbnail(services, id, session).catch(noop);
  });
};
