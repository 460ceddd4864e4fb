import { formatColumnName } from '@/workbook/reference';

import type { SheetDefinition } from './buildXlsx';

/** A sheet in which each cell holds its own reference in lower case. */
export const defineDenseSheet = (rowCount: number, columnCount: number): SheetDefinition => {
  const cells: Record<string, string> = {};
  for (let row = 1; row <= rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const reference = `${formatColumnName(column)}${row}`;
      cells[reference] = reference.toLowerCase();
    }
  }
  return { cells };
};

export const buildFrozenPaneXml = (rowCount: number, columnCount: number): string =>
  `<sheetViews><sheetView workbookViewId="0"><pane xSplit="${columnCount}" ySplit="${rowCount}" state="frozen"/></sheetView></sheetViews>`;

export const buildSheetViewXml = (attributes: string): string =>
  `<sheetViews><sheetView ${attributes} workbookViewId="0"/></sheetViews>`;
