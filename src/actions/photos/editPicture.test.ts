import { createOrientedJpeg } from '@test/createJpeg';
import { answerDialog } from '@test/dialogs';
import { buildPhotoForm } from '@test/photoForm';
import {
  confirmKeepRatio,
  getFirstPicture,
  listSavedPhotos,
  openQueue,
  pickFromGallery,
} from '@test/photoSession';
import { openTestSession } from '@test/session';
import type { TestDevice } from '@test/testDevice';

import { changePictureSize, removePicture, rotatePicture } from './editPicture';

const openWithInsertedPhoto = async (): Promise<TestDevice> => {
  const device = await openQueue('B2');
  await pickFromGallery(device, createOrientedJpeg(1));
  await confirmKeepRatio(device);
  return device;
};

const openWithForeignPicture = async (): Promise<TestDevice> =>
  openTestSession(await buildPhotoForm({ pictureRange: 'B2:B2' }));

const rotateRepeatedly = async ({ services }: TestDevice, turnCount: number): Promise<void> => {
  for (let turn = 0; turn < turnCount; turn += 1) await rotatePicture(services, getFirstPicture());
};

describe.each([
  { kind: 'an inserted photo', openWorkbook: openWithInsertedPhoto },
  { kind: "another program's picture", openWorkbook: openWithForeignPicture },
])('$kind', ({ openWorkbook }) => {
  it('turns clockwise', async () => {
    const device = await openWorkbook();
    await rotateRepeatedly(device, 1);
    expect(await listSavedPhotos(device)).toMatchObject([
      { quadrants: 'yellow red green blue', pixelSize: [48, 64] },
    ]);
  });

  it('renders each turn from the unrotated media', async () => {
    const device = await openWorkbook();
    await rotateRepeatedly(device, 3);
    expect(device.services.images.renderImage.mock.lastCall?.[1].rotation).toBe(270);
    expect(await listSavedPhotos(device)).toMatchObject([{ quadrants: 'green blue yellow red' }]);
  });

  it('takes its pixel size in Original mode', async () => {
    const device = await openWorkbook();
    await changePictureSize(device.services, getFirstPicture(), { sizeMode: 'original' });
    expect(await listSavedPhotos(device)).toMatchObject([
      { bounds: { x: 0, y: 0, width: 64, height: 48 } },
    ]);
  });

  it('is deleted', async () => {
    const device = await openWorkbook();
    await removePicture(device.services, getFirstPicture());
    expect(await listSavedPhotos(device)).toEqual([]);
  });
});

it('returns to the same file after four turns', async () => {
  const device = await openWithInsertedPhoto();
  const { media } = getFirstPicture();
  await rotateRepeatedly(device, 4);
  expect(getFirstPicture().media).toEqual(media);
});

it('explains why an undecodable picture is not rotated', async () => {
  const device = await openWithForeignPicture();
  device.services.images.renderImage.mockRejectedValueOnce(new Error('Failed to load an image'));
  const [, dialog] = await Promise.all([rotateRepeatedly(device, 1), answerDialog('OK')]);
  expect(dialog.title).toBe("This picture can't be read");
});

it('keeps a picture that is protected', async () => {
  const device = await openTestSession(
    await buildPhotoForm({ pictureRange: 'B2:B2', isProtected: true }),
  );
  await Promise.all([removePicture(device.services, getFirstPicture()), answerDialog('OK')]);
  expect(await listSavedPhotos(device)).toHaveLength(1);
});
