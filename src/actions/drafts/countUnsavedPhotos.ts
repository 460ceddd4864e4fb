import uniqBy from 'lodash/uniqBy';

import { usePhotoQueueStore } from '@/stores/photoQueue.store';
import { countQueuedPhotos } from '@/stores/photoQueueEvents';
import { getSession, type Session } from '@/stores/workbook.store';
import type { Workbook } from '@/workbook/workbook';

const listInsertedPhotos = (workbook: Workbook): { pictureId: string; contentHash: string }[] =>
  workbook.sheets
    .flatMap(({ overlay }) => [...overlay.pictures.values()])
    .filter((edit) => edit !== 'deleted')
    .flatMap(({ id, media }) =>
      media.kind === 'photo' ? [{ pictureId: id, contentHash: media.contentHash }] : [],
    );

/** Counts the photos in the workbook that the saved file lacks. Copying a sheet adds none. */
export const countInsertedPhotos = ({ workbook, savedWorkbook }: Session): number => {
  const savedHashes = new Set(listInsertedPhotos(savedWorkbook).map((photo) => photo.contentHash));
  const photos = listInsertedPhotos(workbook).filter(
    (photo) => !savedHashes.has(photo.contentHash),
  );
  return uniqBy(photos, ({ pictureId, contentHash }) => `${pictureId}/${contentHash}`).length;
};

/** Counts the inserted and queued photos that discarding the open session would lose. */
export const countUnsavedPhotos = (): number =>
  countInsertedPhotos(getSession()) + countQueuedPhotos(usePhotoQueueStore.getState().queue);
