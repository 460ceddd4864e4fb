import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useWorkbookStore } from '@/stores/workbook.store';

import { OVERLAY_OPTIONS } from './overlayOptions';
import { useStackScreenOptions } from './useStackScreenOptions';

/** Every other route under `app/workbook/` is a picker or a dialog over the grid. */
const FULL_SCREEN_ROUTE_NAMES = ['index', 'camera', 'preview', 'viewer'];

/** Mounts the workbook's routes while a workbook is open, and returns to Home when none is. */
export const WorkbookLayout = (): ReactNode => {
  const draftId = useWorkbookStore(({ session }) => session?.draftId);
  const screenOptions = useStackScreenOptions();

  useEffect(() => {
    if (!draftId) router.dismissTo('/');
  }, [draftId]);

  if (!draftId) return null;
  return (
    <Stack
      key={draftId}
      screenOptions={({ route }) =>
        FULL_SCREEN_ROUTE_NAMES.includes(route.name)
          ? screenOptions
          : { ...screenOptions, ...OVERLAY_OPTIONS }
      }
    />
  );
};
