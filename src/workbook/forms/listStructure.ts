import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { isContentEmpty } from '../cell';
import { getRangeSize } from '../geometry';
import { getCellArea } from '../merges';
import { containsRange, countRows, type Range } from '../range';
import { getRowCells } from '../sheetCells';
import { getUsedRange } from '../usedRange';
import { getCellSource, type Sheet } from '../workbook';
import {
  findAreaAbove,
  getAreaStyle,
  getPlaceholder,
  hasBorder,
  hasSameColumns,
  isPhotoSized,
} from './areas';
import { listSameSizeAreas } from './sameSizeAreas';

/** Bounds the rows that are parsed to find a header. */
const MAX_HEADER_DISTANCE = 300;

/** The other areas with content that span the same rows as `area`, from left to right. */
export const listRecordFields = (sheet: Sheet, area: Range): Range[] => {
  const placeholder = getPlaceholder(sheet, area);
  const fields = [...getRowCells(sheet, area.firstRow)]
    .filter(([column, { content }]) => column !== area.firstColumn && !isContentEmpty(content))
    .map(([column]) => getCellArea(sheet, { row: area.firstRow, column }))
    .filter((field) => countRows(field) >= countRows(area))
    .filter((field) => placeholder === '' || getPlaceholder(sheet, field) !== placeholder);
  return sortBy(fields, 'firstColumn');
};

/** The data rows of the table or filter range that contains `area`. */
export const findDeclaredDataRange = (sheet: Sheet, area: Range): Range | undefined => {
  const { autoFilterRange } = getCellSource(sheet);
  const dataRanges = sheet.source.tables.map((table) => ({
    ...table.range,
    firstRow: table.range.firstRow + table.headerRowCount,
    lastRow: table.range.lastRow - table.totalsRowCount,
  }));
  if (autoFilterRange) {
    const lastRow = Math.min(autoFilterRange.lastRow, getUsedRange(sheet).lastRow);
    dataRanges.push({ ...autoFilterRange, firstRow: autoFilterRange.firstRow + 1, lastRow });
  }
  return dataRanges.find((dataRange) => containsRange(dataRange, area));
};

/** The nearest text above `area`, past empty areas, if it spans the same columns in a row of texts. */
export const findColumnHeader = (sheet: Sheet, area: Range): Range | undefined => {
  const emptyTexts = ['', getPlaceholder(sheet, area)];
  let candidate = findAreaAbove(sheet, area);
  while (candidate && area.firstRow - candidate.firstRow <= MAX_HEADER_DISTANCE) {
    if (hasSameColumns(candidate, area) && !emptyTexts.includes(getPlaceholder(sheet, candidate))) {
      return listRecordFields(sheet, candidate).length > 0 ? candidate : undefined;
    }
    candidate = findAreaAbove(sheet, candidate);
  }
  return undefined;
};

const listVerticalNeighbors = (sheet: Sheet, area: Range): Range[] => {
  const areaUnder = getCellArea(sheet, { row: area.lastRow + 1, column: area.firstColumn });
  return compact([findAreaAbove(sheet, area), areaUnder]).filter((neighbor) =>
    hasSameColumns(neighbor, area),
  );
};

/** Whether another target lies directly above or under `area`. A caption is at most half as tall. */
const isStacked = (sheet: Sheet, area: Range): boolean =>
  listVerticalNeighbors(sheet, area).some(
    (neighbor) =>
      isPhotoSized(sheet, neighbor) &&
      getRangeSize(sheet, neighbor).height * 2 > getRangeSize(sheet, area).height,
  );

/** Whether an adjacent row, of any height, has the same several fields as the row of `area`. */
const hasAdjacentRecord = (sheet: Sheet, area: Range): boolean => {
  const listColumns = (record: Range): number[] =>
    listRecordFields(sheet, record).map(({ firstColumn }) => firstColumn);
  return listVerticalNeighbors(sheet, area).some(
    (neighbor) =>
      getPlaceholder(sheet, neighbor) === '' &&
      intersection(listColumns(area), listColumns(neighbor)).length > 1,
  );
};

/** A form has captions or gaps between its targets. A list has them only between its sections. */
const hasConsecutiveRecords = (sheet: Sheet, area: Range): boolean =>
  isStacked(sheet, area) ||
  hasAdjacentRecord(sheet, area) ||
  listSameSizeAreas(sheet, area).some(
    (peer) => hasSameColumns(peer, area) && isStacked(sheet, peer),
  );

/** Whether the cell or merged area `area` is one field of a record, in a list of such records. */
export const isListArea = (sheet: Sheet, area: Range): boolean => {
  if (findDeclaredDataRange(sheet, area)) return true;
  if (isPhotoSized(sheet, area) && !hasConsecutiveRecords(sheet, area)) return false;
  if (listRecordFields(sheet, area).length > 0) return true;
  const isBlankRecord = countRows(area) === 1 && hasBorder(getAreaStyle(sheet, area));
  return isBlankRecord && findColumnHeader(sheet, area) !== undefined;
};
