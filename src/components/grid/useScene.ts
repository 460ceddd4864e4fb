import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { PixelRatio } from 'react-native';

import { useStaleCellsStore } from '@/stores/staleCells.store';
import { useThumbnailsStore } from '@/stores/thumbnails.store';
import { useViewportStore } from '@/stores/viewport.store';
import { useSession, useWorkbookStore } from '@/stores/workbook.store';
import type { GridFrame } from '@/workbook/layout/gridMetrics';
import { createInitialView, createSavedViewport } from '@/workbook/layout/initialView';
import type { SceneGeometry } from '@/workbook/layout/scene';
import { SceneController } from '@/workbook/layout/sceneController';
import type { Sheet } from '@/workbook/workbook';

const useSaveViewportOnUnmount = (controller: SceneController, sheetId: string): void => {
  const draftId = useSession((session) => session.draftId);
  useEffect(
    () => () => {
      // Once the workbook is closed, the store belongs to the next one.
      if (useWorkbookStore.getState().session?.draftId !== draftId) return;
      useViewportStore.getState().saveViewport(sheetId, createSavedViewport(controller.getView()));
    },
    [controller, draftId, sheetId],
  );
};

const useSceneGeometry = ({ subscribe, getScene }: SceneController): SceneGeometry => ({
  layout: useSyncExternalStore(subscribe, () => getScene().layout),
  metrics: useSyncExternalStore(subscribe, () => getScene().metrics),
  zoom: useSyncExternalStore(subscribe, () => getScene().zoom),
});

/** The scene of one sheet, starting where that sheet was last shown. `sheet.id` must not change. */
export const useScene = (
  sheet: Sheet,
  frame: GridFrame,
): { geometry: SceneGeometry; controller: SceneController } => {
  const staleCells = useStaleCellsStore((state) => state.staleCells.get(sheet.id));
  const [controller] = useState(() => {
    const savedViewport = useViewportStore.getState().savedViewports[sheet.id];
    const view = createInitialView(sheet, frame.size.width, savedViewport);
    const pixelRatio = PixelRatio.get();
    return new SceneController({ ...view, frame, staleCells, pixelRatio, isPinching: false });
  });

  useLayoutEffect(
    () => controller.setContent(sheet, staleCells, frame),
    [controller, sheet, staleCells, frame],
  );
  useLayoutEffect(
    () =>
      useThumbnailsStore.subscribe(({ lastRequest }) =>
        controller.setLoadingPictures(lastRequest !== null),
      ),
    [controller],
  );
  useSaveViewportOnUnmount(controller, sheet.id);

  return { geometry: useSceneGeometry(controller), controller };
};
