import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './limits';
import { type CellPosition, countCells, createRange, getFirstCell, type Range } from './range';

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);
const CELL_REFERENCE_PATTERN = /^\$?([A-Z]{1,3})\$?([1-9]\d{0,6})$/;

export const formatColumnName = (column: number): string => {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (column % LETTER_COUNT));
  return column < LETTER_COUNT
    ? letter
    : formatColumnName(Math.floor(column / LETTER_COUNT) - 1) + letter;
};

/** Returns the column index of the upper-case letters at the start of `reference`. */
export const parseColumnName = (reference: string): number => {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= FIRST_LETTER_CODE; index += 1) {
    columnNumber =
      columnNumber * LETTER_COUNT + reference.charCodeAt(index) - FIRST_LETTER_CODE + 1;
  }
  return columnNumber - 1;
};

export const formatCellReference = ({ row, column }: CellPosition): string =>
  `${formatColumnName(column)}${row + 1}`;

/** Returns `B2` for a single cell and `B2:C4` for a larger range. */
export const formatRangeReference = (range: Range): string => {
  const start = formatCellReference(getFirstCell(range));
  const end = formatCellReference({ row: range.lastRow, column: range.lastColumn });
  return countCells(range) === 1 ? start : `${start}:${end}`;
};

/** Parses `B2` or `$b$2`. Returns null for other text and for a cell outside the sheet limits. */
export const parseCellReference = (reference: string): CellPosition | null => {
  const [, letters, digits] = CELL_REFERENCE_PATTERN.exec(reference.trim().toUpperCase()) ?? [];
  if (!letters) return null;
  const position = { row: Number(digits) - 1, column: parseColumnName(letters) };
  return position.row < MAX_ROW_COUNT && position.column < MAX_COLUMN_COUNT ? position : null;
};

/** Parses `B2` or `B2:C4`, in any corner order and character width. Returns null for other text. */
export const parseRangeReference = (reference: string): Range | null => {
  const [start, end = start, ...extraCells] = reference
    .normalize('NFKC')
    .split(':')
    .map(parseCellReference);
  return start && end && extraCells.length === 0 ? createRange(start, end) : null;
};
