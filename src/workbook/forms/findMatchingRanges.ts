import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

import { forEachInBatches } from '@/helpers/forEachInBatches';
import { yieldWhenDue } from '@/helpers/task';

import { isRowHidden } from '../geometry';
import { getCellArea } from '../merges';
import { findPicturesInArea } from '../pictures';
import { compareRanges, countCells, getFirstCell, isSameRange, type Range } from '../range';
import { getCell } from '../sheetCells';
import type { Sheet } from '../workbook';
import {
  findAreaAbove,
  getAreaStyle,
  getAreaText,
  getPlaceholder,
  hasSameColumns,
  isPhotoSized,
  isSimilarStyle,
} from './areas';
import { createColumnReader } from './columnReader';
import { inferDataRows } from './dataRows';
import { findDeclaredDataRange, isListArea } from './listStructure';
import { listSameSizeAreas } from './sameSizeAreas';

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

const listHeadings = (sheet: Sheet, areas: Range[]): string[] =>
  areas
    .map((area) => findAreaAbove(sheet, area))
    .map((heading) => (heading ? getAreaText(sheet, heading) : ''));

/** A column is for notes if it is mostly filled in, or repeats one heading while the target's does not. */
const isNotesColumn = (sheet: Sheet, areas: Range[], targetAreas: Range[]): boolean => {
  const isFilled = (area: Range): boolean => getAreaText(sheet, area) !== '';
  if (areas.filter(isFilled).length * 2 > areas.length && !targetAreas.some(isFilled)) return true;
  const [heading, ...otherHeadings] = listHeadings(sheet, areas);
  const isRepeated =
    heading !== '' && otherHeadings.length > 0 && otherHeadings.every((text) => text === heading);
  return isRepeated && new Set(listHeadings(sheet, targetAreas)).size > 1;
};

const excludeNotesColumns = (sheet: Sheet, areas: Range[], targetRange: Range): Range[] => {
  const areasByColumn = groupBy(areas, 'firstColumn');
  const targetAreas = areasByColumn[targetRange.firstColumn] ?? [];
  return Object.values(areasByColumn)
    .filter((columnAreas) => !isNotesColumn(sheet, columnAreas, targetAreas))
    .flat()
    .sort(compareRanges);
};

const listEmptyFormAreas = async (sheet: Sheet, targetRange: Range): Promise<Range[]> => {
  if (countCells(targetRange) === 1 && !isPhotoSized(sheet, targetRange)) return [targetRange];
  const areas: Range[] = [];
  for (const area of listSameSizeAreas(sheet, targetRange)) {
    const hasCellPicture = getCell(sheet, getFirstCell(area)).content.mediaPath !== undefined;
    if (!hasCellPicture && hasSamePurpose(sheet, area, targetRange)) areas.push(area);
    await yieldWhenDue();
  }
  if (areas.length === 0) return [targetRange];
  return filterByPlaceholder(sheet, excludeNotesColumns(sheet, areas, targetRange), targetRange);
};

/** The areas of a list's column that are empty, or hold the same placeholder as `targetRange`. */
const listEmptyColumnAreas = async (sheet: Sheet, targetRange: Range): Promise<Range[]> => {
  const targetColumn = await createColumnReader(sheet, targetRange.firstColumn);
  const dataRange = findDeclaredDataRange(sheet, targetRange);
  const rows = dataRange
    ? range(dataRange.firstRow, dataRange.lastRow + 1)
    : await inferDataRows(sheet, targetRange, targetColumn);
  const placeholder = getPlaceholder(sheet, targetRange);
  const areas: Range[] = [];
  await forEachInBatches(rows, (row) => {
    const area = getCellArea(sheet, { row, column: targetRange.firstColumn });
    if (area.firstRow !== row || !hasSameColumns(area, targetRange)) return;
    const isEmpty =
      targetColumn.isEmpty(row) ||
      (placeholder !== '' && getPlaceholder(sheet, area) === placeholder);
    if (isEmpty) areas.push(area);
  });
  return areas;
};

/**
 * Finds, in row-major order, the areas without a picture that are like `targetRange`, one cell or
 * merged area. It compares sizes, styles and repetition, never the meaning of words.
 */
export const findMatchingRanges = async (sheet: Sheet, targetRange: Range): Promise<Range[]> => {
  const areas = isListArea(sheet, targetRange)
    ? await listEmptyColumnAreas(sheet, targetRange)
    : await listEmptyFormAreas(sheet, targetRange);
  await yieldWhenDue();
  return areas.filter(
    (area) => !isRowHidden(sheet, area.firstRow) && findPicturesInArea(sheet, area).length === 0,
  );
};
