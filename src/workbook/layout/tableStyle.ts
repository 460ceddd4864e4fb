import { type CellPosition, containsCell } from '../range';
import { getCellStyle } from '../sheetCells';
import type { Table, TableRegion, TableRegionStyle } from '../source';
import type { Border, ResolvedStyle } from '../style';
import type { Sheet } from '../workbook';

/** In the order that ECMA-376 applies them: a later region overrides an earlier one. */
const listRegions = (table: Table, { row, column }: CellPosition): TableRegion[] => {
  const { range, headerRowCount, totalsRowCount } = table;
  const dataRowIndex = row - range.firstRow - headerRowCount;
  const isTotalRow = row > range.lastRow - totalsRowCount;
  const isDataRow = dataRowIndex >= 0 && !isTotalRow;
  const regions: TableRegion[] = ['wholeTable'];
  if (isDataRow && (column - range.firstColumn) % 2 === 0) regions.push('firstColumnStripe');
  if (isDataRow) regions.push(dataRowIndex % 2 === 0 ? 'firstRowStripe' : 'secondRowStripe');
  if (column === range.lastColumn) regions.push('lastColumn');
  if (column === range.firstColumn) regions.push('firstColumn');
  if (dataRowIndex < 0) regions.push('headerRow');
  if (isTotalRow) regions.push('totalRow');
  return regions;
};

const getRegionStyle = (table: Table, position: CellPosition): TableRegionStyle =>
  listRegions(table, position).reduce<TableRegionStyle>(
    (style, region) => Object.assign(style, table.regionStyles[region]),
    {},
  );

/** The cell's own style over that of the table which contains it. */
export const getDisplayStyle = (sheet: Sheet, position: CellPosition): ResolvedStyle => {
  const style = getCellStyle(sheet, position);
  const table = sheet.source.tables.find(({ range }) => containsCell(range, position));
  if (!table) return style;
  const { fillColor, fontColor, bold = false, borderColor } = getRegionStyle(table, position);
  const { font, borders } = style;
  const hasDefaultColor = font.color === sheet.source.styles.getStyle(0).font.color;
  const border: Border | null = borderColor ? { style: 'thin', color: borderColor } : null;
  return {
    ...style,
    font: { ...font, bold: font.bold || bold, color: (hasDefaultColor && fontColor) || font.color },
    fillColor: style.fillColor ?? fillColor ?? null,
    borders: { ...borders, top: borders.top ?? border, bottom: borders.bottom ?? border },
  };
};
