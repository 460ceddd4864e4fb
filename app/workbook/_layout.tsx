// Layouts load at start-up and screens on first use, where this one would stall the first opening.
import '@/screens/WorkbookScreen';

export { WorkbookLayout as default } from '@/screens/WorkbookLayout';
export { ErrorScreen as ErrorBoundary } from '@/screens/ErrorScreen';

// Puts the grid under the camera or the preview when a draft continues in one of them.
export const unstable_settings = { anchor: 'index' };
