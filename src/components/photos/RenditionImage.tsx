import type { ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPhotoMedia } from '@/actions/photos/photoFiles';
import { addRotation, type Rotation } from '@/services/images';
import type { Rendition } from '@/stores/photoQueueEvents';
import type { Size } from '@/workbook/drawing';

import { MediaThumbnail } from './MediaThumbnail';
import { rotateSize } from './rotateSize';

interface RenditionImageProps {
  rendition: Rendition;
  rotation: Rotation;
  /** On screen, after the rotation. */
  size: Size;
  maxSide?: number;
  contentFit?: ImageContentFit;
}

/** Shows a queued photo with `rotation`, which is applied to its pixels only on Confirm. */
export const RenditionImage = ({
  rendition,
  rotation,
  size,
  ...thumbnailProps
}: RenditionImageProps): ReactNode => {
  const degrees = addRotation(rotation, -rendition.rotation);
  return (
    <View className="items-center justify-center" style={size}>
      <View
        className="absolute"
        style={{ ...rotateSize(size, degrees), transform: [{ rotate: `${degrees}deg` }] }}
      >
        <MediaThumbnail media={getPhotoMedia(rendition.file)} {...thumbnailProps} />
      </View>
    </View>
  );
};
