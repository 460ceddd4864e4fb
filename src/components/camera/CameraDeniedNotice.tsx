import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';
import { CAMERA_PROBLEMS } from './cameraProblems';

export const CameraDeniedNotice = (): ReactNode => {
  const { camera } = useServices();
  const { title, message } = CAMERA_PROBLEMS.denied;
  return (
    <View aria-live="polite" className="gap-2 rounded-control border border-warningOutline p-4">
      <Text role="heading" className="font-medium text-label text-warning">
        {title}
      </Text>
      <Text className="font-regular text-body text-textSecondary">{message}</Text>
      <Button label="Open settings" isCompact onPress={() => void camera.openSystemSettings()} />
    </View>
  );
};
