import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { type ImageService, JPEG_QUALITY, type RenderedImage, type RenderOptions } from './images';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** `Image.loadAsync` treats its maximum as a hint, and `resize` would also enlarge. */
const limitSize = (context: ImageManipulatorContext, source: ImageRef, maxSide: number): void => {
  // The reference's width and height are in points.
  const longSide = Math.round(Math.max(source.width, source.height) * source.scale);
  if (longSide <= maxSide) return;
  context.resize(source.width >= source.height ? { width: maxSide } : { height: maxSide });
};

const manipulateImage = async (
  sourceUri: string,
  { maxSide, rotation, format }: RenderOptions,
): Promise<RenderedImage> => {
  // The manipulator would decode at full size: 192 MB for a 48 MP photo.
  // Decoding applies the EXIF orientation, so only the user's rotation is left to apply.
  const source = await Image.loadAsync(
    { uri: sourceUri },
    { maxWidth: maxSide, maxHeight: maxSide },
  );
  const nativeReferences: { release: () => void }[] = [source];
  try {
    const context = ImageManipulator.manipulate(source);
    nativeReferences.push(context);
    limitSize(context, source, maxSide);
    if (rotation !== 0) context.rotate(rotation);
    const image = await context.renderAsync();
    nativeReferences.push(image);
    const result = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    return { temporaryUri: result.uri, pixelWidth: result.width, pixelHeight: result.height };
  } finally {
    nativeReferences.forEach((reference) => reference.release());
    // `loadAsync` always caches on disk, on iOS the whole original with its EXIF data.
    await Image.clearDiskCache();
  }
};

let lastRender: Promise<unknown> = Promise.resolve();

/** Renders one image at a time, which bounds the memory in use. */
export const imageService: ImageService = {
  renderImage: (sourceUri, options) => {
    const render = Promise.allSettled([lastRender]).then(() => manipulateImage(sourceUri, options));
    lastRender = render;
    return render;
  },
};
