import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MediaReference, Picture, Rectangle, Size } from '@/workbook/drawing';
import type { CellPosition } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';

import { getPictureStyles } from '../../photos/pictureStyles';
import { useThumbnailUri } from '../../photos/useThumbnailUri';
import { useGridContext } from '../GridContext';
import { ACTIVATE_ACTIONS, getFrameStyle, gridStyles } from '../gridStyles';

/** A larger picture is laid out at this size and scaled up, which keeps its clipped view small. */
const MAX_LAYOUT_SIDE = 240;
/** Above this size in sheet px, the usual thumbnail would look blurred. */
const LARGE_PICTURE_SIDE = 480;
const LARGE_THUMBNAIL_SIDE = 1024;

/** The enclosing view has the accessible name. Downscaling would blur the image once it is zoomed. */
const IMAGE_PROPS = { alt: '', allowDownscaling: false, draggable: false };

interface FloatingImageProps {
  uri: string;
  picture: Picture;
  size: Size;
}

const FloatingImage = ({ uri, picture, size }: FloatingImageProps): ReactNode => {
  const scale = Math.max(size.width, size.height, MAX_LAYOUT_SIDE) / MAX_LAYOUT_SIDE;
  const { frameStyle, imageStyle } = getPictureStyles(picture, size, scale);
  return (
    <View style={frameStyle}>
      <Image {...IMAGE_PROPS} source={uri} contentFit="fill" style={imageStyle} />
    </View>
  );
};

interface PictureViewProps extends Rectangle, CellPosition {
  media: MediaReference;
  /** Absent for a picture that is its cell's value. */
  picture?: Picture;
  /** While false, only a cached thumbnail is drawn. */
  canLoad: boolean;
}

export const PictureView = memo(function PictureView({
  media,
  picture,
  canLoad,
  row,
  column,
  ...frame
}: PictureViewProps): ReactNode {
  const { isRightToLeft, pressTarget } = useGridContext();
  const isLarge = Math.max(frame.width, frame.height) > LARGE_PICTURE_SIDE;
  const thumbnail = useThumbnailUri(media, isLarge ? LARGE_THUMBNAIL_SIDE : undefined, canLoad);
  const name = `Photo in ${formatCellReference({ row, column })}`;
  return (
    <View
      accessible
      role="img"
      aria-label={picture?.description ? `${name}, ${picture.description}` : name}
      aria-busy={thumbnail.status === 'loading'}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => pressTarget({ row, column }, picture)}
      style={[gridStyles.absolute, getFrameStyle(frame), isRightToLeft && gridStyles.mirrored]}
    >
      {thumbnail.status === 'loading' && <View className="flex-1 bg-neutral-200/70" />}
      {thumbnail.status === 'failed' && (
        <View className="flex-1 items-center justify-center rounded-sm border border-neutral-400 bg-neutral-100/70">
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className="font-medium text-icon text-gridHeaderText"
          >
            Picture
          </Text>
        </View>
      )}
      {thumbnail.status === 'ready' && picture && (
        <FloatingImage uri={thumbnail.uri} picture={picture} size={frame} />
      )}
      {thumbnail.status === 'ready' && !picture && (
        <Image
          {...IMAGE_PROPS}
          source={thumbnail.uri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
