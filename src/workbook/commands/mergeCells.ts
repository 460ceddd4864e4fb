import { type Cell, EMPTY_CONTENT, isContentEmpty } from '../cell';
import type { UndoEntry } from '../history';
import { expandToMerges, findOverlappingMerges, isSingleArea } from '../merges';
import type { CellPatchEntry } from '../patch';
import { findPicturesInArea } from '../pictures';
import {
  findCell,
  getBoundingRange,
  getFirstCell,
  isFirstCell,
  overlapsRange,
  type Range,
} from '../range';
import { getCell, getCellStyle } from '../sheetCells';
import type { Sheet } from '../workbook';
import { applyStyleToFormat } from './applyStyle';
import { updateRange } from './cellEntries';
import { assertCellCount } from './commandLimits';
import { composeChanges } from './composeChanges';
import { assertMergeable } from './editRestrictions';
import { replaceMerges } from './mergeEntries';
import { removePictures } from './pictureEntries';
import { refitPictures } from './refitPictures';
import { createUndoEntry } from './undoEntry';

/** Adds `range` to the disjoint `areas`, joining it with those that it overlaps. */
const addArea = (sheet: Sheet, areas: Range[], range: Range): Range[] => {
  const area = expandToMerges(sheet, range);
  const overlappingArea = areas.find((other) => overlapsRange(other, area));
  if (!overlappingArea) return [...areas, area];
  const otherAreas = areas.filter((other) => other !== overlappingArea);
  return addArea(sheet, otherAreas, getBoundingRange(area, overlappingArea));
};

/** As in Excel, the first cell that has a value. An in-cell picture cannot move to another cell. */
const findKeptCell = (sheet: Sheet, area: Range): Cell => {
  const position = findCell([area], (candidate) => {
    const { content } = getCell(sheet, candidate);
    return content.mediaPath ? isFirstCell(area, candidate) : !isContentEmpty(content);
  });
  return getCell(sheet, position ?? getFirstCell(area));
};

/** Moves the kept value and its format to the first cell, whose borders stay, and clears the rest. */
const mergeValues = (sheet: Sheet, area: Range): CellPatchEntry[] => {
  const { content, format } = findKeptCell(sheet, area);
  const { borders } = getCellStyle(sheet, getFirstCell(area));
  const firstCell = {
    content,
    format: applyStyleToFormat(sheet.source.styles, format, { borders }),
  };
  return updateRange(sheet, area, (cell, position) =>
    isFirstCell(area, position) ? firstCell : { content: EMPTY_CONTENT, format: cell.format },
  );
};

/** Merges each of `ranges`, keeping its first value and its first photo. */
export const mergeCells = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  const areas = ranges
    .filter((range) => !isSingleArea(sheet, expandToMerges(sheet, range)))
    .reduce<Range[]>((previousAreas, range) => addArea(sheet, previousAreas, range), []);
  assertCellCount(areas);
  assertMergeable(sheet, areas);
  const mergeChanges = {
    cells: areas.flatMap((area) => mergeValues(sheet, area)),
    merges: replaceMerges(sheet, areas, areas),
    pictures: removePictures(areas.flatMap((area) => findPicturesInArea(sheet, area).slice(1))),
  };
  const changes = composeChanges(sheet, mergeChanges, (merged) => refitPictures(sheet, merged));
  return createUndoEntry('Merge', sheet, areas.length > 0 ? areas : ranges, changes);
};

export const unmergeCells = (sheet: Sheet, ranges: readonly Range[]): UndoEntry => {
  const merges = replaceMerges(sheet, ranges, []);
  const changes = composeChanges(sheet, { merges }, (unmerged) => refitPictures(sheet, unmerged));
  return createUndoEntry('Unmerge', sheet, ranges, changes);
};

export const hasMergedCells = (sheet: Sheet, ranges: readonly Range[]): boolean =>
  ranges.some((range) => findOverlappingMerges(sheet, range).length > 0);

/** As in Excel, unmerges when `ranges` hold any merged area, and merges otherwise. */
export const toggleMerge = (sheet: Sheet, ranges: readonly Range[]): UndoEntry =>
  hasMergedCells(sheet, ranges) ? unmergeCells(sheet, ranges) : mergeCells(sheet, ranges);
