import groupBy from 'lodash/groupBy';

import type { MediaReference } from '@/workbook/drawing';
import { skipIfUnreadable } from '@/workbook/fileErrors';

import { getPartDirectory } from '../../partPaths';
import { updateChecksum } from '../../zip/checksum';
import type { ZipPackage } from '../../zip/zipPackage';
import type { SaveContext } from '../saveContext';

export type PhotoReader = (contentHash: string) => Promise<Uint8Array>;

/** Resolves to the path that `media` has in the saved package. */
export type MediaResolver = (media: MediaReference) => Promise<string>;

/** A damaged part never matches, so that a new photo is not replaced by it. */
const hasBytes = async (zip: ZipPackage, path: string, bytes: Uint8Array): Promise<boolean> => {
  if (zip.getEntry(path).checksum !== updateChecksum(0, bytes)) return false;
  const storedBytes = await skipIfUnreadable(zip.readBytes(path));
  return storedBytes?.every((byte, index) => byte === bytes[index]) ?? false;
};

/** The resolver adds a part for each photo whose bytes are not in the package yet. */
export const createMediaResolver = (
  { source, output }: SaveContext,
  readPhoto: PhotoReader,
): MediaResolver => {
  const { zipPackage, workbookPath } = source;
  const getSize = (path: string): number => zipPackage.getEntry(path).uncompressedSize;
  const originalPathsBySize = groupBy(zipPackage.partPaths, getSize);
  const pathsByHash = new Map<string, string>();

  const addPhoto = async (contentHash: string, sizeBytes: number): Promise<string> => {
    const readBytes = (): Promise<Uint8Array> => readPhoto(contentHash);
    for (const originalPath of originalPathsBySize[sizeBytes] ?? []) {
      if (await hasBytes(zipPackage, originalPath, await readBytes())) return originalPath;
    }
    const path = output.pathAllocator.allocatePath(
      `${getPartDirectory(workbookPath)}media/image.jpeg`,
    );
    output.addPart({ kind: 'stored', path, sizeBytes, readBytes }, 'image/jpeg');
    return path;
  };

  return async (media) => {
    if (media.kind === 'package') return media.mediaPath;
    const { contentHash, sizeBytes } = media;
    const path = pathsByHash.get(contentHash) ?? (await addPhoto(contentHash, sizeBytes));
    pathsByHash.set(contentHash, path);
    return path;
  };
};
