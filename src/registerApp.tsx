import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/components/ServicesContext';
import type { Services } from '@/services/services';

const routeContext = require.context('../app');

/** Registers the root component with the `services` that the entry point chose. */
export const registerApp = (services: Services): void => {
  const App = (): ReactNode => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
  registerRootComponent(App);
};
