import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { leavePreview, removeQueuedPhoto } from '@/actions/photos/editPhotoQueue';
import { getTargetRange, getTargetReference } from '@/actions/photos/queueTargets';
import type { PhotoQueue, QueuedPhoto } from '@/stores/photoQueueEvents';
import { maxFontScales } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { useTargetLabel } from '../photos/useTargetLabel';
import { useServices } from '../ServicesContext';

interface PreviewHeaderProps {
  queue: PhotoQueue;
  photo: QueuedPhoto;
  isSwapping: boolean;
  onSwapPress: () => void;
}

export const PreviewHeader = ({
  queue,
  photo,
  isSwapping,
  onSwapPress,
}: PreviewHeaderProps): ReactNode => {
  const services = useServices();
  const label = useTargetLabel(queue.sheetId, getTargetRange(queue, photo.targetIndex));
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <IconButton icon="arrow-left" label="Back" onPress={() => void leavePreview(services)} />
      <View className="flex-1">
        <Text
          maxFontSizeMultiplier={maxFontScales.compact}
          role="heading"
          numberOfLines={2}
          className="font-medium text-label text-text"
        >
          <Text
            maxFontSizeMultiplier={maxFontScales.compact}
            className="font-semibold text-label text-accent"
          >
            {getTargetReference(queue, photo.targetIndex)}
          </Text>
          {label && ` · ${label}`}
        </Text>
        <Text
          maxFontSizeMultiplier={maxFontScales.compact}
          className="font-regular text-caption text-textSecondary"
        >
          Photo {queue.photos.indexOf(photo) + 1} of {queue.photos.length}
        </Text>
      </View>
      {queue.photos.length > 1 && (
        <IconButton
          icon="swap-horizontal"
          label="Swap photos"
          isActive={isSwapping}
          onPress={onSwapPress}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Remove photo"
        onPress={() => void removeQueuedPhoto(services, photo.targetIndex)}
      />
    </View>
  );
};
