import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from '@/services/camera';

import { createSceneUri } from './camera/scenes';
import { createJpegUri, drawImageOnCanvas } from './canvas';
import { getFaultInjectionOptions } from './faultInjection';

const CAPTURE_QUALITY = 0.9;

/** Counts across camera views, so that a second batch continues with the next scene. */
let captureCount = 0;

const captureScene = async (sceneUri: string, zoom: number): Promise<string> => {
  const context = await drawImageOnCanvas(sceneUri, 'white');
  const { width, height } = context.canvas;
  const offset = (1 - zoom) / 2;
  context.drawImage(context.canvas, width * offset, height * offset, width * zoom, height * zoom);
  return createJpegUri(context.canvas, CAPTURE_QUALITY);
};

const FakeCameraView = (props: CameraViewProps): ReactNode => {
  const { ref, isActive, zoom, onStarted, onStopped } = props;
  const [sceneUri, setSceneUri] = useState(() => createSceneUri(captureCount));
  const reportState = useEffectEvent((isRunning: boolean) =>
    isRunning ? onStarted() : onStopped(),
  );
  useEffect(
    () => reportState(isActive && getFaultInjectionOptions().camera !== 'starting'),
    [isActive],
  );

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (getFaultInjectionOptions().camera === 'captureFails') {
        throw new Error('FaultInjectionOptions.camera is captureFails');
      }
      const photoUri = await captureScene(sceneUri, zoom);
      captureCount += 1;
      setSceneUri(createSceneUri(captureCount));
      return photoUri;
    },
    focusAtPoint: async () => true,
  }));

  return (
    <Image
      source={sceneUri}
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { transform: [{ scale: zoom }] }]}
    />
  );
};

const hasPermission = (): boolean => getFaultInjectionOptions().camera !== 'denied';

export const fakeCameraService: CameraService = {
  hasPermission,
  requestPermission: async () => hasPermission(),
  openSystemSettings: async () => undefined,
  getCapabilities: async () =>
    getFaultInjectionOptions().camera === 'unavailable'
      ? null
      : { hasFlash: true, hasTorch: true, minZoom: 1, maxZoom: 8 },
  CameraView: FakeCameraView,
};
