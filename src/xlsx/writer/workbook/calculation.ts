import { listContentEdits } from '@/workbook/formulas/contentEdits';
import type { StaleCells } from '@/workbook/formulas/staleCells';
import { isSheetLoaded, type Workbook } from '@/workbook/workbook';

import { withAttributes } from '../markup/attributes';
import { listStartTags } from '../markup/elements';
import { listDeletedSheetPaths, type SaveContext } from '../saveContext';

/** After a content edit, `findStaleCells` has loaded every sheet that is readable. */
const hasUncheckedFormulas = ({ sheets }: Workbook): boolean =>
  !sheets.every(isSheetLoaded) && sheets.some((sheet) => listContentEdits(sheet).length > 0);

/** Requests a full calculation on opening when a result is stale, or may be. */
export const writeCalculationProperties = (
  { workbook, workbookEditor }: SaveContext,
  staleCells: StaleCells,
): void => {
  if (staleCells.size === 0 && !hasUncheckedFormulas(workbook)) return;
  workbookEditor.upsertSection('calcPr', (xml) => withAttributes(xml, { fullCalcOnLoad: 1 }));
};

/**
 * Excel offers to repair a file whose calculation chain lists a cell without a formula. It adds
 * unlisted formulas itself, and rebuilds a missing chain.
 */
export const removeOutdatedCalculationChain = async (
  context: SaveContext,
  overwrittenCellXmls: readonly string[],
): Promise<void> => {
  const hasOverwrittenFormula = overwrittenCellXmls.some(
    (xml) => listStartTags(xml, 'f').length > 0,
  );
  if (!hasOverwrittenFormula && listDeletedSheetPaths(context).length === 0) return;
  const relationships = await context.output.getRelationships(context.source.workbookPath);
  relationships.removeEntries(({ typeName }) => typeName === 'calcChain');
};
