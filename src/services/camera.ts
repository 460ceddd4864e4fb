import type { ComponentType, Ref } from 'react';

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraCapabilities {
  hasFlash: boolean;
  hasTorch: boolean;
  /** Zoom factors, where 1 is the main lens. */
  minZoom: number;
  maxZoom: number;
}

/** In px from the top-left corner of the camera view. */
export interface FocusPoint {
  x: number;
  y: number;
}

export interface CameraHandle {
  /** Resolves with the temporary URI of a JPEG. Rejects before `onStarted`. */
  capturePhoto: (flashMode: FlashMode) => Promise<string>;
  /** Resolves with false when the lens cannot focus there, or a later request took over. */
  focusAtPoint: (point: FocusPoint) => Promise<boolean>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  zoom: number;
  /** Called whenever the camera becomes ready, also after an interruption. */
  onStarted: () => void;
  onStopped: () => void;
  /** The camera has failed, and works again only in a new view. */
  onError: (error: Error) => void;
}

export interface CameraService {
  hasPermission: () => boolean;
  /** Asks the user when the system allows it. Resolves with whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Resolves with null when the device has no back camera. */
  getCapabilities: () => Promise<CameraCapabilities | null>;
  CameraView: ComponentType<CameraViewProps>;
}
