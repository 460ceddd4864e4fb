import { MAX_UNDO_ENTRY_COUNT } from './limits';
import type { WorkbookPatch } from './patch';
import type { Range } from './range';

/** The result of a command. */
export interface UndoEntry {
  /** In the user's words, such as "Insert 3 photos". */
  label: string;
  before: WorkbookPatch;
  after: WorkbookPatch;
  /** The sheet and cells that undo and redo return to. `ranges` is empty for a sheet command. */
  sheetId: string;
  ranges: Range[];
}

interface HistoryStep {
  entry: UndoEntry;
  previousRevision: number;
  revision: number;
}

export interface History {
  /** The last step of each list is the next one to undo or redo. */
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
  /** Identifies the current workbook state. Undo and redo return to earlier values. */
  revision: number;
  highestRevision: number;
}

export const EMPTY_HISTORY: History = {
  undoSteps: [],
  redoSteps: [],
  revision: 0,
  highestRevision: 0,
};

export const recordEntry = (history: History, entry: UndoEntry): History => {
  const revision = history.highestRevision + 1;
  const step = { entry, previousRevision: history.revision, revision };
  return {
    undoSteps: [...history.undoSteps, step].slice(-MAX_UNDO_ENTRY_COUNT),
    redoSteps: [],
    revision,
    highestRevision: revision,
  };
};

export const recordUndo = (history: History): History => {
  const step = history.undoSteps.at(-1);
  if (!step) return history;
  return {
    ...history,
    undoSteps: history.undoSteps.slice(0, -1),
    redoSteps: [...history.redoSteps, step],
    revision: step.previousRevision,
  };
};

export const recordRedo = (history: History): History => {
  const step = history.redoSteps.at(-1);
  if (!step) return history;
  return {
    ...history,
    undoSteps: [...history.undoSteps, step],
    redoSteps: history.redoSteps.slice(0, -1),
    revision: step.revision,
  };
};
