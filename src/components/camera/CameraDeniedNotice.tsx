import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Callout } from '../Callout';
import { useServices } from '../ServicesContext';
import { CAMERA_PROBLEMS } from './cameraProblems';

export const CameraDeniedNotice = (): ReactNode => {
  const { camera } = useServices();
  const { title, message } = CAMERA_PROBLEMS.denied;
  return (
    <Callout title={title} message={message}>
      <Button label="Open settings" isCompact onPress={() => void camera.openSystemSettings()} />
    </Callout>
  );
};
