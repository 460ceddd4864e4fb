import { formatCount } from '@/helpers/formatCount';
import type { Services } from '@/services/services';
import { requestConfirmation } from '@/stores/dialog.store';
import { getPhotoQueue, usePhotoQueueStore } from '@/stores/photoQueue.store';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { useSelectionStore } from '@/stores/selection.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewportStore } from '@/stores/viewport.store';
import { replacePictureMedia } from '@/workbook/commands/editPicture';
import {
  type InsertOptions,
  insertPhotos,
  type PhotoInsertion,
} from '@/workbook/commands/insertPhotos';
import { getTargetLabel } from '@/workbook/forms/targetLabel';
import { findPicturesInArea } from '@/workbook/pictures';
import type { Sheet } from '@/workbook/workbook';

import { runCommand } from '../commands/runCommand';
import { closePhotoQueue, getQueueSheet } from './photoQueue';
import { preparePhotos } from './preparePhotos';
import {
  findReplacedFloatingPicture,
  formatTargetList,
  getTargetRange,
  listEmptyRanges,
  listFilledTargets,
} from './queueTargets';

const confirmReplacement = async (queue: PhotoQueue): Promise<boolean> => {
  const sheet = getQueueSheet(queue);
  const occupiedTargets = listFilledTargets(queue).filter((targetRange) =>
    findPicturesInArea(sheet, targetRange).some(({ id }) => id !== queue.replacedPictureId),
  );
  if (occupiedTargets.length === 0) return true;
  const isSingle = occupiedTargets.length === 1;
  return requestConfirmation({
    title: `Replace ${formatCount(occupiedTargets.length, 'photo')}?`,
    message: `${formatTargetList(occupiedTargets)} already ${isSingle ? 'has a photo' : 'have photos'}. You can undo this afterwards.`,
    icon: 'image-sync-outline',
    severity: 'warning',
    confirmLabel: 'Replace',
  });
};

const listInsertions = (sheet: Sheet, queue: PhotoQueue): PhotoInsertion[] =>
  queue.photos.map(({ id, targetIndex, rendition }) => {
    if (!rendition) throw new Error(`photo ${id} has no rendition`);
    const targetRange = getTargetRange(queue, targetIndex);
    return { targetRange, file: rendition.file, description: getTargetLabel(sheet, targetRange) };
  });

const runInsertCommand = (
  services: Services,
  queue: PhotoQueue,
  options: InsertOptions,
): Promise<boolean> =>
  runCommand(services, (_activeSheet, workbook) => {
    const sheet = getQueueSheet(queue);
    const insertions = listInsertions(sheet, queue);
    const floatingPicture = findReplacedFloatingPicture(sheet, queue);
    return floatingPicture && insertions[0]
      ? replacePictureMedia(workbook, sheet, floatingPicture.id, insertions[0].file)
      : insertPhotos(workbook, sheet, insertions, options);
  });

const selectEmptyTargets = (queue: PhotoQueue): void => {
  const { selectRanges, setAddingCells } = useSelectionStore.getState();
  const emptyRanges = listEmptyRanges(queue);
  setAddingCells(false);
  if (emptyRanges.length > 0) selectRanges(emptyRanges);
};

const revealFirstPhoto = (queue: PhotoQueue): void => {
  const [range] = listFilledTargets(queue);
  if (range) useViewportStore.getState().requestReveal(queue.sheetId, range);
};

const insertQueuedPhotos = async (services: Services, options: InsertOptions): Promise<boolean> => {
  const queue = (await preparePhotos(services)) && getPhotoQueue();
  if (!queue || !(await confirmReplacement(queue))) return false;
  if (!(await runInsertCommand(services, queue, options))) return false;
  useSettingsStore.getState().setLastPhotoSize(options.size);
  selectEmptyTargets(queue);
  if (options.enlargedCellSize) revealFirstPhoto(queue);
  await closePhotoQueue(services);
  return true;
};

/** Inserts the queued photos as one undo step and closes the queue. Resolves with whether it did. */
export const confirmPhotos = async (
  services: Services,
  options: InsertOptions,
): Promise<boolean> => {
  const { isConfirming, setConfirming } = usePhotoQueueStore.getState();
  if (isConfirming) return false;
  setConfirming(true);
  try {
    return await insertQueuedPhotos(services, options);
  } finally {
    setConfirming(false);
  }
};
