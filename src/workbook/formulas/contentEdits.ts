import type { CellContent } from '../cell';
import type { CellPosition } from '../range';
import type { Sheet } from '../workbook';

interface ContentEdit extends CellPosition {
  sheetId: string;
  content: CellContent;
}

export const isContentEdited = (sheet: Sheet, { row, column }: CellPosition): boolean =>
  sheet.overlay.cells.get(row)?.get(column)?.content !== undefined;

/** The cells whose value or formula the user has changed. A change of format is not included. */
export const listContentEdits = (sheet: Sheet): ContentEdit[] => {
  const edits: ContentEdit[] = [];
  sheet.overlay.cells.forEach((rowEdits, row) =>
    rowEdits.forEach(({ content }, column) => {
      if (content) edits.push({ sheetId: sheet.id, row, column, content });
    }),
  );
  return edits;
};
