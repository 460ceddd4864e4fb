import type { ReactNode } from 'react';
import { View } from 'react-native';

import { pickPhotos } from '@/actions/photos/pickPhotos';

import { Button } from '../Button';
import { useServices } from '../ServicesContext';
import { StateMessage } from '../StateMessage';
import { CAMERA_PROBLEMS } from './cameraProblems';
import type { CameraProblem } from './useCameraSession';

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  hasEmptyTargets: boolean;
  onRetry: () => void;
}

export const CameraProblemNotice = ({
  problem,
  hasEmptyTargets,
  onRetry,
}: CameraProblemNoticeProps): ReactNode => {
  const services = useServices();
  return (
    <StateMessage {...CAMERA_PROBLEMS[problem]} isError={problem === 'failed'}>
      <View className="mt-3 gap-2.5">
        {problem === 'failed' && <Button label="Try again" variant="primary" onPress={onRetry} />}
        {problem === 'denied' && (
          <Button
            label="Open settings"
            variant="primary"
            onPress={() => void services.camera.openSystemSettings()}
          />
        )}
        {hasEmptyTargets && (
          <Button
            label="Choose from gallery"
            icon="image-multiple-outline"
            variant={problem === 'unavailable' ? 'primary' : 'secondary'}
            onPress={() => void pickPhotos(services)}
          />
        )}
      </View>
    </StateMessage>
  );
};
