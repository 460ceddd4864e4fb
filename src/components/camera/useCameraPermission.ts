import { useEffect, useState } from 'react';

import { useServices } from '../ServicesContext';
import { subscribeToAppState } from '../subscribeToAppState';

interface CameraPermission {
  /** `unknown` until a request is refused, because Android reports a first denial as undecided. */
  status: 'granted' | 'denied' | 'unknown';
  requestPermission: () => Promise<boolean>;
}

/** Notices a permission granted in the system's settings when the app returns to the foreground. */
export const useCameraPermission = (): CameraPermission => {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraPermission['status']>(() =>
    camera.hasPermission() ? 'granted' : 'unknown',
  );
  useEffect(
    () =>
      subscribeToAppState(() => {
        if (camera.hasPermission()) setStatus('granted');
      }),
    [camera],
  );

  const requestPermission = async (): Promise<boolean> => {
    const isGranted = await camera.requestPermission();
    setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  };
  return { status, requestPermission };
};
