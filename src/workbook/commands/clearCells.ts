import { EMPTY_CONTENT } from '../cell';
import type { Picture } from '../drawing';
import { excludeFilteredRows } from '../hiddenRows';
import type { UndoEntry } from '../history';
import { findSelectedPictures } from '../pictures';
import { intersectRanges, type Range } from '../range';
import { getUsedRange } from '../usedRange';
import type { Sheet } from '../workbook';
import { updateRanges } from './cellEntries';
import { assertValuesEditable } from './editRestrictions';
import { removePictures } from './pictureEntries';
import { refitAutomaticRows } from './refitPictures';
import { createUndoEntry } from './undoEntry';

export const findPicturesToClear = (sheet: Sheet, ranges: readonly Range[]): Picture[] =>
  findSelectedPictures(sheet, excludeFilteredRows(sheet, ranges));

/** Removes the values and photos of `ranges`, and keeps their formatting. */
export const clearCells = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  const usedRanges = excludeFilteredRows(sheet, ranges).flatMap(
    (range) => intersectRanges(range, getUsedRange(sheet)) ?? [],
  );
  const cells = updateRanges(sheet, usedRanges, ({ format }) => ({
    content: EMPTY_CONTENT,
    format,
  }));
  assertValuesEditable(sheet, ranges, cells);
  const pictures = removePictures(findPicturesToClear(sheet, ranges));
  return createUndoEntry('Delete', sheet, ranges, refitAutomaticRows(sheet, { cells, pictures }));
};
