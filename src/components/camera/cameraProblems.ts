import type { ComponentProps } from 'react';

import type { StateMessage } from '../StateMessage';
import type { CameraProblem } from './useCameraSession';

export const CAMERA_PROBLEMS = {
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message:
      'Allow the camera in Settings to take photos here. You can still choose photos from the gallery.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera found',
    message: 'This device has no back camera. You can still choose photos from the gallery.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'The camera stopped',
    message: 'Your shots are safe. Close any other app that uses the camera, then try again.',
  },
} satisfies Record<CameraProblem, ComponentProps<typeof StateMessage>>;
