import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { removePicture, rotatePicture } from '@/actions/photos/editPicture';
import { startReplacement } from '@/actions/photos/startPhotoQueue';
import { FULL_SIZE_MAX_SIDE } from '@/actions/photos/thumbnails';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { IconButton } from '@/components/IconButton';
import { MediaThumbnail } from '@/components/photos/MediaThumbnail';
import { PictureHeading } from '@/components/photos/PictureHeading';
import { STEP_ROUTES } from '@/components/photos/stepRoutes';
import { useRoutePicture } from '@/components/photos/useRoutePicture';
import { useServices } from '@/components/ServicesContext';
import { Tile } from '@/components/Tile';
import { useIsShortWindow } from '@/components/useIsShortWindow';

export const PhotoActionsScreen = (): ReactNode => {
  const services = useServices();
  const picture = useRoutePicture();
  const isSidePanel = useIsShortWindow();
  if (!picture) return null;

  const params = { pictureId: picture.id };
  const isReadOnly = picture.groupBounds !== undefined;
  const openPhotoSource = async (): Promise<void> => {
    const step = await startReplacement(services, picture);
    if (step) router.replace(STEP_ROUTES[step]);
  };

  return (
    <BottomSheetScreen hasScrim={false}>
      <View className="flex-row items-center gap-3">
        {!isSidePanel && (
          <View className="h-[54px] w-[72px] overflow-hidden rounded-lg bg-sheet">
            <MediaThumbnail media={picture.media} />
          </View>
        )}
        <View className="flex-1">
          <PictureHeading picture={picture} />
        </View>
        <IconButton
          icon="arrow-expand"
          label="View full screen"
          variant="secondary"
          onPress={() => router.replace({ pathname: '/workbook/viewer', params })}
        />
      </View>
      {isSidePanel && (
        <View className="h-36 overflow-hidden rounded-control bg-sheet">
          <MediaThumbnail media={picture.media} maxSide={FULL_SIZE_MAX_SIDE} />
        </View>
      )}
      <View className="flex-row gap-2">
        <Tile
          icon="camera-retake-outline"
          label="Replace"
          disabled={isReadOnly}
          onPress={() => void openPhotoSource()}
        />
        <Tile
          icon="rotate-right"
          label="Rotate"
          disabled={isReadOnly}
          onPress={() => void rotatePicture(services, picture)}
        />
        <Tile
          icon="resize"
          label="Change size"
          disabled={isReadOnly}
          onPress={() => router.replace({ pathname: '/workbook/photo-size', params })}
        />
        <Tile
          icon="trash-can-outline"
          label="Delete"
          isDestructive
          disabled={isReadOnly}
          onPress={() => void removePicture(services, picture)}
        />
      </View>
    </BottomSheetScreen>
  );
};
