import { File } from 'expo-file-system';
import { type Image, Images } from 'react-native-nitro-image';

import { type ImageService, JPEG_QUALITY, type RenderedImage } from './images';

const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif|avif|tiff?)$/i;
const WHITE = { r: 1, g: 1, b: 1 };

const convertToOpaqueJpeg = async (png: RenderedImage): Promise<RenderedImage> => {
  const { temporaryUri, pixelWidth, pixelHeight } = png;
  const nativeImages: Image[] = [];
  try {
    const foreground = await Images.loadFromFileAsync(temporaryUri);
    nativeImages.push(foreground);
    // Without an alpha channel, Android would allocate only 16 bits for a pixel.
    const background = await Images.createBlankImageAsync(pixelWidth, pixelHeight, true, WHITE);
    nativeImages.push(background);
    const composite = await background.renderIntoAsync(foreground, 0, 0, pixelWidth, pixelHeight);
    nativeImages.push(composite);
    const filePath = await composite.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
    return { ...png, temporaryUri: `file://${filePath}` };
  } finally {
    nativeImages.forEach((image) => image.dispose());
    new File(temporaryUri).delete();
  }
};

/** Paints white under a JPEG's transparent source pixels, which the manipulator leaves black. */
export const addWhiteBackground = ({ renderImage }: ImageService): ImageService => ({
  renderImage: async (sourceUri, options) =>
    options.format === 'jpeg' && ALPHA_FORMAT_PATTERN.test(sourceUri)
      ? convertToOpaqueJpeg(await renderImage(sourceUri, { ...options, format: 'png' }))
      : renderImage(sourceUri, options),
});
