import type { ReactNode } from 'react';
import { View } from 'react-native';

import { rotateQueuedPhoto } from '@/actions/photos/editPhotoQueue';
import type { QueuedPhoto } from '@/stores/photoQueueEvents';
import { maxFontScales } from '@/theme/tokens';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';

const ROTATE_OPTIONS = [
  { label: 'Rotate left', icon: 'rotate-left', degrees: -90 },
  { label: 'Rotate right', icon: 'rotate-right', degrees: 90 },
] as const;

interface RotateButtonsProps {
  photo: QueuedPhoto;
}

export const RotateButtons = ({ photo }: RotateButtonsProps): ReactNode => {
  const services = useServices();
  return (
    <View className="flex-row justify-center gap-3">
      {ROTATE_OPTIONS.map(({ label, icon, degrees }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          isCompact
          maxFontSizeMultiplier={maxFontScales.compact}
          onPress={() => void rotateQueuedPhoto(services, photo, degrees)}
          style={{ flexShrink: 1 }}
        />
      ))}
    </View>
  );
};
