import type { StaleCells } from '@/workbook/formulas/staleCells';

import type { SaveContext } from '../saveContext';
import { writeStyles } from '../styles/stylesPart';
import { hasEdits, loadSheet } from './loadedSheet';
import { writeRows } from './rows';
import type { SheetPart } from './SheetPart';
import { writeTableTotals } from './tableTotals';

/**
 * Writes the edited cells and row heights of all sheets, and drops the stale cached results.
 * Resolves to the original XML of the cells whose content it replaced.
 */
export const writeCells = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  staleCells: StaleCells,
): Promise<string[]> => {
  const { workbook, signal } = context;
  const getStyleIndex = await writeStyles(context);
  const overwrittenCellXmls: string[] = [];
  const onOverwrite = (cellXml: string): void => {
    overwrittenCellXmls.push(cellXml);
  };
  for (const sheetPart of sheetParts) {
    const staleColumns = staleCells.get(sheetPart.sheet.id);
    if (!staleColumns && !hasEdits(sheetPart.sheet)) continue;
    const loadedSheet = await loadSheet(sheetPart);
    await writeRows({ ...loadedSheet, workbook, getStyleIndex, staleColumns, onOverwrite, signal });
    await writeTableTotals(context, sheetPart);
  }
  return overwrittenCellXmls;
};
