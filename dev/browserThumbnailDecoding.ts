import once from 'lodash/once';

import { THUMBNAIL_MAX_SIDE } from '@/actions/photos/thumbnails';
import {
  type ImageService,
  JPEG_QUALITY,
  type RenderedImage,
  type RenderOptions,
} from '@/services/images';
import { hasTransform } from '@/workbook/drawing';

/** Answers each request on its own port, with a `RenderedImage` or an `Error`. */
const WORKER_SOURCE = `
  onmessage = async ({ data: { sourceUri, maxSide, format }, ports: [port] }) => {
    try {
      const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const scale = Math.min(maxSide / Math.max(bitmap.width, bitmap.height), 1);
      const pixelWidth = Math.max(Math.round(bitmap.width * scale), 1);
      const pixelHeight = Math.max(Math.round(bitmap.height * scale), 1);
      const context = new OffscreenCanvas(pixelWidth, pixelHeight).getContext('2d');
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, pixelWidth, pixelHeight);
      bitmap.close();
      const encoding = { type: 'image/' + format, quality: ${JPEG_QUALITY} };
      const temporaryUri = URL.createObjectURL(await context.canvas.convertToBlob(encoding));
      port.postMessage({ temporaryUri, pixelWidth, pixelHeight });
    } catch (error) {
      port.postMessage(new Error(error.message));
    }
  };
`;

const getWorker = once(() => new Worker(URL.createObjectURL(new Blob([WORKER_SOURCE]))));

const downscaleImage = (
  sourceUri: string,
  { maxSide, format }: RenderOptions,
): Promise<RenderedImage> =>
  new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<RenderedImage | Error>) => {
      port1.close();
      if (data instanceof Error) reject(data);
      else resolve(data);
    };
    getWorker().postMessage({ sourceUri, maxSide, format }, [port2]);
  });

/**
 * A phone decodes straight to thumbnail size, on a background thread. In a browser `Image.loadAsync`
 * ignores its maximum, and the manipulator then resizes in JavaScript, which blocks the page.
 */
export const addBrowserThumbnailDecoding = ({ renderImage }: ImageService): ImageService => ({
  renderImage: async (sourceUri, options) => {
    if (options.maxSide > THUMBNAIL_MAX_SIDE) return renderImage(sourceUri, options);
    if (!hasTransform(options)) return downscaleImage(sourceUri, options);
    const { temporaryUri } = await downscaleImage(sourceUri, { ...options, format: 'png' });
    return renderImage(temporaryUri, options);
  },
});
