import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useDialogStore } from '@/stores/dialog.store';

/**
 * Returns the ref of an input that takes the focus whenever `inputState` changes, and gives it up
 * while `inputState` is null or a dialog or another route covers the screen.
 */
export const useInputFocus = (inputState: unknown): RefObject<TextInput | null> => {
  const inputRef = useRef<TextInput>(null);
  const isDialogOpen = useDialogStore((state) => state.pendingDialogs.length > 0);
  const isCovered = !useIsFocused() || isDialogOpen;
  useEffect(() => {
    if (inputState === null || isCovered) inputRef.current?.blur();
    else inputRef.current?.focus();
  }, [inputState, isCovered]);
  return inputRef;
};
