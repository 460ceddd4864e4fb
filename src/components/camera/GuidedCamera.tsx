import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { selectTarget, takePhoto } from '@/actions/photos/takePhoto';
import type { CameraHandle } from '@/services/camera';
import type { PhotoQueue } from '@/stores/photoQueueEvents';

import { Callout } from '../Callout';
import { TargetStrip } from '../photos/TargetStrip';
import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { CameraControls } from './CameraControls';
import { CameraProblemNotice } from './CameraProblemNotice';
import { CameraToolbar, type Lighting } from './CameraToolbar';
import { TargetBanner } from './TargetBanner';
import { useCameraSession } from './useCameraSession';
import { Viewfinder } from './Viewfinder';

interface GuidedCameraProps {
  queue: PhotoQueue;
  onClose: () => void;
}

const getThumbnailLabel = (reference: string, hasPhoto: boolean): string =>
  `${hasPhoto ? 'Retake' : 'Go to'} ${reference}`;

/** In landscape the toolbar, the thumbnails and the controls become side rails. */
export const GuidedCamera = ({ queue, onClose }: GuidedCameraProps): ReactNode => {
  const services = useServices();
  const session = useCameraSession();
  const cameraRef = useRef<CameraHandle>(null);
  const [lighting, setLighting] = useState<Lighting>({ flashMode: 'auto', isTorchOn: false });
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);
  const targetIndexes = useMemo(() => [...queue.targets.keys()], [queue.targets]);
  const isLandscape = useIsLandscape();

  const handleShutterPress = async (): Promise<void> => {
    const camera = cameraRef.current;
    if (!camera) return;
    setHasCaptureFailed(false);
    const outcome = await takePhoto(services, () => camera.capturePhoto(lighting.flashMode));
    setHasCaptureFailed(outcome === 'failed');
  };

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <CameraToolbar
        queue={queue}
        capabilities={session.capabilities}
        lighting={lighting}
        isVertical={isLandscape}
        onLightingChange={setLighting}
        onClose={onClose}
      />
      <View className={`flex-1 overflow-hidden ${isLandscape ? 'mr-2' : 'mb-2'}`}>
        {session.problem ? (
          <CameraProblemNotice
            problem={session.problem}
            hasEmptyTargets={queue.photos.length < queue.targets.length}
            onRetry={session.restartCamera}
          />
        ) : (
          <>
            <Viewfinder
              cameraRef={cameraRef}
              session={session}
              isTorchOn={lighting.isTorchOn}
              onFocusRequest={async (point) => cameraRef.current?.focusAtPoint(point) ?? false}
            />
            <View className="absolute inset-x-3 top-3 gap-2">
              <TargetBanner queue={queue} />
              {hasCaptureFailed && (
                <Callout
                  title="That shot failed"
                  message="Any earlier photos are safe. Take this one again."
                />
              )}
            </View>
          </>
        )}
      </View>
      <TargetStrip
        queue={queue}
        targetIndexes={targetIndexes}
        currentTargetIndex={queue.currentTargetIndex}
        isVertical={isLandscape}
        getLabel={getThumbnailLabel}
        onTargetPress={(targetIndex) => void selectTarget(services, targetIndex)}
      />
      <CameraControls
        queue={queue}
        isCameraRunning={session.isRunning}
        isVertical={isLandscape}
        onShutterPress={() => void handleShutterPress()}
      />
    </View>
  );
};
