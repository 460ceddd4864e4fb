// Layouts load at start-up and screens on first use, where these would stall opening and saving.
import '@/screens/WorkbookScreen';
import '@/screens/save/SaveScreen';

export { WorkbookLayout as default } from '@/screens/WorkbookLayout';
export { ErrorScreen as ErrorBoundary } from '@/screens/ErrorScreen';

// Puts the grid under the camera or the preview when a draft continues in one of them.
export const unstable_settings = { anchor: 'index' };
