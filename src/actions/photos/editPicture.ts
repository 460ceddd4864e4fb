import { addRotation, type Rotation } from '@/services/images';
import type { Services } from '@/services/services';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { deletePicture, replacePictureMedia, resizePicture } from '@/workbook/commands/editPicture';
import type { MediaReference, PhotoFile, PhotoSize, Picture } from '@/workbook/drawing';
import { findPicture } from '@/workbook/pictures';

import { confirmProtectedChange } from '../commands/confirmProtectedChange';
import { showUndoToast } from '../commands/history';
import { runCommand } from '../commands/runCommand';
import { runWithProgress } from '../runWithProgress';
import { showPhotoFailure } from './photoErrors';
import { classifyProcessingError, createPhotoFile, deleteTemporaryFile } from './photoFiles';
import { FULL_SIZE_MAX_SIDE, readMediaFile } from './thumbnails';

interface RotationSource {
  picture: Picture;
  /** From the pixels of `picture.media` to what is on screen. */
  rotation: Rotation;
}

/** Each further turn starts again from the unrotated media, so compression loss does not add up. */
const rotationSources = new WeakMap<MediaReference, RotationSource>();

const confirmPictureChange = (): Promise<boolean> => confirmProtectedChange({ kind: 'pictures' });

/** Runs `readFile` on the picture's media while input is blocked. Resolves with null on failure. */
const readPicture = <Result>(
  services: Services,
  { media }: Picture,
  readFile: (uri: string) => Promise<Result>,
): Promise<Result | null> =>
  runWithProgress('Preparing the photo', ({ disableCancel }) => {
    disableCancel();
    return readMediaFile(services, media, readFile);
  }).catch((error: unknown) => {
    showPhotoFailure(classifyProcessingError(error), 'The picture is unchanged.');
    return null;
  });

const createRotatedFile = async (
  services: Services,
  { picture, rotation }: RotationSource,
): Promise<PhotoFile | null> => {
  const { media, photo, crop, isFlippedHorizontally, isFlippedVertically } = picture;
  if (rotation === 0 && media.kind === 'photo' && photo) return { ...media, ...photo };
  const transforms = { rotation, crop, isFlippedHorizontally, isFlippedVertically };
  const options = { ...transforms, maxSide: FULL_SIZE_MAX_SIDE };
  const result = await readPicture(services, picture, (uri) =>
    createPhotoFile(services, getSession().draftId, uri, options),
  );
  return result?.file ?? null;
};

/** Turns the pixels of `picture` 90° clockwise, as one undo step. */
export const rotatePicture = async (services: Services, picture: Picture): Promise<void> => {
  if (!(await confirmPictureChange())) return;
  const drawnRotation = addRotation(0, Math.round((picture.rotation ?? 0) / 90) * 90);
  const previousSource = rotationSources.get(picture.media) ?? { picture, rotation: drawnRotation };
  const source = { ...previousSource, rotation: addRotation(previousSource.rotation, 90) };
  const file = await createRotatedFile(services, source);
  if (!file) return;
  const isRotated = await runCommand(services, (sheet, workbook) =>
    replacePictureMedia(workbook, sheet, picture.id, file),
  );
  const rotatedPicture = findPicture(getActiveSheet(), picture.id);
  if (isRotated && rotatedPicture) rotationSources.set(rotatedPicture.media, source);
};

const measurePicture = (
  services: Services,
  picture: Picture,
): Promise<Pick<PhotoFile, 'pixelWidth' | 'pixelHeight'> | null> =>
  readPicture(services, picture, async (uri) => {
    const options = { maxSide: FULL_SIZE_MAX_SIDE, rotation: 0, format: 'jpeg' } as const;
    const { temporaryUri, ...pixelSize } = await services.images.renderImage(uri, options);
    await deleteTemporaryFile(services, getSession().draftId, temporaryUri);
    return pixelSize;
  });

export const changePictureSize = async (
  services: Services,
  picture: Picture,
  size: PhotoSize,
): Promise<void> => {
  if (!(await confirmPictureChange())) return;
  const pixelSize = picture.photo ?? (await measurePicture(services, picture));
  if (!pixelSize) return;
  await runCommand(services, (sheet) => resizePicture(sheet, picture.id, { ...pixelSize, size }));
};

export const removePicture = async (services: Services, picture: Picture): Promise<void> => {
  if (!(await confirmPictureChange())) return;
  const isDeleted = await runCommand(services, (sheet) => deletePicture(sheet, picture.id));
  if (isDeleted) showUndoToast(services, 'Photo deleted');
};
