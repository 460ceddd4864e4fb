import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { changeQueueStep } from '@/actions/photos/photoQueue';
import { pickPhotos } from '@/actions/photos/pickPhotos';
import { formatTargetList } from '@/actions/photos/queueTargets';
import { BottomSheetScreen } from '@/components/BottomSheetScreen';
import { CameraDeniedNotice } from '@/components/camera/CameraDeniedNotice';
import { useCameraPermission } from '@/components/camera/useCameraPermission';
import { Heading } from '@/components/Heading';
import { CoveredTextWarning } from '@/components/photos/CoveredTextWarning';
import { SourceCard } from '@/components/photos/SourceCard';
import { STEP_ROUTES } from '@/components/photos/stepRoutes';
import { useServices } from '@/components/ServicesContext';
import { formatCount } from '@/helpers/formatCount';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { colors } from '@/theme/tokens';

type PhotoSource = 'camera' | 'gallery';

const describeTargets = ({ targets }: PhotoQueue): string => {
  const photos =
    targets.length === 1 ? 'One photo' : `Up to ${formatCount(targets.length, 'photo')}`;
  return `${photos}, into ${formatTargetList(targets)}`;
};

export const PhotoSourceScreen = (): ReactNode => {
  const services = useServices();
  const navigation = useNavigation();
  const permission = useCameraPermission();
  const queue = usePhotoQueueStore((state) => state.queue);
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const isDenied = permission.status === 'denied';

  const openSource = async (source: PhotoSource): Promise<void> => {
    setBusySource(source);
    if (source === 'gallery') await pickPhotos(services);
    else if (await permission.requestPermission()) await changeQueueStep(services, 'camera');
    const step = getPhotoQueue()?.step ?? 'source';
    if (step === 'source') setBusySource(null);
    else if (navigation.isFocused()) router.replace(STEP_ROUTES[step]);
    // The sheet can be dismissed while the picker is still exporting its photos.
    else router.navigate(STEP_ROUTES[step]);
  };

  return (
    <BottomSheetScreen>
      <Heading
        title={queue?.replacedPictureId ? 'Replace photo' : 'Insert photos'}
        subtitle={queue ? describeTargets(queue) : undefined}
      />
      {queue && !queue.replacedPictureId && <CoveredTextWarning queue={queue} />}
      <View className="flex-row gap-3">
        <SourceCard
          icon={isDenied ? 'camera-off-outline' : 'camera-outline'}
          iconColor={isDenied ? colors.textSecondary : colors.accent}
          label="Camera"
          isBusy={busySource === 'camera'}
          disabled={busySource !== null}
          onPress={() => void openSource('camera')}
        />
        <SourceCard
          icon="image-multiple-outline"
          label="Gallery"
          isBusy={busySource === 'gallery'}
          disabled={busySource !== null}
          onPress={() => void openSource('gallery')}
        />
      </View>
      {isDenied && <CameraDeniedNotice />}
    </BottomSheetScreen>
  );
};
