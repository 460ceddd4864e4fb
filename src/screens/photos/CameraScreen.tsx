import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { leaveCamera } from '@/actions/photos/editPhotoQueue';
import { GuidedCamera } from '@/components/camera/GuidedCamera';
import { useQueueStep } from '@/components/photos/useQueueStep';
import { useServices } from '@/components/ServicesContext';

export const CameraScreen = (): ReactNode => {
  const services = useServices();
  const requestLeave = (): void => void leaveCamera(services);
  const queue = useQueueStep('camera', requestLeave);
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: 'black' }}>
      {queue && <GuidedCamera queue={queue} onClose={requestLeave} />}
    </SafeAreaView>
  );
};
