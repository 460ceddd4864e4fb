import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { commitDeselectedCellInput, flushCellInput } from '@/actions/editing/cellInput';
import { closeTopmostMode } from '@/actions/editing/closeTopmostMode';
import { selectIsFinding, selectIsTyping, useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';

import { useServices } from '../ServicesContext';
import { useBackButton } from '../useBackButton';

const useModeBackButton = (): void => {
  const services = useServices();
  const isFocused = useIsFocused();
  const hasInputMode = useEditorStore((state) => selectIsTyping(state) || selectIsFinding(state));
  const hasSelectionMode = useSelectionStore(
    ({ anchorCell, isAddingCells, isDragMode }) =>
      anchorCell !== null || isAddingCells || isDragMode,
  );
  useBackButton(isFocused && (hasInputMode || hasSelectionMode), () => closeTopmostMode(services));
};

const useCellInputAutoCommit = (): void => {
  const services = useServices();
  const ranges = useSelectionStore((state) => state.ranges);
  useEffect(() => commitDeselectedCellInput(services), [services, ranges]);

  // The system may kill the app in the background, and only committed text is in the draft.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') flushCellInput(services);
    });
    return () => subscription.remove();
  }, [services]);
};

/** A component rather than hooks of the screen, so that its subscriptions render nothing else. */
export const EditorListeners = (): null => {
  useModeBackButton();
  useCellInputAutoCommit();
  return null;
};
