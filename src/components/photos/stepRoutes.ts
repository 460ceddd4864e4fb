import type { PhotoQueueStep } from '@/stores/photoQueueEvents';

export const STEP_ROUTES = {
  source: '/workbook/photo-source',
  camera: '/workbook/camera',
  preview: '/workbook/preview',
} as const satisfies Record<PhotoQueueStep, string>;
