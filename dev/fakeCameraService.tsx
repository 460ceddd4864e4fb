import { Image } from 'expo-image';
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from '@/services/camera';

const drawScene = (sceneIndex: number): string => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1920, height: 1440 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = '#bae6fd';
  context.fillRect(0, 0, 1920, 1440);
  context.fillStyle = `hsl(${sceneIndex * 47} 40% 45%)`;
  context.fillRect(300, 500, 1300, 940);
  return canvas.toDataURL('image/jpeg');
};

const FakeCameraView = ({ ref, onStarted }: CameraViewProps): ReactNode => {
  const [sceneIndex, setSceneIndex] = useState(0);
  const sceneUri = useMemo(() => drawScene(sceneIndex), [sceneIndex]);
  useEffect(onStarted, [onStarted]);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      setSceneIndex(sceneIndex + 1);
      return sceneUri;
    },
  }));
  return <Image source={sceneUri} style={StyleSheet.absoluteFill} />;
};

export const fakeCameraService: CameraService = {
  requestPermission: async () => true,
  openSystemSettings: async () => undefined,
  CameraView: FakeCameraView,
};
