import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { FULL_SIZE_MAX_SIDE } from '@/actions/photos/thumbnails';
import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import { maxFontScales } from '@/theme/tokens';
import type { PhotoSize, Size } from '@/workbook/drawing';

import { formatPixelSize } from '../photos/formatPixelSize';
import { RenditionImage } from '../photos/RenditionImage';
import { getExtent, getQueuedPhotoBounds, scaleSize } from './previewLayout';
import { UnprocessedPhoto } from './UnprocessedPhoto';

const HORIZONTAL_MARGIN = 16;
const CAPTION_HEIGHT = 36;

interface PreviewPageProps {
  photo: QueuedPhoto;
  reference: string;
  cellSize: Size;
  photoSize: PhotoSize;
  pageSize: Size;
}

/** Draws a photo and the outline of its cell, both at the largest scale that fits the page. */
export const PreviewPage = ({
  photo,
  reference,
  cellSize,
  photoSize,
  pageSize,
}: PreviewPageProps): ReactNode => {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.compact);
  if (!photo.rendition) return <UnprocessedPhoto photoId={photo.id} />;

  const bounds = getQueuedPhotoBounds(photo, cellSize, photoSize);
  const extent = getExtent(cellSize, bounds);
  const isOverflowing = extent.width > cellSize.width + 1 || extent.height > cellSize.height + 1;
  const scale = Math.min(
    Math.max(pageSize.width - 2 * HORIZONTAL_MARGIN, 0) / extent.width,
    Math.max(pageSize.height - CAPTION_HEIGHT * fontScale, 0) / extent.height,
  );
  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      <View
        accessible
        role="img"
        aria-label={`Preview of ${reference}`}
        style={scaleSize(extent, scale)}
      >
        <View className="absolute bg-sheet" style={scaleSize(cellSize, scale)} />
        <View className="absolute" style={{ left: bounds.x * scale, top: bounds.y * scale }}>
          <RenditionImage
            rendition={photo.rendition}
            rotation={photo.rotation}
            size={scaleSize(bounds, scale)}
            maxSide={FULL_SIZE_MAX_SIDE}
            contentFit="fill"
          />
        </View>
        <View
          className="absolute border-2 border-accentOutline"
          style={scaleSize(cellSize, scale)}
        />
      </View>
      <Text
        maxFontSizeMultiplier={maxFontScales.compact}
        className={`text-center font-regular text-caption ${isOverflowing ? 'text-warning' : 'text-textSecondary'}`}
      >
        {isOverflowing ? 'Larger than the cell' : 'As it will sit in the cell'} ·{' '}
        {formatPixelSize(bounds)}
      </Text>
    </View>
  );
};
