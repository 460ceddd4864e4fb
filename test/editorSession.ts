import { beginCellInput } from '@/actions/editing/cellInput';
import { selectAndReveal } from '@/actions/selection/selectAndReveal';
import type { Services } from '@/services/services';
import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';
import { useToastStore } from '@/stores/toast.store';
import { getActiveSheet, getSession } from '@/stores/workbook.store';
import { formatRangeReference } from '@/workbook/reference';
import { getCellStyle } from '@/workbook/sheetCells';
import type { ResolvedStyle } from '@/workbook/style';

import { buildForm } from './editorWorkbooks';
import { openTestSession } from './session';
import type { TestDevice } from './testDevice';
import { parseCell, parseRange } from './workbooks';

export const openForm = async (...definition: Parameters<typeof buildForm>): Promise<TestDevice> =>
  openTestSession(await buildForm(...definition));

export const selectReferences = (...references: string[]): void =>
  selectAndReveal(references.map(parseRange));

/** Starts typing in `reference` and enters `text`, without committing it. */
export const typeText = async (
  services: Services,
  reference: string,
  text: string,
): Promise<void> => {
  selectReferences(reference);
  await beginCellInput(services);
  useEditorStore.getState().setInputText(text);
};

export const getSelectedReferences = (): string[] =>
  useSelectionStore.getState().ranges.map(formatRangeReference);

export const getSheetNames = (): string[] => getSession().workbook.sheets.map(({ name }) => name);

export const getToastMessage = (): string | undefined => useToastStore.getState().toast?.message;

export const countUndoSteps = (): number => getSession().history.undoSteps.length;

export const readStyle = (reference: string): ResolvedStyle =>
  getCellStyle(getActiveSheet(), parseCell(reference));
