import { getCellArea } from '../merges';
import { countCells, getFirstCell, type Range } from '../range';
import { getCellStyle } from '../sheetCells';
import { getCellSource } from '../workbook';
import { type CellText, isRightToLeftText, layOutCellText } from './cellText';
import { getRight } from './rectangle';
import { getRangeBounds, type SheetLayout } from './sheetAxes';
import { clipLine } from './textLines';
import { getOverflowRange } from './textOverflow';

interface HorizontalLimits {
  left: number;
  right: number;
}

/** A phone draws a text view into one bitmap, so its width needs a bound. */
const MAX_OVERFLOW_WIDTH = 1200;

const isHorizontalLine = (text: CellText): boolean => text.lineCount === 1 && text.rotation === 0;

const canOverflow = ({ sheet }: SheetLayout, area: Range): boolean =>
  countCells(area) === 1 && getCellStyle(sheet, getFirstCell(area)).horizontalAlignment !== 'fill';

/** Where the text of the cell before `range` ends. It has the first claim to the empty cells. */
const getPrecedingTextEnd = (layout: SheetLayout, range: Range): number => {
  if (range.firstColumn === 0) return -Infinity;
  const area = getCellArea(layout.sheet, { row: range.firstRow, column: range.firstColumn - 1 });
  const text = canOverflow(layout, area) ? layOutCellText(layout, area) : null;
  return text && isHorizontalLine(text) ? getRight(text.bounds) : -Infinity;
};

const getOverflowLimits = (layout: SheetLayout, text: CellText, area: Range): HorizontalLimits => {
  const cell = getRangeBounds(layout, area);
  const isPastLeftEdge = text.bounds.x < cell.x;
  const isOutsideCell = isPastLeftEdge || getRight(text.bounds) > getRight(cell);
  if (!isOutsideCell || !canOverflow(layout, area)) return { left: cell.x, right: getRight(cell) };
  const range = getOverflowRange(layout.sheet, getFirstCell(area));
  const emptyBounds = getRangeBounds(layout, range);
  const precedingEnd = isPastLeftEdge ? getPrecedingTextEnd(layout, range) : -Infinity;
  return {
    left: Math.max(emptyBounds.x, cell.x - MAX_OVERFLOW_WIDTH, Math.min(precedingEnd, cell.x)),
    right: Math.min(getRight(emptyBounds), getRight(cell) + MAX_OVERFLOW_WIDTH),
  };
};

/** Cuts the characters of a single line that lie outside the offsets `left` to `right`. */
const clipText = (
  text: CellText,
  { left, right }: HorizontalLimits,
  isSheetRightToLeft: boolean,
): CellText => {
  const { bounds } = text;
  const leftCut = Math.max(left - bounds.x, 0);
  const rightCut = Math.max(getRight(bounds) - right, 0);
  if (leftCut === 0 && rightCut === 0) return text;
  const isReversed = isSheetRightToLeft !== isRightToLeftText(text.fullText);
  const [startCut, endCut] = isReversed ? [rightCut, leftCut] : [leftCut, rightCut];
  return {
    ...text,
    spans: clipLine(text.spans, startCut, endCut > 0 ? bounds.width - endCut : Infinity),
    bounds: { ...bounds, x: bounds.x + leftCut, width: bounds.width - leftCut - rightCut },
  };
};

/** The text of `area`, running over the empty cells beside it and cut where they end. */
export const layOutVisibleText = (layout: SheetLayout, area: Range): CellText | null => {
  const text = layOutCellText(layout, area);
  if (!text || !isHorizontalLine(text)) return text;
  const { isRightToLeft } = getCellSource(layout.sheet).view;
  return clipText(text, getOverflowLimits(layout, text, area), isRightToLeft);
};
