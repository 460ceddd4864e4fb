import type { Services } from '@/services/services';
import { getPhotoQueue } from '@/stores/photoQueue.store';
import type { PhotoQueueStep } from '@/stores/photoQueueEvents';
import { useSelectionStore } from '@/stores/selection.store';
import { dismissToast, showToast } from '@/stores/toast.store';
import { getActiveSheet } from '@/stores/workbook.store';
import type { Picture } from '@/workbook/drawing';
import { listPhotoTargets } from '@/workbook/photoTargets';
import type { Range } from '@/workbook/range';
import { isSheetLoaded } from '@/workbook/workbook';

import { confirmProtectedChange } from '../commands/confirmProtectedChange';
import { dispatchQueueEvent } from './photoQueue';
import { getPictureRange } from './queueTargets';

/** More photos than this exceed `MAX_FILE_BYTES` even at the smallest photo size. */
const MAX_TARGET_COUNT = 5000;

/** Resolves with the step to open, or with null when the sheet's protection forbids pictures. */
const startPhotoQueue = async (
  services: Services,
  targets: Range[],
  replacedPictureId: string | null,
): Promise<PhotoQueueStep | null> => {
  // An error screen can leave a queue open behind the grid. Its photos come first.
  const openQueue = getPhotoQueue();
  if (openQueue?.photos.length) return openQueue.step;

  const sheetId = getActiveSheet().id;
  if (!(await confirmProtectedChange({ kind: 'pictures' }))) return null;
  // The Undo of an earlier toast must not change the sheet under the queue.
  dismissToast();
  await dispatchQueueEvent(services, { type: 'started', sheetId, targets, replacedPictureId });
  return 'source';
};

/** Starts a queue for the selected cells. */
export const startInsertion = async (services: Services): Promise<PhotoQueueStep | null> => {
  const sheet = getActiveSheet();
  const { ranges } = useSelectionStore.getState();
  const hasCells = sheet.source.kind === 'worksheet' && isSheetLoaded(sheet);
  const targets = hasCells ? listPhotoTargets(sheet, ranges, MAX_TARGET_COUNT) : [];
  if (targets.length > 0) return startPhotoQueue(services, targets, null);
  showToast('Select the cells that the photos should go in');
  return null;
};

/** Starts a queue for one photo that will replace `picture`. */
export const startReplacement = (
  services: Services,
  picture: Picture,
): Promise<PhotoQueueStep | null> =>
  startPhotoQueue(services, [getPictureRange(getActiveSheet(), picture)], picture.id);
