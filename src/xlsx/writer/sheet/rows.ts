import sortedIndexBy from 'lodash/sortedIndexBy';

import { yieldWhenDue } from '@/helpers/task';
import type { CellEdit } from '@/workbook/cell';
import { getRowHeight, isRowHidden, isStoredRowHeightOutdated } from '@/workbook/geometry';
import type { CellPosition } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import { getInheritedFormat } from '@/workbook/sheetCells';
import { convertPixelsToPoints } from '@/workbook/units';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { withAttributes } from '../markup/attributes';
import { withContent } from '../markup/elements';
import { createElementFactory } from '../markup/treeEdits';
import type { StyleIndexLookup } from '../styles/stylesPart';
import { removeCachedValue, replaceCellContent, translateContent } from './cellContent';
import type { LoadedSheet } from './loadedSheet';
import { joinRow, splitRow } from './rowCells';

interface RowContext extends LoadedSheet {
  workbook: Workbook;
  getStyleIndex: StyleIndexLookup;
  /** The columns whose cached result is stale, by row index. */
  staleColumns: ReadonlyMap<number, ReadonlySet<number>> | undefined;
  /** Receives the original text of each cell whose content is replaced. */
  onOverwrite: (cellXml: string) => void;
  signal?: AbortSignal;
}

/** A stored cell no longer inherits the format of its row or column, so it must name it. */
const createCell = ({ cellSource, editor }: RowContext, position: CellPosition): string => {
  const { styleIndex } = getInheritedFormat(cellSource, position);
  const style = styleIndex > 0 ? ` s="${styleIndex}"` : '';
  return `<${editor.prefix}c r="${formatCellReference(position)}"${style}/>`;
};

const editCell = (
  { workbook, sheet, getStyleIndex, onOverwrite, editor }: RowContext,
  cellXml: string,
  position: CellPosition,
  { content, format }: CellEdit,
): string => {
  const xml = format ? withAttributes(cellXml, { s: getStyleIndex(format) }) : cellXml;
  if (!content) return xml;
  onOverwrite(cellXml);
  const create = createElementFactory(editor.prefix);
  return replaceCellContent(create, xml, position, translateContent(workbook, sheet, content));
};

const getHeightAttributes = (sheet: Sheet, row: number): Record<string, number> => {
  const height = sheet.overlay.rowHeights.get(row);
  if (height !== undefined) return { ht: height, customHeight: 1 };
  // Excel trusts a stored automatic height, and does not fit the row again on opening.
  const isOutdated = sheet.overlay.cells.has(row) && isStoredRowHeightOutdated(sheet, row);
  return isOutdated ? { ht: convertPixelsToPoints(getRowHeight(sheet, row)) } : {};
};

const buildRow = (context: RowContext, row: number, rowXmls: readonly string[]): string => {
  const { sheet, staleColumns } = context;
  const { emptyRowXml, cells } = splitRow(rowXmls);
  staleColumns?.get(row)?.forEach((column) => {
    const cellXml = cells.get(column);
    if (cellXml) cells.set(column, removeCachedValue(cellXml));
  });
  sheet.overlay.cells.get(row)?.forEach((edit, column) => {
    const cellXml = cells.get(column) ?? createCell(context, { row, column });
    cells.set(column, editCell(context, cellXml, { row, column }, edit));
  });
  // `spans` is an optional hint, which a new cell may have made wrong.
  const attributes = { r: row + 1, spans: undefined, ...getHeightAttributes(sheet, row) };
  return joinRow({ emptyRowXml: withAttributes(emptyRowXml, attributes), cells });
};

/** `zeroHeight` no longer hides a row once it is stored. */
const buildNewRow = (context: RowContext, row: number): string => {
  const hidden = isRowHidden(context.sheet, row) ? 1 : undefined;
  return buildRow(context, row, [withAttributes(`<${context.editor.prefix}row/>`, { hidden })]);
};

const listChangedRows = ({ sheet: { overlay }, staleColumns }: RowContext): number[] => {
  const rows = [
    ...overlay.cells.keys(),
    ...overlay.rowHeights.keys(),
    ...(staleColumns?.keys() ?? []),
  ];
  return [...new Set(rows)].sort((first, second) => first - second);
};

/** Requires `sheetData` to have at least one row. */
const writeRow = (context: RowContext, row: number): void => {
  const { editor, cellSource } = context;
  const spans = cellSource.rows.findSpans(row);
  if (spans.length > 0) {
    const rowXmls = spans.map((span) => editor.getSpan(span));
    const rowXml = buildRow(context, row, rowXmls);
    spans.forEach((span, index) => editor.editSpan(span, () => (index === 0 ? rowXml : '')));
    return;
  }
  const allSpans = cellSource.rows.spans;
  const nextIndex = sortedIndexBy<{ row: number }>(allSpans, { row }, 'row');
  const offset = allSpans[nextIndex]?.start ?? allSpans[nextIndex - 1]?.end;
  if (offset === undefined) throw new Error(`sheetData has no row to insert row ${row} beside`);
  editor.insertXml(offset, buildNewRow(context, row));
};

/**
 * Rewrites the rows that have an edit or a stale result. Within them, other cells keep their
 * XML.
 */
export const writeRows = async (context: RowContext): Promise<void> => {
  const hasStoredRows = context.cellSource.rows.spans.length > 0;
  const newRowXmls: string[] = [];
  for (const row of listChangedRows(context)) {
    if (hasStoredRows) writeRow(context, row);
    else newRowXmls.push(buildNewRow(context, row));
    await yieldWhenDue(context.signal);
  }
  if (newRowXmls.length === 0) return;
  context.editor.editSections('sheetData', (xml) => withContent(xml, newRowXmls.join('')));
};
