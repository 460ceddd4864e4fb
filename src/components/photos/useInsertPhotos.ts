import { router } from 'expo-router';

import { startInsertion } from '@/actions/photos/startPhotoQueue';

import { useServices } from '../ServicesContext';
import { STEP_ROUTES } from './stepRoutes';

/** Returns the handler of the Insert buttons, which starts a photo queue for the selection. */
export const useInsertPhotos = (): (() => void) => {
  const services = useServices();
  const openPhotoSource = async (): Promise<void> => {
    const step = await startInsertion(services);
    // Unlike `push`, `navigate` opens one sheet for a double tap.
    if (step) router.navigate(STEP_ROUTES[step]);
  };
  return () => void openPhotoSource();
};
