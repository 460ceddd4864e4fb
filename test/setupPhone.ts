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

// Screen tests run on fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.useRealTimers();
});
