import { findSingleCell } from '@/actions/editing/selectedCell';
import { formatCount } from '@/helpers/formatCount';
import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';
import { getCellText } from '@/workbook/displayText';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import { getEditText } from '@/workbook/input/editText';
import type { InputLocale } from '@/workbook/input/inputLocale';
import { isSingleArea } from '@/workbook/merges';
import { countPhotoTargets } from '@/workbook/photoTargets';
import { findPicturesInArea } from '@/workbook/pictures';
import { type CellPosition, getFirstCell, type Range } from '@/workbook/range';
import { formatCellReference, formatRangeReference } from '@/workbook/reference';
import { getCell, getCellStyle } from '@/workbook/sheetCells';
import { getCellSource, type Sheet, type Workbook } from '@/workbook/workbook';

/** Memoized, because store selectors run several times for one selection of thousands of ranges. */
export const countSelectedAreas = memoizeByIdentity(countPhotoTargets);

/** Returns `B4` for a cell or merged area, `B4:C6` for a range, and `B4 +2` for three ranges. */
export const formatSelectionReference = (sheet: Sheet, ranges: readonly Range[]): string => {
  const [range] = ranges;
  if (!range) return '';
  const reference = isSingleArea(sheet, range)
    ? formatCellReference(getFirstCell(range))
    : formatRangeReference(range);
  return ranges.length === 1 ? reference : `${reference} +${ranges.length - 1}`;
};

/** The cell's value as one would type it, or its formula unless the sheet's protection hides that. */
export const getCellBarText = (
  workbook: Workbook,
  sheet: Sheet,
  position: CellPosition,
  locale: InputLocale,
): string => {
  const { formula, mediaPath, value } = getCell(sheet, position).content;
  if (!formula || mediaPath) return getEditText(sheet, position, locale);
  if (getCellSource(sheet).protection && getCellStyle(sheet, position).isFormulaHidden) {
    return value === null ? '' : getCellText(sheet, position);
  }
  return `=${translateFormula(workbook, sheet, formula)}`;
};

export const getCellBarPlaceholder = (sheet: Sheet, ranges: readonly Range[]): string => {
  const [range] = ranges;
  if (!range) return 'Tap a cell to select it';
  const position = findSingleCell(sheet, ranges);
  if (!position) return `${formatCount(countSelectedAreas(sheet, ranges), 'cell')} selected`;
  const hasPicture =
    getCell(sheet, position).content.mediaPath !== undefined ||
    findPicturesInArea(sheet, range).length > 0;
  return hasPicture ? 'Photo' : 'Type here';
};
