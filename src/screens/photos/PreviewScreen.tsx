import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { leavePreview } from '@/actions/photos/editPhotoQueue';
import { useQueueStep } from '@/components/photos/useQueueStep';
import { InsertPreview } from '@/components/preview/InsertPreview';
import { useServices } from '@/components/ServicesContext';

export const PreviewScreen = (): ReactNode => {
  const services = useServices();
  const queue = useQueueStep('preview', () => void leavePreview(services));
  return (
    <SafeAreaView edges={['top', 'left']} style={{ flex: 1 }}>
      {queue && <InsertPreview queue={queue} />}
    </SafeAreaView>
  );
};
