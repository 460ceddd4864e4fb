import type { ReactNode } from 'react';
import { View } from 'react-native';

import { changeQueueStep } from '@/actions/photos/photoQueue';
import { skipTarget } from '@/actions/photos/takePhoto';
import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import { findPhotoAtTarget, type PhotoQueue } from '@/stores/photoQueueEvents';
import { maxFontScales } from '@/theme/tokens';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';
import { Shutter } from './Shutter';

interface CameraControlsProps {
  queue: PhotoQueue;
  isCameraRunning: boolean;
  isVertical: boolean;
  onShutterPress: () => void;
}

export const CameraControls = ({
  queue,
  isCameraRunning,
  isVertical,
  onShutterPress,
}: CameraControlsProps): ReactNode => {
  const services = useServices();
  const isCapturing = usePhotoQueueStore(({ captureTask }) => captureTask !== null);
  const hasTarget = queue.currentTargetIndex !== null;
  const slotClassName = isVertical ? 'min-h-[52px] self-stretch' : 'max-w-28 flex-1';
  return (
    <View
      className={`items-center justify-between gap-5 px-5 ${
        isVertical
          ? 'min-w-36 flex-col-reverse py-5'
          : 'w-full max-w-[480px] flex-row self-center pb-5 pt-3'
      }`}
    >
      <View className={slotClassName}>
        {hasTarget && (
          <Button
            maxFontSizeMultiplier={maxFontScales.compact}
            label={findPhotoAtTarget(queue, queue.currentTargetIndex) ? 'Keep' : 'Skip'}
            onPress={() => void skipTarget(services)}
          />
        )}
      </View>
      <Shutter
        fraction={queue.photos.length / queue.targets.length}
        disabled={!isCameraRunning || !hasTarget || isCapturing}
        onPress={onShutterPress}
      />
      <View className={slotClassName}>
        {queue.photos.length > 0 && (
          <Button
            maxFontSizeMultiplier={maxFontScales.compact}
            label="Done"
            variant="primary"
            onPress={() => void changeQueueStep(services, 'preview')}
          />
        )}
      </View>
    </View>
  );
};
