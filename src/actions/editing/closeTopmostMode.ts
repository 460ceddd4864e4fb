import type { Services } from '@/services/services';
import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';

import { commitCellInput } from './cellInput';

/** For Android's back button. Typing ends with a commit, so that the button loses no text. */
export const closeTopmostMode = (services: Services): void => {
  const editor = useEditorStore.getState();
  const selection = useSelectionStore.getState();
  if (editor.cellInput) commitCellInput(services);
  else if (editor.findQuery !== null) editor.closeFind();
  else if (selection.anchorCell) selection.markAnchorCell(null);
  else if (selection.isAddingCells) selection.setAddingCells(false);
  else selection.setDragMode(false);
};
