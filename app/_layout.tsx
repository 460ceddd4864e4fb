export { RootLayout as default } from '@/screens/RootLayout';

// Keeps Home under every other route, because `usePreventRemove` cannot stop the root screen.
export const unstable_settings = { anchor: 'index' };
