import { type ReactNode, type Ref, useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CameraHandle, FocusPoint } from '@/services/camera';

import { LoadingMessage } from '../LoadingMessage';
import { useServices } from '../ServicesContext';
import { FocusRing } from './FocusRing';
import type { CameraSession } from './useCameraSession';
import { useIsAppActive } from './useIsAppActive';
import { clampZoom, formatZoom, getNextZoom } from './zoom';

interface ViewfinderProps {
  cameraRef: Ref<CameraHandle>;
  session: CameraSession;
  isTorchOn: boolean;
  onFocusRequest: CameraHandle['focusAtPoint'];
}

const STARTING_MESSAGE = 'Starting the camera…';

/** The live picture, with tap to focus and pinch to zoom. The camera stops in the background. */
export const Viewfinder = ({
  cameraRef,
  session,
  isTorchOn,
  onFocusRequest,
}: ViewfinderProps): ReactNode => {
  const { CameraView } = useServices().camera;
  const isAppActive = useIsAppActive();
  const [zoom, setZoom] = useState(1);
  const [pinchStartZoom, setPinchStartZoom] = useState(1);
  const [focusPoint, setFocusPoint] = useState<FocusPoint | null>(null);
  const { capabilities, isRunning, viewHandlers } = session;
  if (!capabilities) return <LoadingMessage message={STARTING_MESSAGE} />;

  const focusAtPoint = async (point: FocusPoint): Promise<void> => {
    setFocusPoint(point);
    const isFocused = await onFocusRequest(point);
    if (!isFocused) setFocusPoint((shownPoint) => (shownPoint === point ? null : shownPoint));
  };
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onBegin(() => setPinchStartZoom(zoom))
    .onUpdate(({ scale }) => setZoom(clampZoom(pinchStartZoom * scale, capabilities)));
  const tapGesture = Gesture.Tap()
    .withTestId('viewfinder-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => void focusAtPoint({ x, y }));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
        <View collapsable={false} className="flex-1">
          <CameraView
            ref={cameraRef}
            isActive={isAppActive}
            isTorchOn={isTorchOn}
            zoom={zoom}
            {...viewHandlers}
          />
          {focusPoint && <FocusRing key={`${focusPoint.x},${focusPoint.y}`} {...focusPoint} />}
        </View>
      </GestureDetector>
      {isRunning ? (
        <Pressable
          role="button"
          aria-label={`Zoom ${formatZoom(zoom)}`}
          onPress={() => setZoom(getNextZoom(zoom, capabilities))}
          className="absolute bottom-3 min-h-11 min-w-11 items-center justify-center self-center rounded-full bg-scrim px-2 active:opacity-70"
        >
          <Text className="font-semibold text-caption text-text">{formatZoom(zoom)}</Text>
        </Pressable>
      ) : (
        <LoadingMessage message={STARTING_MESSAGE} />
      )}
    </>
  );
};
