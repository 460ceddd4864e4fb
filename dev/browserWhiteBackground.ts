import { type ImageService, JPEG_QUALITY } from '@/services/images';

import { createJpegUri, drawImageOnCanvas } from './canvas';

const JPEG_FIRST_BYTE = 0xff;

/** A blob URL has no extension to tell the format by. */
const isJpeg = async (uri: string): Promise<boolean> => {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer())[0] === JPEG_FIRST_BYTE;
};

/** Does with a canvas what `addWhiteBackground` does with a native library. */
export const addBrowserWhiteBackground = ({ renderImage }: ImageService): ImageService => ({
  renderImage: async (sourceUri, options) => {
    if (options.format === 'png' || (await isJpeg(sourceUri))) {
      return renderImage(sourceUri, options);
    }
    const png = await renderImage(sourceUri, { ...options, format: 'png' });
    const { canvas } = await drawImageOnCanvas(png.temporaryUri, 'white');
    return { ...png, temporaryUri: await createJpegUri(canvas, JPEG_QUALITY) };
  },
});
