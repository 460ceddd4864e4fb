export { RootLayout as default } from '@/screens/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/screens/ErrorScreen';

// Keeps Home under every other route, because `usePreventRemove` cannot stop the root screen.
export const unstable_settings = { anchor: 'index' };
