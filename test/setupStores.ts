import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Zustand from 'zustand';

const mockStores = new Set<Zustand.StoreApi<unknown>>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Records every store that `create<State>()(initializer)` returns, so that each test starts clean.
jest.mock('zustand', () => {
  const zustand = jest.requireActual<typeof Zustand>('zustand');
  const createRecordedStore = (initializer: Zustand.StateCreator<unknown>) => {
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  };
  return { ...zustand, create: () => createRecordedStore };
});

beforeEach(async () => {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
