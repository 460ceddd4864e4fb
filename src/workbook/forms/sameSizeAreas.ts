import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { memoizeWeakly } from '@/helpers/memoizeWeakly';

import type { Size } from '../drawing';
import { getColumnWidth, getRangeSize } from '../geometry';
import { getCellArea, getMerges } from '../merges';
import { compareRanges, countCells, countRows, type Range } from '../range';
import { convertPointsToPixels } from '../units';
import { getUsedRange } from '../usedRange';
import { getCellSource, type Sheet } from '../workbook';
import { isSimilarLength } from './areas';

const getAreaCache = memoizeWeakly<Sheet, Map<string, Range[]>>(() => new Map());

const listSameSizeMerges = (sheet: Sheet, area: Range, size: Size): Range[] =>
  getMerges(sheet).filter((merge) => {
    // Measuring an automatic row height parses the row, so the cheaper tests come first.
    if (countRows(merge) > 2 * countRows(area)) return false;
    const width = sumBy(range(merge.firstColumn, merge.lastColumn + 1), (column) =>
      getColumnWidth(sheet, column),
    );
    return (
      isSimilarLength(width, size.width) &&
      isSimilarLength(getRangeSize(sheet, merge).height, size.height)
    );
  });

const listSameSizeCells = (sheet: Sheet, size: Size): Range[] => {
  const { rowProperties } = getCellSource(sheet);
  const { rowHeights } = sheet.overlay;
  const rows = union([...rowProperties.keys()], [...rowHeights.keys()]).filter((row) =>
    isSimilarLength(
      convertPointsToPixels(rowHeights.get(row) ?? rowProperties.get(row)?.height ?? 0),
      size.height,
    ),
  );
  const columns = range(getUsedRange(sheet).lastColumn + 1).filter((column) =>
    isSimilarLength(getColumnWidth(sheet, column), size.width),
  );
  return rows
    .flatMap((row) => columns.map((column) => getCellArea(sheet, { row, column })))
    .filter((cellArea) => countCells(cellArea) === 1);
};

/** The areas of about the size of `area`, merged only if it is, in row-major order. */
export const listSameSizeAreas = (sheet: Sheet, area: Range): Range[] => {
  const size = getRangeSize(sheet, area);
  const key = `${countCells(area)}:${size.width}:${size.height}`;
  const areasByKey = getAreaCache(sheet);
  const areas =
    areasByKey.get(key) ??
    (countCells(area) > 1
      ? listSameSizeMerges(sheet, area, size)
      : listSameSizeCells(sheet, size)
    ).sort(compareRanges);
  areasByKey.set(key, areas);
  return areas;
};
