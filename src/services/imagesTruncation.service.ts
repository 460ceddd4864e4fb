import { File, FileMode } from 'expo-file-system';
import isEqual from 'lodash/isEqual';
import { Platform } from 'react-native';

import type { ImageService } from './images';

/** The EOI marker of a JPEG, and the checksum of a PNG's IEND chunk. */
const TRAILERS = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

const hasTrailer = (file: File, trailer: number[]): boolean => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(file.size - trailer.length, 0);
    return isEqual([...handle.readBytes(trailer.length)], trailer);
  } finally {
    handle.close();
  }
};

/**
 * Rejects an incomplete result. On Android the manipulator ignores the return value of
 * `Bitmap.compress`, so it resolves with a truncated file when storage is full.
 */
export const addTruncationCheck = ({ renderImage }: ImageService): ImageService => ({
  renderImage: async (sourceUri, options) => {
    const image = await renderImage(sourceUri, options);
    const file = new File(image.temporaryUri);
    if (Platform.OS !== 'android' || hasTrailer(file, TRAILERS[options.format])) return image;
    file.delete();
    throw new Error(`ENOSPC: temporaryUri ${image.temporaryUri} is truncated`);
  },
});
