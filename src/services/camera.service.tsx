import { type ReactNode, useImperativeHandle } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraService, CameraViewProps } from './camera';

const DeviceCameraView = ({ ref, ...cameraProps }: CameraViewProps): ReactNode => {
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
  }));

  if (!device) return null;
  return (
    <Camera
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
    />
  );
};

export const cameraService: CameraService = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSystemSettings: () => Linking.openSettings(),
  CameraView: DeviceCameraView,
};
