import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaReference } from '@/workbook/drawing';

import { PhotoPlaceholder } from './PhotoPlaceholder';
import { useThumbnailUri } from './useThumbnailUri';

interface MediaThumbnailProps {
  media: MediaReference;
  maxSide?: number;
  contentFit?: ImageContentFit;
}

/** Fills its parent, which carries the accessible name. */
export const MediaThumbnail = ({ media, maxSide, contentFit }: MediaThumbnailProps): ReactNode => {
  const thumbnail = useThumbnailUri(media, maxSide);
  if (thumbnail.status !== 'ready') {
    return <PhotoPlaceholder hasFailed={thumbnail.status === 'failed'} />;
  }
  return (
    <Image
      source={{ uri: thumbnail.uri }}
      accessibilityLabel=""
      contentFit={contentFit}
      // `maxSide` already bounds the size, and the viewer zooms into the detail.
      allowDownscaling={false}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
};
