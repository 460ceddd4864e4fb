import { router } from 'expo-router';

// On the browser's Back button, expo-router resets the navigation state, which bypasses the leave
// prompt. This dispatches the action of a phone's back button instead.
window.navigation?.addEventListener('navigate', (event) => {
  const currentIndex = window.navigation.currentEntry?.index ?? 0;
  const isBack = event.navigationType === 'traverse' && event.destination.index < currentIndex;
  if (!isBack || !event.userInitiated || !event.cancelable || !router.canGoBack()) return;
  event.preventDefault();
  router.back();
});
