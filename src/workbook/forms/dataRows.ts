import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { getCellArea } from '../merges';
import type { Range } from '../range';
import { getCell, getRowCells } from '../sheetCells';
import { getUsedRange } from '../usedRange';
import { getCellSource, type Sheet } from '../workbook';
import { getPlaceholder, hasBorder, hasSameFont, isPhotoSized, isSimilarStyle } from './areas';
import { type ColumnReader, createColumnReader } from './columnReader';
import { listRecordFields } from './listStructure';

/** A list that no table or filter range declares. */
interface List {
  sheet: Sheet;
  targetRange: Range;
  targetColumn: ColumnReader;
  /** The leading columns in which the target's record has content. */
  keyColumns: ColumnReader[];
  isBordered: boolean;
}

/** The indexes of consecutive rows. */
type Section = number[];

const KEY_COLUMN_COUNT = 2;

const createList = async (
  sheet: Sheet,
  targetRange: Range,
  targetColumn: ColumnReader,
): Promise<List> => {
  const createReader = ({ firstColumn }: Range) => createColumnReader(sheet, firstColumn);
  const keyFields = listRecordFields(sheet, targetRange).slice(0, KEY_COLUMN_COUNT);
  const keyColumns = await Promise.all(keyFields.map(createReader));
  const isBordered = hasBorder(targetColumn.getStyle(targetRange.firstRow));
  return { sheet, targetRange, targetColumn, keyColumns, isBordered };
};

const getTargetArea = ({ sheet, targetRange }: List, row: number): Range =>
  getCellArea(sheet, { row, column: targetRange.firstColumn });

const getTargetText = (list: List, row: number): string =>
  list.targetColumn.isEmpty(row) ? '' : getPlaceholder(list.sheet, getTargetArea(list, row));

const hasSomeKey = ({ keyColumns }: List, row: number): boolean =>
  keyColumns.some((column) => !column.isEmpty(row));

const hasAllKeys = ({ keyColumns }: List, row: number): boolean =>
  keyColumns.every((column) => !column.isEmpty(row));

const hasPhotoHeight = (list: List, row: number): boolean =>
  isPhotoSized(list.sheet, getTargetArea(list, row));

const isUsedRow = (list: List, row: number): boolean =>
  hasSomeKey(list, row) ||
  !list.targetColumn.isEmpty(row) ||
  (list.isBordered && hasBorder(list.targetColumn.getStyle(row)));

/** Splits the sheet at its blank rows. Only a row that may end a section is parsed. */
const listSections = (list: List): Section[] => {
  const { sheet } = list;
  const { lastRow } = getUsedRange(sheet);
  const storedRows = new Set([...getCellSource(sheet).storedRows, ...sheet.overlay.cells.keys()]);
  const sections: Section[] = [];
  let section: Section = [];
  for (let row = 0; row <= lastRow; row += 1) {
    const isUsed =
      (storedRows.has(row) && isUsedRow(list, row)) ||
      (section.length > 0 && listRecordFields(sheet, getTargetArea(list, row)).length > 0);
    if (!isUsed) section = [];
    else if (section.push(row) === 1) sections.push(section);
  }
  return sections;
};

/** Whether the target column has text in `row`, in another font than the target's. */
const hasHeaderText = ({ targetRange, targetColumn }: List, row: number): boolean =>
  !targetColumn.isEmpty(row) &&
  !hasSameFont(targetColumn.getStyle(row), targetColumn.getStyle(targetRange.firstRow));

/** Without a header text above the target, its section's first complete row is the header. */
const findHeaderRow = (list: List, sections: Section[]): number => {
  const targetRow = list.targetRange.firstRow;
  const targetSection = sections.find((section) => section.includes(targetRow)) ?? [];
  const candidateRows = list.isBordered ? sections.flat() : targetSection;
  const textRow = findLast(candidateRows, (row) => row < targetRow && hasHeaderText(list, row));
  if (textRow !== undefined) return textRow;
  const firstRow = targetSection.find((row) => hasAllKeys(list, row)) ?? targetRow;
  const isTarget = firstRow === targetRow || hasPhotoHeight(list, firstRow);
  return isTarget ? firstRow - 1 : firstRow;
};

/** Another section belongs to the list if it repeats the header, or continues the borders. */
const listSectionRows = (list: List, section: Section, headerRow: number): number[] => {
  const rowsUnderHeader = section.filter((row) => row > headerRow);
  const headerText = getTargetText(list, headerRow);
  const firstTextRow = section.find((row) => !list.targetColumn.isEmpty(row));
  if (firstTextRow !== undefined && getTargetText(list, firstTextRow) === headerText) {
    return section.filter((row) => row > firstTextRow);
  }
  if (section.includes(list.targetRange.firstRow)) return rowsUnderHeader;
  const isContinuation =
    list.isBordered &&
    rowsUnderHeader.some((row) => hasAllKeys(list, row)) &&
    !rowsUnderHeader.some((row) => hasHeaderText(list, row));
  return isContinuation ? rowsUnderHeader : [];
};

/** A heading has a key in another font than the target's record. */
const isHeadingRow = (list: List, row: number): boolean =>
  list.keyColumns.some(
    (column) =>
      !column.isEmpty(row) &&
      !hasSameFont(column.getStyle(row), column.getStyle(list.targetRange.firstRow)),
  );

/** A total row has a formula in a column where the target's row has none. */
const isTotalRow = ({ sheet, targetRange }: List, row: number): boolean =>
  [...getRowCells(sheet, row)].some(
    ([column, { content }]) =>
      content.formula && !getCell(sheet, { row: targetRange.firstRow, column }).content.formula,
  );

/** Where the target can hold a photo, so must a row that lacks a key. Otherwise it must not be blank. */
const isRecordRow = (list: List, row: number): boolean => {
  const hasKeyColumns = list.keyColumns.length > 0;
  if (list.keyColumns.length === KEY_COLUMN_COUNT && hasAllKeys(list, row)) return true;
  if (isHeadingRow(list, row)) return false;
  if (hasPhotoHeight(list, list.targetRange.firstRow)) {
    return (hasKeyColumns && hasAllKeys(list, row)) || hasPhotoHeight(list, row);
  }
  return hasSomeKey(list, row) || !hasKeyColumns || !list.isBordered;
};

const filterRecordRows = (list: List, rows: number[]): number[] => {
  const { targetRange, targetColumn, isBordered } = list;
  const targetStyle = targetColumn.getStyle(targetRange.firstRow);
  const recordRows = rows.filter((row) => {
    const style = targetColumn.getStyle(row);
    return (
      hasBorder(style) === isBordered &&
      isSimilarStyle(style, targetStyle) &&
      isRecordRow(list, row)
    );
  });
  const lastRow = recordRows.at(-1);
  return lastRow !== undefined && isTotalRow(list, lastRow) ? recordRows.slice(0, -1) : recordRows;
};

/** The rows of the records in the list around `targetRange`, through all of its sections. */
export const inferDataRows = async (
  sheet: Sheet,
  targetRange: Range,
  targetColumn: ColumnReader,
): Promise<number[]> => {
  const list = await createList(sheet, targetRange, targetColumn);
  const sections = listSections(list);
  const headerRow = findHeaderRow(list, sections);
  const rows = sections.flatMap((section) =>
    filterRecordRows(list, listSectionRows(list, section, headerRow)),
  );
  return sortBy(union(rows, [targetRange.firstRow]));
};
