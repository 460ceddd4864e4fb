import clamp from 'lodash/clamp';
import round from 'lodash/round';

import type { CameraCapabilities } from '@/services/camera';

/** Beyond this, digital zoom adds no detail to a 1600 px photo. */
const MAX_USEFUL_ZOOM = 10;
const ZOOM_STEPS = [1, 2, 4];

export const clampZoom = (zoom: number, { minZoom, maxZoom }: CameraCapabilities): number =>
  clamp(round(zoom, 1), minZoom, Math.min(maxZoom, MAX_USEFUL_ZOOM));

/** The zoom after a tap on the zoom button: the next step, and after the last the widest view. */
export const getNextZoom = (zoom: number, { minZoom, maxZoom }: CameraCapabilities): number =>
  ZOOM_STEPS.find((step) => step > zoom && step <= maxZoom) ?? minZoom;

export const formatZoom = (zoom: number): string => `${round(zoom, 1)}×`;
