import type { ComponentType, Ref } from 'react';

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraHandle {
  /** Resolves with the temporary URI of a JPEG. Rejects before `onStarted`. */
  capturePhoto: (flashMode: FlashMode) => Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  onStarted: () => void;
  onError: (error: Error) => void;
}

export interface CameraService {
  /** Asks the user when the system allows it. Resolves with whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  CameraView: ComponentType<CameraViewProps>;
}
