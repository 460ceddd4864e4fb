import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FULL_SIZE_MAX_SIDE } from '@/actions/photos/thumbnails';
import { selectActiveSheet, useSession } from '@/stores/workbook.store';
import { getAnchorSize } from '@/workbook/anchors';
import { hasTransform, type Picture, type Size } from '@/workbook/drawing';
import type { Sheet } from '@/workbook/workbook';

import { MediaThumbnail } from './MediaThumbnail';
import { getPictureStyles } from './pictureStyles';

interface FullSizePictureProps {
  picture: Picture;
}

/** The largest size within `maxSize` that has the proportions of `picture` on the sheet. */
const getFittedSize = (sheet: Sheet, { anchor, groupBounds }: Picture, maxSize: Size): Size => {
  const anchorSize = getAnchorSize(sheet, anchor);
  const width = Math.max(anchorSize.width * (groupBounds?.width ?? 1), 1);
  const height = Math.max(anchorSize.height * (groupBounds?.height ?? 1), 1);
  const scale = Math.min(maxSize.width / width, maxSize.height / height);
  return { width: width * scale, height: height * scale };
};

const TransformedPicture = ({ picture }: FullSizePictureProps): ReactNode => {
  const sheet = useSession(selectActiveSheet);
  const [maxSize, setMaxSize] = useState<Size>({ width: 0, height: 0 });
  const size = getFittedSize(sheet, picture, maxSize);
  const { frameStyle, imageStyle } = getPictureStyles(picture, size);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setMaxSize(nativeEvent.layout)}
    >
      <View className="absolute" style={size}>
        <View testID="picture-frame" style={frameStyle}>
          <View testID="uncropped-picture" style={imageStyle}>
            <MediaThumbnail media={picture.media} maxSide={FULL_SIZE_MAX_SIDE} contentFit="fill" />
          </View>
        </View>
      </View>
    </View>
  );
};

/** Fills its parent, with the crop, flips and rotation that another program gave `picture`. */
export const FullSizePicture = ({ picture }: FullSizePictureProps): ReactNode =>
  hasTransform(picture) ? (
    <TransformedPicture picture={picture} />
  ) : (
    <MediaThumbnail media={picture.media} maxSide={FULL_SIZE_MAX_SIDE} contentFit="contain" />
  );
