import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

/** Returns to Home. `Redirect` would put a second Home on top of the first. */
export const NotFoundScreen = (): ReactNode => {
  useEffect(() => router.dismissTo('/'), []);
  return null;
};
