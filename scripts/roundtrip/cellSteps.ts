import { parseCell, parseRange } from '@test/workbooks';

import { isContentEmpty } from '@/workbook/cell';
import { copyCells } from '@/workbook/clipboard';
import { applyBorders } from '@/workbook/commands/applyBorders';
import { clearCells } from '@/workbook/commands/clearCells';
import { formatCells } from '@/workbook/commands/formatCells';
import { mergeCells } from '@/workbook/commands/mergeCells';
import { pasteCells } from '@/workbook/commands/pasteCells';
import { setCellText } from '@/workbook/commands/setCellValue';
import { expandToMerges, getCellArea } from '@/workbook/merges';
import { type CellPosition, containsRange, getFirstCell, type Range } from '@/workbook/range';
import { getCell, getCellStyle } from '@/workbook/sheetCells';
import type { ResolvedStyle } from '@/workbook/style';
import type { Sheet } from '@/workbook/workbook';

import type { Step } from './step';

const TEXT = 'Checked & <ok>';
const YELLOW = '#FFFF00';
const LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', groupSeparator: ',' };
const FORMATTED_RANGE = parseRange('B2:C3');
const MERGED_RANGE = parseRange('B8:C9');

/** B2, or the first cell of the merged area that covers it. */
const getTextCell = (sheet: Sheet): CellPosition =>
  getFirstCell(getCellArea(sheet, parseCell('B2')));

const getTextStyle = (sheet: Sheet): ResolvedStyle => getCellStyle(sheet, getTextCell(sheet));

const selectFormattedRange = (sheet: Sheet): Range[] => [expandToMerges(sheet, FORMATTED_RANGE)];

const getFormattedCorner = (sheet: Sheet): CellPosition =>
  getFirstCell(expandToMerges(sheet, FORMATTED_RANGE));

const hasThickCorner = (sheet: Sheet, position: CellPosition): boolean => {
  const { top, left } = getCellStyle(sheet, position).borders;
  return top?.style === 'thick' && left?.style === 'thick';
};

const hasPastedCells = (sheet: Sheet): boolean => {
  const [source, text, target] = [getFormattedCorner(sheet), getTextCell(sheet), parseCell('E5')];
  const position = {
    row: target.row + text.row - source.row,
    column: target.column + text.column - source.column,
  };
  const { font, fillColor } = getCellStyle(sheet, position);
  const hasFormat = font.bold && fillColor === YELLOW && hasThickCorner(sheet, target);
  return hasFormat && getCell(sheet, position).content.value === TEXT;
};

export const CELL_STEPS: readonly Step[] = [
  {
    label: 'type in B2',
    createEntry: (sheet) => setCellText(sheet, parseCell('B2'), TEXT, LOCALE),
    isApplied: (sheet) => getCell(sheet, getTextCell(sheet)).content.value === TEXT,
  },
  {
    label: 'bold on B2:C3',
    createEntry: (sheet) => formatCells(sheet, selectFormattedRange(sheet), { bold: true }),
    isApplied: (sheet) => getTextStyle(sheet).font.bold,
  },
  {
    label: 'fill on B2:C3',
    createEntry: (sheet) => formatCells(sheet, selectFormattedRange(sheet), { fillColor: YELLOW }),
    isApplied: (sheet) => getTextStyle(sheet).fillColor === YELLOW,
  },
  {
    label: 'border on B2:C3',
    createEntry: (sheet) => applyBorders(sheet, selectFormattedRange(sheet), 'outer', 'thick'),
    isApplied: (sheet) => hasThickCorner(sheet, getFormattedCorner(sheet)),
  },
  {
    label: 'paste at E5',
    createEntry: (sheet) =>
      pasteCells(sheet, [parseRange('E5')], copyCells(sheet, FORMATTED_RANGE)),
    isApplied: hasPastedCells,
  },
  {
    label: 'merge B8:C9',
    createEntry: (sheet) => mergeCells(sheet, [MERGED_RANGE]),
    isApplied: (sheet) => containsRange(getCellArea(sheet, parseCell('B8')), MERGED_RANGE),
  },
  {
    label: 'delete A4',
    createEntry: (sheet) => clearCells(sheet, [getCellArea(sheet, parseCell('A4'))]),
    isApplied: (sheet) => isContentEmpty(getCell(sheet, parseCell('A4')).content),
  },
];
