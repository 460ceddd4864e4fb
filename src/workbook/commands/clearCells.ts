import { EMPTY_CONTENT } from '../cell';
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

/** Removes the values and photos of `ranges`, and keeps their formatting. */
export const clearCells = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  const unfilteredRanges = excludeFilteredRows(sheet, ranges);
  const usedRanges = unfilteredRanges.flatMap(
    (range) => intersectRanges(range, getUsedRange(sheet)) ?? [],
  );
  const cells = updateRanges(sheet, usedRanges, ({ format }) => ({
    content: EMPTY_CONTENT,
    format,
  }));
  assertValuesEditable(sheet, unfilteredRanges, cells);
  const pictures = removePictures(findSelectedPictures(sheet, unfilteredRanges));
  return createUndoEntry('Delete', sheet, ranges, refitAutomaticRows(sheet, { cells, pictures }));
};
