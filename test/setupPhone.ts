import 'react-native-gesture-handler/jestSetup';
import './setupLayout';
import './setupTextDecoding';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// expo-router/testing-library installs reanimated's mock, which crashes @gorhom/bottom-sheet.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual<object>('react-native-reanimated'),
);

setUpTests();

// The test renderer has no native handles, which the bottom sheet reports on every mount.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = globalThis.console.warn.bind(globalThis.console);
globalThis.console.warn = (...values: unknown[]) => {
  if (values[0] !== MISSING_HANDLE_WARNING) printWarning(...values);
};

// Screen tests run on fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.useRealTimers();
});
