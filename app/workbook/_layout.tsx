export { WorkbookLayout as default } from '@/screens/WorkbookLayout';
export { ErrorScreen as ErrorBoundary } from '@/screens/ErrorScreen';

// Puts the grid under the camera or the preview when a draft continues in one of them.
export const unstable_settings = { anchor: 'index' };
