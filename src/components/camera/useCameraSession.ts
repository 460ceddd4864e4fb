import { useEffect, useEffectEvent, useState } from 'react';

import type { CameraCapabilities, CameraViewProps } from '@/services/camera';

import { useServices } from '../ServicesContext';
import { useCameraPermission } from './useCameraPermission';

export type CameraProblem = 'denied' | 'unavailable' | 'failed';

export interface CameraSession {
  /** While it is set, no camera view is mounted. */
  problem: CameraProblem | null;
  isRunning: boolean;
  /** Null until the camera has been found. */
  capabilities: CameraCapabilities | null;
  viewHandlers: Pick<CameraViewProps, 'onStarted' | 'onStopped' | 'onError'>;
  restartCamera: () => void;
}

export const useCameraSession = (): CameraSession => {
  const { camera } = useServices();
  const permission = useCameraPermission();
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [deviceProblem, setDeviceProblem] = useState<CameraProblem | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const requestPermission = useEffectEvent(permission.requestPermission);

  useEffect(() => {
    // A resumed draft opens the camera directly, perhaps after a one-time permission has expired.
    if (permission.status === 'unknown') void requestPermission();
    if (permission.status !== 'granted' || deviceProblem) return;
    camera.getCapabilities().then(
      (result) => (result ? setCapabilities(result) : setDeviceProblem('unavailable')),
      () => setDeviceProblem('failed'),
    );
  }, [camera, permission.status, deviceProblem]);

  return {
    problem: permission.status === 'denied' ? 'denied' : deviceProblem,
    isRunning,
    capabilities,
    viewHandlers: {
      onStarted: () => setIsRunning(true),
      onStopped: () => setIsRunning(false),
      onError: () => {
        setIsRunning(false);
        setDeviceProblem('failed');
      },
    },
    restartCamera: () => setDeviceProblem(null),
  };
};
