import { yieldWhenDue } from '@/helpers/task';

import { isRowHidden } from '../geometry';
import { findPicturesInArea } from '../pictures';
import { countCells, getFirstCell, isSameRange, type Range } from '../range';
import { getCell } from '../sheetCells';
import type { Sheet } from '../workbook';
import { isListCell, listEmptyColumnCells } from './listColumn';
import {
  getAreaStyle,
  getPlaceholder,
  isPhotoSized,
  isSimilarStyle,
  listSameSizeAreas,
} from './similarAreas';

/** An area of the same size in other columns is often for notes, which its alignment reveals. */
const hasSamePurpose = (sheet: Sheet, area: Range, targetRange: Range): boolean => {
  const style = getAreaStyle(sheet, area);
  const targetStyle = getAreaStyle(sheet, targetRange);
  if (!isSimilarStyle(style, targetStyle)) return false;
  if (area.firstColumn === targetRange.firstColumn) return true;
  return (
    style.horizontalAlignment === targetStyle.horizontalAlignment &&
    style.verticalAlignment === targetStyle.verticalAlignment
  );
};

/**
 * Keeps the areas with the target's placeholder. When no other area has it, keeps the blank ones,
 * and when there are none either, every area names its own photo, so all are kept.
 */
const filterByPlaceholder = (sheet: Sheet, areas: Range[], targetRange: Range): Range[] => {
  const targetPlaceholder = getPlaceholder(sheet, targetRange);
  for (const placeholder of [targetPlaceholder, '']) {
    const matches = areas.filter(
      (area) => isSameRange(area, targetRange) || getPlaceholder(sheet, area) === placeholder,
    );
    if (matches.length > 1 || targetPlaceholder === '') return matches;
  }
  return isPhotoSized(sheet, targetRange) ? areas : [targetRange];
};

const listEmptyFormAreas = async (sheet: Sheet, targetRange: Range): Promise<Range[]> => {
  if (countCells(targetRange) === 1 && !isPhotoSized(sheet, targetRange)) return [targetRange];
  const areas: Range[] = [];
  for (const area of listSameSizeAreas(sheet, targetRange)) {
    const hasCellPicture = getCell(sheet, getFirstCell(area)).content.mediaPath !== undefined;
    if (!hasCellPicture && hasSamePurpose(sheet, area, targetRange)) areas.push(area);
    await yieldWhenDue();
  }
  return areas.length > 0 ? filterByPlaceholder(sheet, areas, targetRange) : [targetRange];
};

/**
 * Finds, in row-major order, the areas without a picture that are like `targetRange`, one cell or
 * merged area. It compares sizes, styles and repetition, never the meaning of words.
 */
export const findMatchingRanges = async (sheet: Sheet, targetRange: Range): Promise<Range[]> => {
  const position = getFirstCell(targetRange);
  const areas =
    countCells(targetRange) === 1 && isListCell(sheet, position)
      ? await listEmptyColumnCells(sheet, position)
      : await listEmptyFormAreas(sheet, targetRange);
  await yieldWhenDue();
  return areas.filter(
    (area) => !isRowHidden(sheet, area.firstRow) && findPicturesInArea(sheet, area).length === 0,
  );
};
