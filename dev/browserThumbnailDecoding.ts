import { THUMBNAIL_MAX_SIDE } from '@/actions/photos/thumbnails';
import type { ImageService } from '@/services/images';

import { drawImageOnCanvas } from './canvas';

/**
 * A phone decodes straight to thumbnail size. In a browser `Image.loadAsync` ignores its maximum,
 * and the manipulator then resizes in JavaScript, which blocks the page.
 */
export const addBrowserThumbnailDecoding = ({ renderImage }: ImageService): ImageService => ({
  renderImage: async (sourceUri, options) => {
    if (options.maxSide > THUMBNAIL_MAX_SIDE) return renderImage(sourceUri, options);
    const { canvas } = await drawImageOnCanvas(sourceUri, 'transparent', options.maxSide);
    return renderImage(URL.createObjectURL(await canvas.convertToBlob()), options);
  },
});
