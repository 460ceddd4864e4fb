import { getCellText } from '../displayText';
import { getRangeSize } from '../geometry';
import { getCellArea } from '../merges';
import { getFirstCell, type Range } from '../range';
import { getCellStyle } from '../sheetCells';
import type { ResolvedStyle } from '../style';
import type { Sheet } from '../workbook';

/** Hand-made forms differ slightly from one area to the next. */
const SIZE_TOLERANCE = 0.12;

/** An area lower than this, in px, was sized for text. */
const MIN_PHOTO_AREA_HEIGHT = 56;

/** In ASCII, full-width, circled, Arabic, Persian, Devanagari or Thai digits. */
const NUMBER_PATTERN = /[0-9０-９①-⑳\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59]+/g;

export const isSimilarLength = (first: number, second: number): boolean =>
  Math.abs(first - second) <= SIZE_TOLERANCE * Math.max(first, second);

export const isPhotoSized = (sheet: Sheet, area: Range): boolean =>
  getRangeSize(sheet, area).height >= MIN_PHOTO_AREA_HEIGHT;

export const hasBorder = ({ borders }: ResolvedStyle): boolean =>
  !!(borders.top ?? borders.bottom ?? borders.left ?? borders.right);

/** A top or bottom border alone may belong to the neighboring area. */
const hasSideBorder = ({ borders }: ResolvedStyle): boolean => !!(borders.left ?? borders.right);

/** Ignores the fill and the border weights, which vary with banding and along a form's outer edge. */
export const isSimilarStyle = (first: ResolvedStyle, second: ResolvedStyle): boolean =>
  hasSideBorder(first) === hasSideBorder(second) && first.numberFormat === second.numberFormat;

export const hasSameFont = (first: ResolvedStyle, second: ResolvedStyle): boolean =>
  first.font.size === second.font.size && first.font.bold === second.font.bold;

export const hasSameColumns = (first: Range, second: Range): boolean =>
  first.firstColumn === second.firstColumn && first.lastColumn === second.lastColumn;

export const findAreaAbove = (sheet: Sheet, { firstRow, firstColumn }: Range): Range | undefined =>
  firstRow > 0 ? getCellArea(sheet, { row: firstRow - 1, column: firstColumn }) : undefined;

/** Replaces each number, so that "Photo 1" and "Photo 12" are equal. */
export const maskNumbers = (text: string): string => text.replace(NUMBER_PATTERN, '#');

export const getAreaText = (sheet: Sheet, area: Range): string =>
  getCellText(sheet, getFirstCell(area)).replace(/\s+/g, ' ').trim();

/** The text printed inside an empty area, such as "Photo", with its numbers masked. */
export const getPlaceholder = (sheet: Sheet, area: Range): string =>
  maskNumbers(getAreaText(sheet, area));

export const getAreaStyle = (sheet: Sheet, area: Range): ResolvedStyle =>
  getCellStyle(sheet, getFirstCell(area));
