import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { PersistStorage } from 'zustand/middleware';

import { parseJson } from '@/helpers/parseJson';

import { showToast } from './toast.store';

const reportWriteError = (): void =>
  showToast("Recent files and settings couldn't be stored. Your phone's storage may be full.");

/** AsyncStorage for zustand's `persist`. A value that does not match `schema` reads as absent. */
export const createValidatedStorage = <State>(schema: z.ZodType<State>): PersistStorage<State> => {
  const storedValueSchema = z.object({ state: schema, version: z.number() });
  return {
    getItem: async (key) => parseJson((await AsyncStorage.getItem(key)) ?? '', storedValueSchema),
    setItem: (key, value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(reportWriteError),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
};
