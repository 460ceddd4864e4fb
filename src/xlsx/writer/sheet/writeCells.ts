import type { StaleCells } from '@/workbook/formulas/staleCells';

import { listStartTags } from '../markup/elements';
import type { SaveContext } from '../saveContext';
import { writeStyles } from '../styles/stylesPart';
import { listStringIndexes } from '../workbook/sharedStrings';
import { hasEdits, loadSheet } from './loadedSheet';
import { writeRows } from './rows';
import type { SheetPart } from './SheetPart';
import { writeTableTotals } from './tableTotals';

/** What the overwritten cells held in the original file. */
interface OverwrittenContent {
  hasFormula: boolean;
  stringIndexes: Set<number>;
}

/** Writes the edited cells and row heights of all sheets, and drops the stale cached results. */
export const writeCells = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  staleCells: StaleCells,
): Promise<OverwrittenContent> => {
  const { workbook, signal } = context;
  const getStyleIndex = await writeStyles(context);
  const overwritten: OverwrittenContent = { hasFormula: false, stringIndexes: new Set() };
  const onOverwrite = (cellXml: string): void => {
    overwritten.hasFormula ||= listStartTags(cellXml, 'f').length > 0;
    listStringIndexes(cellXml).forEach((index) => overwritten.stringIndexes.add(index));
  };
  for (const sheetPart of sheetParts) {
    const staleColumns = staleCells.get(sheetPart.sheet.id);
    if (!staleColumns && !hasEdits(sheetPart.sheet)) continue;
    const loadedSheet = await loadSheet(sheetPart);
    await writeRows({ ...loadedSheet, workbook, getStyleIndex, staleColumns, onOverwrite, signal });
    await writeTableTotals(context, sheetPart);
  }
  return overwritten;
};
