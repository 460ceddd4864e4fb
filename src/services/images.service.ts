import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageService } from './images';

const JPEG_QUALITY = 0.8;

export const imageService: ImageService = {
  renderJpeg: async (sourceUri, { maxSide, rotation }) => {
    // The manipulator would decode at full size: 192 MB for a 48 MP photo.
    const source = await Image.loadAsync(
      { uri: sourceUri },
      { maxWidth: maxSide, maxHeight: maxSide },
    );
    const context = ImageManipulator.manipulate(source);
    const nativeReferences: { release: () => void }[] = [source, context];
    try {
      if (Math.max(source.width, source.height) > maxSide) {
        context.resize(source.width >= source.height ? { width: maxSide } : { height: maxSide });
      }
      if (rotation !== 0) context.rotate(rotation);
      const image = await context.renderAsync();
      nativeReferences.push(image);
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { temporaryUri: result.uri, pixelWidth: result.width, pixelHeight: result.height };
    } finally {
      nativeReferences.forEach((reference) => reference.release());
    }
  },
};
