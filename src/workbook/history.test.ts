import times from 'lodash/times';

import {
  EMPTY_HISTORY,
  type History,
  recordEntry,
  recordRedo,
  recordUndo,
  type UndoEntry,
} from './history';

const createEntry = (index: number): UndoEntry => ({
  label: `Edit ${index + 1}`,
  before: { sheets: [] },
  after: { sheets: [] },
  sheetId: 'sheet',
  ranges: [],
});

const createHistory = (entryCount: number): History =>
  times(entryCount, createEntry).reduce(recordEntry, EMPTY_HISTORY);

it('keeps the last 50 entries', () => {
  const { undoSteps } = createHistory(51);
  expect(undoSteps).toHaveLength(50);
  expect(undoSteps[0]?.entry.label).toBe('Edit 2');
});

it('offers an undone entry for redo', () => {
  expect(recordUndo(createHistory(2)).redoSteps).toMatchObject([{ entry: { label: 'Edit 2' } }]);
});

it('returns to the previous revision on undo', () => {
  expect(recordUndo(createHistory(2)).revision).toBe(1);
});

it('returns to the same state after undo and redo', () => {
  const history = createHistory(2);
  expect(recordRedo(recordUndo(history))).toEqual(history);
});

it('drops the redo steps when an entry is recorded', () => {
  expect(recordEntry(recordUndo(createHistory(2)), createEntry(2)).redoSteps).toEqual([]);
});

it('never reuses the revision of an undone entry', () => {
  expect(recordEntry(recordUndo(createHistory(2)), createEntry(2)).revision).toBe(3);
});

it.each([recordUndo, recordRedo])('%p leaves an empty history as it is', (recordStep) => {
  expect(recordStep(EMPTY_HISTORY)).toBe(EMPTY_HISTORY);
});
