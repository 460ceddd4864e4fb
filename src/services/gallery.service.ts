import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { GalleryService } from './images';

/** Android's photo picker throws for a larger `selectionLimit`. */
const MAX_SELECTION_LIMIT = 100;

const getAssetUris = (result: ImagePickerResult): string[] =>
  result.assets?.map(({ uri }) => uri) ?? [];

export const galleryService: GalleryService = {
  pickPhotos: async (maxCount) =>
    getAssetUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: Math.min(maxCount, MAX_SELECTION_LIMIT),
        orderedSelection: true,
        // A quality of 1 skips the picker's own re-encoding.
        quality: 1,
      }),
    ),
  getPendingPhotos: async () => {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`pending picker result has code ${result.code}: ${result.message}`);
    }
    return result ? getAssetUris(result) : [];
  },
};
