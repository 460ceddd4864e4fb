import { act, render } from '@testing-library/react-native';
import { createElement, createRef } from 'react';
import type { CameraViewProps as NativeCameraProps } from 'react-native-vision-camera';

import type { CameraHandle } from './camera';
import { cameraService } from './camera.service';

const BACK_CAMERA = { hasFlash: true, hasTorch: true, minZoom: 0.5, maxZoom: 8 };

let mockDevice: typeof BACK_CAMERA | undefined;
let mockNativeProps: NativeCameraProps;
const mockCapturePhotoToFile = jest.fn().mockResolvedValue({ filePath: '/cache/shot.jpg' });

jest.mock('react-native-vision-camera', () => ({
  // Android still reports `not-determined` after a first denial.
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => false,
  },
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  getDefaultCameraDevice: async () => mockDevice,
  useCameraDevice: () => mockDevice,
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhotoToFile }),
  Camera: (props: NativeCameraProps) => {
    mockNativeProps = props;
    return null;
  },
}));

const renderCameraView = () => {
  const props = {
    ref: createRef<CameraHandle>(),
    isActive: true,
    isTorchOn: true,
    zoom: 2,
    onStarted: jest.fn(),
    onStopped: jest.fn(),
    onError: jest.fn(),
  };
  render(createElement(cameraService.CameraView, props));
  return props;
};

const startCamera = (): void => act(() => mockNativeProps.onStarted?.());

beforeEach(() => {
  mockDevice = BACK_CAMERA;
});

it('takes a denial from the result of the request', async () => {
  expect(await cameraService.requestPermission()).toBe(false);
});

it('has no permission while it is undecided', () => {
  expect(cameraService.hasPermission()).toBe(false);
});

it("reports the back camera's capabilities", async () => {
  expect(await cameraService.getCapabilities()).toEqual({
    hasFlash: true,
    hasTorch: true,
    minZoom: 0.5,
    maxZoom: 8,
  });
});

it('reports no capabilities without a back camera', async () => {
  mockDevice = undefined;
  expect(await cameraService.getCapabilities()).toBeNull();
});

it('returns a shot as a file URI', async () => {
  const { ref } = renderCameraView();
  expect(await ref.current?.capturePhoto('off')).toBe('file:///cache/shot.jpg');
});

it('captures with the flash mode', async () => {
  await renderCameraView().ref.current?.capturePhoto('auto');
  expect(mockCapturePhotoToFile).toHaveBeenLastCalledWith({ flashMode: 'auto' }, {});
});

it('sets neither zoom nor torch before the camera has started', () => {
  renderCameraView();
  expect(mockNativeProps).toMatchObject({ zoom: undefined, torchMode: undefined });
});

it('sets zoom and torch once the camera has started', () => {
  renderCameraView();
  startCamera();
  expect(mockNativeProps).toMatchObject({ zoom: 2, torchMode: 'on' });
});

it('leaves torchMode undefined on a device without a torch', () => {
  mockDevice = { ...BACK_CAMERA, hasTorch: false };
  renderCameraView();
  startCamera();
  expect(mockNativeProps.torchMode).toBeUndefined();
});

it('reports a session error', () => {
  const { onError } = renderCameraView();
  mockNativeProps.onError?.(new Error('Camera is disabled'));
  expect(onError).toHaveBeenCalledWith(new Error('Camera is disabled'));
});

it('does not report a zoom request that a newer one replaced', () => {
  const { onError } = renderCameraView();
  mockNativeProps.onError?.(new Error('CameraControl$OperationCanceledException: new zoomRatio'));
  expect(onError).not.toHaveBeenCalled();
});
