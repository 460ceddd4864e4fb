import { parseRange } from '@test/workbooks';

import {
  applyPhotoQueueEvent,
  isPhotoQueueResumable,
  type PhotoQueue,
  type PhotoQueueEvent,
} from './photoQueueEvents';

const START_EVENT: PhotoQueueEvent = {
  type: 'started',
  sheetId: 'sheet',
  targets: ['B2', 'B3', 'B4', 'B5'].map(parseRange),
  replacedPictureId: null,
};

const replayEvents = (...events: PhotoQueueEvent[]): PhotoQueue | null =>
  [START_EVENT, ...events].reduce(applyPhotoQueueEvent, null);

const addPhoto = (photoId: string, targetIndex: number): PhotoQueueEvent => ({
  type: 'photoAdded',
  photoId,
  targetIndex,
});

const skipTarget = (targetIndex: number): PhotoQueueEvent => ({
  type: 'targetSkipped',
  targetIndex,
});

const listPhotos = (queue: PhotoQueue | null) =>
  queue?.photos.map(({ id, targetIndex }) => [id, targetIndex]);

it('moves to the next target after a shot', () => {
  expect(replayEvents(addPhoto('a', 0))?.currentTargetIndex).toBe(1);
});

it('has no current target once every target is filled or skipped', () => {
  const queue = replayEvents(addPhoto('a', 0), skipTarget(1), skipTarget(2), addPhoto('b', 3));
  expect(queue?.currentTargetIndex).toBeNull();
});

it('replaces the photo of a target that is retaken', () => {
  const queue = replayEvents(addPhoto('a', 0), addPhoto('b', 1), addPhoto('c', 0));
  expect(listPhotos(queue)).toEqual([
    ['c', 0],
    ['b', 1],
  ]);
});

it('passes a skipped target when it returns from a retake', () => {
  const queue = replayEvents(addPhoto('a', 0), skipTarget(1), addPhoto('b', 2), addPhoto('c', 0));
  expect(queue?.currentTargetIndex).toBe(3);
});

it('returns to the first empty target after a jump to the last', () => {
  expect(replayEvents(addPhoto('a', 0), addPhoto('b', 3))?.currentTargetIndex).toBe(1);
});

it('exchanges the targets of swapped photos', () => {
  const queue = replayEvents(addPhoto('a', 0), addPhoto('b', 2), {
    type: 'photosSwapped',
    targetIndexes: [0, 2],
  });
  expect(listPhotos(queue)).toEqual([
    ['b', 0],
    ['a', 2],
  ]);
});

it('keeps the targets of the other photos when one is removed', () => {
  const queue = replayEvents(addPhoto('a', 0), addPhoto('b', 1), {
    type: 'photoRemoved',
    targetIndex: 0,
  });
  expect(listPhotos(queue)).toEqual([['b', 1]]);
});

it('turns a left rotation into 270 degrees', () => {
  const queue = replayEvents(addPhoto('a', 0), {
    type: 'photoRotated',
    photoId: 'a',
    degrees: -90,
  });
  expect(queue?.photos[0]?.rotation).toBe(270);
});

it('ignores an event that follows the end of the queue', () => {
  expect(replayEvents({ type: 'closed' }, addPhoto('a', 0))).toBeNull();
});

it('does not resume an empty queue', () => {
  expect(isPhotoQueueResumable(replayEvents())).toBe(false);
});
