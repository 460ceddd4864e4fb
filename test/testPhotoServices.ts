import { decode, encode, type RawImageData } from 'jpeg-js';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useImperativeHandle } from 'react';

import type { CameraService, CameraViewProps } from '@/services/camera';
import type { GalleryService, ImageService } from '@/services/images';

import { createJpeg } from './createJpeg';

export interface TestPhotoServices {
  camera: CameraService & { requestPermission: jest.Mock<Promise<boolean>, []> };
  gallery: jest.Mocked<GalleryService>;
  images: ImageService;
}

type Bitmap = RawImageData<Uint8Array>;

const BYTES_PER_PIXEL = 4;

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

/** The image service decodes and rotates real pixels. It ignores `maxSide`: test images are small. */
export const createTestPhotoServices = (files: Map<string, Uint8Array>): TestPhotoServices => {
  let captureCount = 0;
  const capturePhoto = async (): Promise<string> => {
    captureCount += 1;
    return addTemporaryFile(files, createJpeg(captureCount * 4));
  };
  const CameraView = ({ ref, onStarted }: CameraViewProps): null => {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(onStarted, [onStarted]);
    return null;
  };

  return {
    camera: {
      requestPermission: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => undefined),
      CameraView,
    },
    gallery: {
      pickPhotos: jest.fn().mockResolvedValue([]),
      getPendingPhotos: jest.fn().mockResolvedValue([]),
    },
    images: {
      renderJpeg: async (sourceUri, { rotation }) => {
        let bitmap: Bitmap = decode(files.get(sourceUri) ?? [], { useTArray: true });
        for (let degrees = 0; degrees < rotation; degrees += 90) bitmap = rotateClockwise(bitmap);
        const temporaryUri = addTemporaryFile(files, new Uint8Array(encode(bitmap, 95).data));
        return { temporaryUri, pixelWidth: bitmap.width, pixelHeight: bitmap.height };
      },
    },
  };
};
