import type { ImageStyle, ViewStyle } from 'react-native';

import type { Picture, Size } from '@/workbook/drawing';
import { getUncroppedBounds, getUnrotatedSize } from '@/workbook/layout/drawingBounds';

import { getFrameStyle } from '../grid/gridStyles';

interface PictureStyles {
  /** For a view that clips, flips and rotates the image. */
  frameStyle: ViewStyle;
  /** For the whole image, inside that view. */
  imageStyle: ImageStyle & ViewStyle;
}

const NO_CROP = { left: 0, top: 0, right: 0, bottom: 0 };

/** Draws `picture` into a box of `size`. Its views are laid out `scale` times smaller than they appear. */
export const getPictureStyles = (picture: Picture, size: Size, scale = 1): PictureStyles => {
  const { rotation = 0, isFlippedHorizontally, isFlippedVertically, crop = NO_CROP } = picture;
  const scaledSize = { width: size.width / scale, height: size.height / scale };
  const { width, height } = getUnrotatedSize(scaledSize, rotation);
  const frame = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  const transform = [
    { rotate: `${rotation}deg` },
    { scaleX: isFlippedHorizontally ? -scale : scale },
    { scaleY: isFlippedVertically ? -scale : scale },
  ];
  return {
    frameStyle: { position: 'absolute', overflow: 'hidden', ...getFrameStyle(frame), transform },
    imageStyle: { position: 'absolute', ...getFrameStyle(getUncroppedBounds(frame, crop)) },
  };
};
