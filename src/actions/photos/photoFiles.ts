import { createUniqueId } from '@/helpers/createUniqueId';
import { isStorageFullError } from '@/services/fileErrors';
import type { RenderOptions } from '@/services/images';
import type { Services } from '@/services/services';
import type { ProcessingFailure } from '@/stores/photoQueue.store';
import type { MediaReference, PhotoFile } from '@/workbook/drawing';

import { getDraftDirectory, getPhotoPath } from '../storagePaths';

const EXTENSION_PATTERN = /\.[a-z]{3,4}$/i;

class ImageDecodeError extends Error {
  constructor(sourceUri: string, cause: unknown) {
    super(`sourceUri ${sourceUri} cannot be decoded: ${String(cause)}`);
    this.name = 'ImageDecodeError';
  }
}

export const classifyProcessingError = (error: unknown): ProcessingFailure => {
  if (isStorageFullError(error)) return 'storageFull';
  return error instanceof ImageDecodeError ? 'unreadable' : 'writeFailed';
};

/** Holds the originals, with their EXIF data, until their queue is closed. */
export const getQueueDirectory = (draftId: string): string => `${getDraftDirectory(draftId)}/queue`;

export const getQueuePath = (draftId: string, fileName: string): string =>
  `${getQueueDirectory(draftId)}/${fileName}`;

/** Returns a name with the extension of `sourcePath` that is unique across restarts. */
export const createFileName = (sourcePath: string): string =>
  createUniqueId() + (EXTENSION_PATTERN.exec(sourcePath)?.[0] ?? '');

export const getPhotoMedia = ({ contentHash, sizeBytes }: PhotoFile): MediaReference => ({
  kind: 'photo',
  contentHash,
  sizeBytes,
});

/** Renders `sourceUri` as a JPEG, and stores it in the draft under the hash of its bytes. */
export const createPhotoFile = async (
  { images, storage }: Services,
  draftId: string,
  sourceUri: string,
  options: Omit<RenderOptions, 'format'>,
): Promise<{ file: PhotoFile; isNewFile: boolean }> => {
  const { temporaryUri, pixelWidth, pixelHeight } = await images
    .renderImage(sourceUri, { ...options, format: 'jpeg' })
    .catch((error: unknown) => {
      throw new ImageDecodeError(sourceUri, error);
    });
  const stagingPath = getQueuePath(draftId, createFileName(temporaryUri));
  await storage.importFile(temporaryUri, stagingPath);
  const sizeBytes = await storage.getFileSize(stagingPath);
  if (!sizeBytes) throw new Error(`stagingPath ${stagingPath} is empty`);
  const contentHash = await storage.computeHash(stagingPath);
  const photoPath = getPhotoPath(draftId, contentHash);
  const isNewFile = (await storage.getFileSize(photoPath)) === null;
  // A move deletes its destination first, which would endanger a photo that is already inserted.
  await (isNewFile ? storage.moveFile(stagingPath, photoPath) : storage.deletePath(stagingPath));
  return { file: { contentHash, sizeBytes, pixelWidth, pixelHeight }, isNewFile };
};

/** `StorageService` deletes only its own files, so the file is imported first. */
export const deleteTemporaryFile = async (
  { storage }: Services,
  draftId: string,
  temporaryUri: string,
): Promise<void> => {
  const path = getQueuePath(draftId, createFileName(temporaryUri));
  await storage.importFile(temporaryUri, path);
  await storage.deletePath(path);
};
