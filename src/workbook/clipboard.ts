import cloneDeep from 'lodash/cloneDeep';
import sortBy from 'lodash/sortBy';

import { getArrayRanges } from './arrayRanges';
import { type Cell, EMPTY_CONTENT } from './cell';
import { assertCellCount } from './commands/commandLimits';
import type { NewPicture } from './commands/pictureEntries';
import { expandToMerges, findOverlappingMerges, getCellArea } from './merges';
import { createFillAnchor } from './photoAnchor';
import { attachOrigin, findSelectedPictures, getPictureArea } from './pictures';
import {
  type CellPosition,
  containsCell,
  containsRange,
  countCells,
  listCells,
  overlapsRange,
  type Range,
} from './range';
import { getCell, getCellStyle } from './sheetCells';
import { getCellSource, type Sheet } from './workbook';

export interface CopiedPicture {
  picture: NewPicture;
  /** The cell or merged area that it belongs to. */
  area: Range | null;
}

/** A snapshot of a range. All positions are those in `sourceSheet`. */
export interface Clipboard {
  /** The immutable sheet as it was when copied, which holds the row heights and column widths. */
  sourceSheet: Sheet;
  sourceRange: Range;
  /** Every cell of `sourceRange`, in row-major order. */
  cells: Cell[];
  merges: Range[];
  pictures: CopiedPicture[];
}

const isFormulaHidden = (sheet: Sheet, position: CellPosition): boolean =>
  getCellSource(sheet).protection !== null && getCellStyle(sheet, position).isFormulaHidden;

/**
 * A whole array formula is copied without its cached results. A part of one, and a formula that the
 * protection hides, are copied as plain values. An in-cell picture is copied separately.
 */
const copyCell = (sheet: Sheet, range: Range, arrays: Range[], position: CellPosition): Cell => {
  const { content, format } = getCell(sheet, position);
  if (content.mediaPath) return { content: EMPTY_CONTENT, format };
  if (isFormulaHidden(sheet, position)) return { content: { value: content.value }, format };
  const arrayRange = arrays.find((candidate) => containsCell(candidate, position));
  if (!arrayRange) return { content, format };
  if (!containsRange(range, arrayRange)) return { content: { value: content.value }, format };
  return { content: content.formula ? content : EMPTY_CONTENT, format };
};

/** In-cell pictures are never written, so the copy is an ordinary picture that fills its cell. */
const copyInCellPicture = (sheet: Sheet, position: CellPosition): CopiedPicture[] => {
  const { mediaPath } = getCell(sheet, position).content;
  if (!mediaPath) return [];
  const area = getCellArea(sheet, position);
  const anchor = createFillAnchor(sheet, area);
  return [{ picture: { anchor, media: { kind: 'package', mediaPath }, description: '' }, area }];
};

const copyPictures = (sheet: Sheet, range: Range): CopiedPicture[] =>
  sortBy(findSelectedPictures(sheet, [range]), (picture) => picture.zIndex).map((picture) => ({
    picture: attachOrigin(sheet, picture),
    area: getPictureArea(sheet, picture),
  }));

export const copyCells = (sheet: Sheet, range: Range): Clipboard => {
  const sourceRange = expandToMerges(sheet, range);
  assertCellCount([sourceRange]);
  const positions = listCells(sourceRange);
  const arrays = getArrayRanges(sheet).filter(
    (arrayRange) => countCells(arrayRange) > 1 && overlapsRange(arrayRange, sourceRange),
  );
  const inCellPictures = positions.flatMap((position) => copyInCellPicture(sheet, position));
  const snapshot = cloneDeep({
    cells: positions.map((position) => copyCell(sheet, sourceRange, arrays, position)),
    merges: findOverlappingMerges(sheet, sourceRange),
    pictures: [...inCellPictures, ...copyPictures(sheet, sourceRange)],
  });
  return { sourceSheet: sheet, sourceRange, ...snapshot };
};
