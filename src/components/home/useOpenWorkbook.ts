import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { openIncomingUrl } from '@/actions/open/openIncomingUrl';
import type { OpenOutcome } from '@/actions/open/openOutcome';
import type { Services } from '@/services/services';
import { getPhotoQueue } from '@/stores/photoQueue.store';
import { useWorkbookStore } from '@/stores/workbook.store';

import { useServices } from '../ServicesContext';

type OpenAction = (services: Services) => Promise<OpenOutcome>;

const navigateToOutcome = (outcome: OpenOutcome): void => {
  if (!outcome) return;
  // An incoming file can arrive on any screen, and Back from the workbook must lead to Home.
  if (router.canDismiss()) router.dismissTo('/');
  if (outcome === 'workbook') router.push('/workbook');
  else router.push(`/workbook/${outcome}`, { withAnchor: true });
};

/** Returns a function that runs an open action and shows its outcome. It ignores a double tap. */
export const useOpenWorkbook = (): ((openAction: OpenAction) => void) => {
  const services = useServices();
  const isOpeningRef = useRef(false);
  return (openAction) => {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    void openAction(services)
      .then(navigateToOutcome)
      .finally(() => {
        isOpeningRef.current = false;
      });
  };
};

/** Opens each file that another app hands over while the calling component is mounted. */
export const useIncomingFiles = (): void => {
  const services = useServices();
  useEffect(
    () =>
      services.documents.subscribeToIncomingUrls(
        (url) => void openIncomingUrl(services, url).then(navigateToOutcome),
      ),
    [services],
  );
};

/**
 * Returns to a workbook that is already open when Home mounts. Android recreates its activity to free
 * memory or to apply a new font size or language, which restarts the routes but keeps the stores.
 */
export const useReturnToWorkbook = (): void => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!useWorkbookStore.getState().session || !navigation.isFocused()) return;
    const step = getPhotoQueue()?.step ?? 'source';
    navigateToOutcome(step === 'source' ? 'workbook' : step);
  }, [navigation]);
};
