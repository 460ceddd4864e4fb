import { createRange, type Range } from './range';
import { getCellSource, type RowEdits, type Sheet } from './workbook';

const pastedArrayCache = new WeakMap<RowEdits, Range[]>();

const findPastedArrays = (edits: RowEdits, row: number): Range[] => {
  const cachedRanges = pastedArrayCache.get(edits);
  if (cachedRanges) return cachedRanges;
  const ranges: Range[] = [];
  edits.forEach(({ content }, column) => {
    const size = content?.formula?.arraySize;
    if (!size) return;
    const lastCell = { row: row + size.rowCount - 1, column: column + size.columnCount - 1 };
    ranges.push(createRange({ row, column }, lastCell));
  });
  pastedArrayCache.set(edits, ranges);
  return ranges;
};

/** The ranges of array formulas and data tables, after the user's deletes and pastes. */
export const getArrayRanges = (sheet: Sheet): Range[] => {
  const { cells } = sheet.overlay;
  const ranges = getCellSource(sheet).arrayRanges.filter(
    ({ firstRow, firstColumn }) => !cells.get(firstRow)?.get(firstColumn)?.content,
  );
  cells.forEach((edits, row) => ranges.push(...findPastedArrays(edits, row)));
  return ranges;
};
