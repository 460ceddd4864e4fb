import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { CameraCapabilities, FlashMode } from '@/services/camera';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import type { IconName } from '@/theme/iconName';
import { maxFontScales } from '@/theme/tokens';

import { IconButton } from '../IconButton';

const FLASH_MODES: Record<FlashMode, { icon: IconName; nextMode: FlashMode }> = {
  auto: { icon: 'flash-auto', nextMode: 'on' },
  on: { icon: 'flash', nextMode: 'off' },
  off: { icon: 'flash-off', nextMode: 'auto' },
};

export interface Lighting {
  flashMode: FlashMode;
  isTorchOn: boolean;
}

interface CameraToolbarProps {
  queue: PhotoQueue;
  capabilities: CameraCapabilities | null;
  lighting: Lighting;
  isVertical: boolean;
  onLightingChange: (lighting: Lighting) => void;
  onClose: () => void;
}

export const CameraToolbar = ({
  queue,
  capabilities,
  lighting: { flashMode, isTorchOn },
  isVertical,
  onLightingChange,
  onClose,
}: CameraToolbarProps): ReactNode => {
  const directionClassName = isVertical ? 'flex-col' : 'flex-row';
  return (
    <View className={`items-center p-1.5 ${directionClassName}`}>
      <View className={`flex-1 ${directionClassName}`}>
        <IconButton icon="close" label="Close camera" onPress={onClose} />
      </View>
      <View className="rounded-full bg-surfaceVariant px-3 py-1.5">
        <Text
          maxFontSizeMultiplier={maxFontScales.title}
          className="font-medium text-[14px] leading-5 text-text"
        >
          {queue.photos.length} of {queue.targets.length.toLocaleString('en-GB')}
        </Text>
      </View>
      <View className={`flex-1 justify-end gap-1 ${directionClassName}`}>
        {capabilities?.hasTorch && (
          <IconButton
            icon="flashlight"
            label="Torch"
            isActive={isTorchOn}
            onPress={() => onLightingChange({ flashMode, isTorchOn: !isTorchOn })}
          />
        )}
        {capabilities?.hasFlash && (
          <IconButton
            icon={FLASH_MODES[flashMode].icon}
            label={`Flash ${flashMode}`}
            onPress={() =>
              onLightingChange({ flashMode: FLASH_MODES[flashMode].nextMode, isTorchOn })
            }
          />
        )}
      </View>
    </View>
  );
};
