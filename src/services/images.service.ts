import { Image, type ImageRef } from 'expo-image';
import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';

import type { Crop, Size } from '@/workbook/drawing';

import { type ImageService, JPEG_QUALITY, type RenderedImage, type RenderOptions } from './images';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** A negative crop is padding, which has no pixels to keep. */
const getCropBounds = ({ width, height }: Size, crop: Crop): ActionCrop['crop'] => {
  const originX = Math.floor(width * Math.max(crop.left, 0));
  const originY = Math.floor(height * Math.max(crop.top, 0));
  return {
    originX,
    originY,
    width: width - originX - Math.floor(width * Math.max(crop.right, 0)),
    height: height - originY - Math.floor(height * Math.max(crop.bottom, 0)),
  };
};

const addTransforms = (
  context: ImageManipulatorContext,
  source: ImageRef,
  { crop, maxSide, rotation, isFlippedHorizontally, isFlippedVertically }: RenderOptions,
): void => {
  // The reference's width and height are in points, and the manipulator works in pixels.
  const pixelSize = {
    width: Math.round(source.width * source.scale),
    height: Math.round(source.height * source.scale),
  };
  const cropBounds = crop && getCropBounds(pixelSize, crop);
  if (cropBounds) context.crop(cropBounds);
  // Not every decoder honors the maximum of `loadAsync`, and `resize` would also enlarge.
  const { width, height } = cropBounds ?? pixelSize;
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  if (isFlippedHorizontally) context.flip('horizontal');
  if (isFlippedVertically) context.flip('vertical');
  if (rotation !== 0) context.rotate(rotation);
};

const manipulateImage = async (
  sourceUri: string,
  options: RenderOptions,
): Promise<RenderedImage> => {
  const { maxSide, format } = options;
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
    addTransforms(context, source, options);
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
