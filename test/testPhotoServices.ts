import { decode, encode, type RawImageData } from 'jpeg-js';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraHandle, CameraService, CameraViewProps } from '@/services/camera';
import type { GalleryService, ImageService } from '@/services/images';

import { createJpeg, readExifOrientation } from './createJpeg';

export interface TestPhotoServices {
  camera: jest.Mocked<Omit<CameraService, 'CameraView'> & CameraHandle> & {
    CameraView: jest.Mock<null, [CameraViewProps]>;
  };
  gallery: jest.Mocked<GalleryService>;
  images: jest.Mocked<ImageService>;
}

type Bitmap = RawImageData<Uint8Array>;

const BYTES_PER_PIXEL = 4;

/** The clockwise turn that each unmirrored EXIF orientation asks for. */
const EXIF_ROTATIONS: Record<number, number> = { 3: 180, 6: 90, 8: 270 };

const rotateClockwise = ({ width, height, data }: Bitmap): Bitmap => {
  const rotatedData = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      rotatedData.set(
        data.subarray(offset, offset + BYTES_PER_PIXEL),
        (x * height + height - 1 - y) * BYTES_PER_PIXEL,
      );
    }
  }
  return { width: height, height: width, data: rotatedData };
};

/** Stores `bytes` as a file that the camera or the gallery could return, and returns its URI. */
export const addTemporaryFile = (files: Map<string, Uint8Array>, bytes: Uint8Array): string => {
  const uri = uniqueId('temporary/');
  files.set(uri, bytes);
  return uri;
};

const createTestCameraService = (files: Map<string, Uint8Array>): TestPhotoServices['camera'] => {
  let captureCount = 0;
  const handle: jest.Mocked<CameraHandle> = {
    capturePhoto: jest.fn().mockImplementation(async () => {
      captureCount += 1;
      return addTemporaryFile(files, createJpeg(captureCount * 4));
    }),
    focusAtPoint: jest.fn().mockResolvedValue(true),
  };
  const TestCameraView = ({ ref, isActive, onStarted, onStopped }: CameraViewProps): null => {
    const reportState = useEffectEvent(() => (isActive ? onStarted() : onStopped()));
    useImperativeHandle(ref, () => handle);
    useEffect(() => reportState(), [isActive]);
    return null;
  };
  return {
    ...handle,
    hasPermission: jest.fn().mockReturnValue(true),
    requestPermission: jest.fn().mockResolvedValue(true),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    getCapabilities: jest
      .fn()
      .mockResolvedValue({ hasFlash: true, hasTorch: true, minZoom: 1, maxZoom: 8 }),
    CameraView: jest.fn(TestCameraView),
  };
};

/** Decodes and rotates real JPEG pixels. It ignores `maxSide`, because test images are small. */
const createTestImageService = (files: Map<string, Uint8Array>): jest.Mocked<ImageService> => ({
  renderImage: jest.fn(async (sourceUri, { rotation }) => {
    const bytes = files.get(sourceUri) ?? new Uint8Array();
    const totalRotation = (EXIF_ROTATIONS[readExifOrientation(bytes)] ?? 0) + rotation;
    let bitmap: Bitmap = decode(bytes, { useTArray: true });
    for (let degrees = 0; degrees < totalRotation; degrees += 90) bitmap = rotateClockwise(bitmap);
    const temporaryUri = addTemporaryFile(files, new Uint8Array(encode(bitmap, 95).data));
    return { temporaryUri, pixelWidth: bitmap.width, pixelHeight: bitmap.height };
  }),
});

/** The camera's shots are uniformly gray, with the levels 4, 8, 12 and so on. */
export const createTestPhotoServices = (files: Map<string, Uint8Array>): TestPhotoServices => ({
  camera: createTestCameraService(files),
  gallery: {
    pickPhotos: jest.fn().mockResolvedValue([]),
    getPendingPhotos: jest.fn().mockResolvedValue([]),
  },
  images: createTestImageService(files),
});
