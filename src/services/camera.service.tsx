import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraService, CameraViewProps } from './camera';

/** CameraX rejects a zoom or torch request that a newer one replaces. The camera keeps running. */
const SUPERSEDED_REQUEST_PATTERN = /OperationCanceledException/;

const DeviceCameraView = (props: CameraViewProps): ReactNode => {
  const { ref, isActive, isTorchOn, zoom, onStarted, onStopped, onError } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async (flashMode) => {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
    focusAtPoint: async (point) => {
      const [result] = await Promise.allSettled([cameraRef.current?.focusTo(point)]);
      return result.status === 'fulfilled';
    },
  }));

  const handleStarted = (): void => {
    setIsRunning(true);
    onStarted();
  };
  const handleStopped = (): void => {
    setIsRunning(false);
    onStopped();
  };
  const handleError = (error: Error): void => {
    if (!SUPERSEDED_REQUEST_PATTERN.test(error.message)) onError(error);
  };

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // CameraX rejects both while the camera is closed, and resets them when it closes.
      zoom={isRunning ? zoom : undefined}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={handleStopped}
      onError={handleError}
    />
  );
};

export const cameraService: CameraService = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSystemSettings: () => Linking.openSettings(),
  // `useCameraDevice` cannot tell a missing camera from one that is still loading.
  getCapabilities: async () => {
    const device = await getDefaultCameraDevice('back');
    if (!device) return null;
    const { hasFlash, hasTorch, minZoom, maxZoom } = device;
    return { hasFlash, hasTorch, minZoom, maxZoom };
  },
  CameraView: DeviceCameraView,
};
