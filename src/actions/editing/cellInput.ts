import isEqual from 'lodash/isEqual';

import type { Services } from '@/services/services';
import { selectHasUncommittedText, useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';
import { dismissToast } from '@/stores/toast.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { CommandError } from '@/workbook/commands/CommandError';
import { setCellText } from '@/workbook/commands/setCellValue';
import { isRowHidden } from '@/workbook/geometry';
import { getEditText } from '@/workbook/input/editText';
import { MAX_ROW_COUNT } from '@/workbook/limits';
import { getCellArea } from '@/workbook/merges';
import type { ProtectedChange } from '@/workbook/protection';
import { type CellPosition, createRange, getFirstCell } from '@/workbook/range';
import { getCell } from '@/workbook/sheetCells';
import { getSheet, type Sheet } from '@/workbook/workbook';

import { getCommandErrorMessage } from '../commands/commandErrors';
import { confirmProtectedChange, findBlockingViolation } from '../commands/confirmProtectedChange';
import { runCommand } from '../commands/runCommand';
import { selectAndReveal } from '../selection/selectAndReveal';
import { confirmFormulaReplacement } from './confirmLoss';
import { findSelectedCell } from './selectedCell';

const hasFormula = (position: CellPosition): boolean =>
  getCell(getActiveSheet(), position).content.formula !== undefined;

const createContentChange = (position: CellPosition): ProtectedChange => ({
  kind: 'content',
  ranges: [createRange(position)],
});

/** The input of a formula cell starts empty, because a typed formula would be stored as text. */
const openCellInput = (services: Services, position: CellPosition): void => {
  const sheet = getActiveSheet();
  const text = hasFormula(position)
    ? ''
    : getEditText(sheet, position, services.locale.getLocale());
  dismissToast();
  useEditorStore.getState().startCellInput(sheet.id, position, text);
  useSelectionStore.getState().setAddingCells(false);
  selectAndReveal([createRange(position)]);
};

/**
 * Starts typing in the first selected cell, and resolves with whether it did. Every question is
 * asked here, so that a commit is synchronous and can precede any other action.
 */
export const beginCellInput = async (services: Services): Promise<boolean> => {
  if (useEditorStore.getState().cellInput) return true;
  const [range] = useSelectionStore.getState().ranges;
  if (!range) return false;
  const position = getFirstCell(range);
  if (!(await confirmProtectedChange(createContentChange(position)))) return false;
  if (hasFormula(position) && !(await confirmFormulaReplacement({ formulaCount: 1 }))) return false;
  openCellInput(services, position);
  return true;
};

/** Writes the typed text to its cell and leaves the input open. Returns false for rejected text. */
export const flushCellInput = (services: Services): boolean => {
  const editor = useEditorStore.getState();
  if (!editor.cellInput || !selectHasUncommittedText(editor)) return true;
  const { sheetId, position, text } = editor.cellInput;
  const sheet = getSheet(getSession().workbook, sheetId);
  try {
    const entry = setCellText(sheet, position, text, services.locale.getLocale());
    void runCommand(services, () => entry);
    editor.markInputCommitted(text);
    return true;
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    editor.setInputError(getCommandErrorMessage(error));
    return false;
  }
};

/** Ends any typing. Returns false when the text is rejected: it then stays open with its error. */
export const commitCellInput = (services: Services): boolean => {
  const isCommitted = flushCellInput(services);
  if (isCommitted) useEditorStore.getState().endCellInput();
  return isCommitted;
};

/** Commits once the selection has left the input's cell, and returns to it if the text is rejected. */
export const commitDeselectedCellInput = (services: Services): void => {
  const { cellInput } = useEditorStore.getState();
  if (!cellInput || isEqual(findSelectedCell(), cellInput.position)) return;
  if (!commitCellInput(services)) selectAndReveal([createRange(cellInput.position)]);
};

const findCellBelow = (sheet: Sheet, position: CellPosition): CellPosition | null => {
  let row = getCellArea(sheet, position).lastRow + 1;
  while (row < MAX_ROW_COUNT && isRowHidden(sheet, row)) row += 1;
  return row < MAX_ROW_COUNT ? getFirstCell(getCellArea(sheet, { ...position, row })) : null;
};

/** Commits and moves down. Typing ends on a formula or a locked cell, which is only selected. */
export const advanceCellInput = (services: Services): void => {
  const { cellInput } = useEditorStore.getState();
  if (!cellInput || !commitCellInput(services)) return;
  const position = findCellBelow(getActiveSheet(), cellInput.position);
  if (!position) return;
  if (hasFormula(position) || findBlockingViolation([createContentChange(position)])) {
    selectAndReveal([createRange(position)]);
  } else {
    openCellInput(services, position);
  }
};
