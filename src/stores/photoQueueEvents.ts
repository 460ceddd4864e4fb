import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { addRotation, type Rotation, ROTATIONS } from '@/services/images';
import type { PhotoFile } from '@/workbook/drawing';
import type { Range } from '@/workbook/range';
import { photoFileSchema, rangeSchema } from '@/workbook/schemas';

const stepSchema = z.enum(['source', 'camera', 'preview']);

/** The screen that a queue is on. */
export type PhotoQueueStep = z.infer<typeof stepSchema>;

/** The JPEG made from an original, and the user's rotation that its pixels have. */
export interface Rendition {
  file: PhotoFile;
  rotation: Rotation;
}

export interface QueuedPhoto {
  /** The file name of the original in the draft's queue directory. */
  id: string;
  /** An index into `PhotoQueue.targets`. */
  targetIndex: number;
  /** The user's rotation, on top of the EXIF orientation. */
  rotation: Rotation;
  /** Null until the photo is processed. */
  rendition: Rendition | null;
}

/** The photos that have been taken or picked for a selection, and not yet inserted. */
export interface PhotoQueue {
  sheetId: string;
  /** The cells and merged areas to fill, in order. */
  targets: readonly Range[];
  /** The picture that Replace was chosen for. */
  replacedPictureId: string | null;
  step: PhotoQueueStep;
  hasUsedCamera: boolean;
  isPickerOpen: boolean;
  /** Ordered by `targetIndex`, with at most one photo for a target. */
  photos: readonly QueuedPhoto[];
  /** The target of the next shot, or null when every target is filled or skipped. */
  currentTargetIndex: number | null;
  skippedTargetIndexes: readonly number[];
  /** The photo files that this queue added to the draft, which no earlier patch refers to. */
  createdHashes: readonly string[];
}

/** Drafts store these events, so a change to their shape needs a draft format migration. */
export const photoQueueEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('started'),
    sheetId: z.string(),
    targets: z.array(rangeSchema),
    replacedPictureId: z.string().nullable(),
  }),
  z.object({ type: z.literal('stepChanged'), step: stepSchema }),
  z.object({ type: z.literal('pickerToggled'), isPickerOpen: z.boolean() }),
  z.object({ type: z.literal('targetSelected'), targetIndex: z.int() }),
  z.object({ type: z.literal('targetSkipped'), targetIndex: z.int() }),
  z.object({ type: z.literal('photoAdded'), photoId: z.string(), targetIndex: z.int() }),
  z.object({
    type: z.literal('photoProcessed'),
    photoId: z.string(),
    rendition: z.object({ file: photoFileSchema, rotation: z.literal(ROTATIONS) }),
    isNewFile: z.boolean(),
  }),
  z.object({ type: z.literal('photoRotated'), photoId: z.string(), degrees: z.literal([90, -90]) }),
  z.object({ type: z.literal('photoRemoved'), targetIndex: z.int() }),
  z.object({ type: z.literal('photosSwapped'), targetIndexes: z.tuple([z.int(), z.int()]) }),
  z.object({ type: z.literal('closed') }),
]);

export type PhotoQueueEvent = z.infer<typeof photoQueueEventSchema>;

type StartedEvent = Extract<PhotoQueueEvent, { type: 'started' }>;

const createQueue = ({ sheetId, targets, replacedPictureId }: StartedEvent): PhotoQueue => ({
  sheetId,
  targets,
  replacedPictureId,
  step: 'source',
  hasUsedCamera: false,
  isPickerOpen: false,
  photos: [],
  currentTargetIndex: 0,
  skippedTargetIndexes: [],
  createdHashes: [],
});

/** Moves to the first target that is neither filled nor skipped, wrapping around from `startIndex`. */
const advanceTarget = (queue: PhotoQueue, startIndex: number): PhotoQueue => {
  const { targets, photos, skippedTargetIndexes } = queue;
  const filledIndexes = photos.map(({ targetIndex }) => targetIndex);
  const visitedIndexes = new Set([...filledIndexes, ...skippedTargetIndexes]);
  for (let offset = 0; offset < targets.length; offset += 1) {
    const targetIndex = (startIndex + offset) % targets.length;
    if (!visitedIndexes.has(targetIndex)) return { ...queue, currentTargetIndex: targetIndex };
  }
  return { ...queue, currentTargetIndex: null };
};

const skipTarget = (queue: PhotoQueue, targetIndex: number): PhotoQueue => {
  const skippedTargetIndexes = [...queue.skippedTargetIndexes, targetIndex];
  return advanceTarget({ ...queue, skippedTargetIndexes }, targetIndex);
};

const removePhoto = (queue: PhotoQueue, targetIndex: number): PhotoQueue => ({
  ...queue,
  photos: queue.photos.filter((photo) => photo.targetIndex !== targetIndex),
  currentTargetIndex: targetIndex,
});

const addPhoto = (queue: PhotoQueue, id: string, targetIndex: number): PhotoQueue => {
  const photo: QueuedPhoto = { id, targetIndex, rotation: 0, rendition: null };
  const photos = [
    ...queue.photos.filter((other) => other.targetIndex < targetIndex),
    photo,
    ...queue.photos.filter((other) => other.targetIndex > targetIndex),
  ];
  return advanceTarget({ ...queue, photos }, targetIndex);
};

const updatePhoto = (
  queue: PhotoQueue,
  photoId: string,
  getChanges: (photo: QueuedPhoto) => Partial<QueuedPhoto>,
): PhotoQueue => ({
  ...queue,
  photos: queue.photos.map((photo) =>
    photo.id === photoId ? { ...photo, ...getChanges(photo) } : photo,
  ),
});

const swapPhotos = (queue: PhotoQueue, [firstIndex, secondIndex]: [number, number]): PhotoQueue => {
  const photos = queue.photos.map((photo) => {
    if (photo.targetIndex === firstIndex) return { ...photo, targetIndex: secondIndex };
    return photo.targetIndex === secondIndex ? { ...photo, targetIndex: firstIndex } : photo;
  });
  return { ...queue, photos: sortBy(photos, 'targetIndex') };
};

/** Serves both the live queue and the replay of a draft's journal. */
export const applyPhotoQueueEvent = (
  queue: PhotoQueue | null,
  event: PhotoQueueEvent,
): PhotoQueue | null => {
  if (event.type === 'started') return createQueue(event);
  if (!queue || event.type === 'closed') return null;
  switch (event.type) {
    case 'stepChanged': {
      const hasUsedCamera = queue.hasUsedCamera || event.step === 'camera';
      return { ...queue, step: event.step, hasUsedCamera };
    }
    case 'pickerToggled':
      return { ...queue, isPickerOpen: event.isPickerOpen };
    case 'targetSelected':
      return { ...queue, currentTargetIndex: event.targetIndex };
    case 'targetSkipped':
      return skipTarget(queue, event.targetIndex);
    case 'photoAdded':
      return addPhoto(queue, event.photoId, event.targetIndex);
    case 'photoProcessed': {
      const { photoId, rendition, isNewFile } = event;
      const createdHashes = queue.createdHashes.concat(isNewFile ? rendition.file.contentHash : []);
      return updatePhoto({ ...queue, createdHashes }, photoId, () => ({ rendition }));
    }
    case 'photoRotated':
      return updatePhoto(queue, event.photoId, ({ rotation }) => ({
        rotation: addRotation(rotation, event.degrees),
      }));
    case 'photoRemoved':
      return removePhoto(queue, event.targetIndex);
    case 'photosSwapped':
      return swapPhotos(queue, event.targetIndexes);
  }
};

export const countQueuedPhotos = (queue: PhotoQueue | null): number => queue?.photos.length ?? 0;

/** True when `queue` holds photos, or when Android may still deliver the result of its picker. */
export const isPhotoQueueResumable = (queue: PhotoQueue | null): boolean =>
  queue !== null && (queue.photos.length > 0 || queue.isPickerOpen);

/** True when the rendition of `photo` has the rotation that the user chose. */
export const isProcessed = (photo: QueuedPhoto): boolean =>
  photo.rendition?.rotation === photo.rotation;

export const findPhotoAtTarget = (
  { photos }: PhotoQueue,
  targetIndex: number | null,
): QueuedPhoto | undefined => photos.find((photo) => photo.targetIndex === targetIndex);
