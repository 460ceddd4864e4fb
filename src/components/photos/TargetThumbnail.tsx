import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import { colors, maxFontScales } from '@/theme/tokens';

import { Icon } from '../Icon';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { RenditionImage } from './RenditionImage';

export const TARGET_THUMBNAIL_SIZE = { width: 64, height: 80 };
const IMAGE_SIZE = { width: 48, height: 48 };

interface TargetThumbnailProps {
  reference: string;
  /** The accessible name. */
  label: string;
  photo: QueuedPhoto | undefined;
  isCurrent: boolean;
  onPress: () => void;
}

const PhotoImage = ({ id, rendition, rotation }: QueuedPhoto): ReactNode => {
  const hasFailed = usePhotoQueueStore(({ failures }) => failures.has(id));
  return (
    <View className="overflow-hidden rounded-lg bg-surfaceVariant" style={IMAGE_SIZE}>
      {rendition ? (
        <RenditionImage rendition={rendition} rotation={rotation} size={IMAGE_SIZE} />
      ) : (
        <PhotoPlaceholder hasFailed={hasFailed} />
      )}
    </View>
  );
};

export const TargetThumbnail = ({
  reference,
  label,
  photo,
  isCurrent,
  onPress,
}: TargetThumbnailProps): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    aria-selected={isCurrent}
    onPress={() => onPress()}
    className="items-center justify-center gap-1 active:opacity-70"
    style={TARGET_THUMBNAIL_SIZE}
  >
    <View
      className={`size-14 items-center justify-center rounded-control border-2 ${
        isCurrent ? 'border-accentOutline' : 'border-transparent'
      }`}
    >
      {photo && <PhotoImage {...photo} />}
      {!photo && isCurrent && <Icon name="camera-outline" size={20} color={colors.accent} />}
      {!photo && !isCurrent && (
        <View className="rounded-lg border border-dashed border-textDisabled" style={IMAGE_SIZE} />
      )}
    </View>
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
      className={`text-icon ${isCurrent ? 'font-semibold text-accent' : 'font-medium text-textSecondary'}`}
    >
      {reference}
    </Text>
  </Pressable>
);
