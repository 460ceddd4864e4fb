import { getFirstCell } from '../range';
import { getCellSource, type Sheet, type Workbook } from '../workbook';
import { isContentEdited, listContentEdits } from './contentEdits';
import { getFormulaIndex } from './formulaIndex';
import { findPrecedents, type Precedents } from './precedents';

type PartFormulaLister = (sheet: Sheet) => Promise<string[]>;

const listSheetPrecedents = async (
  workbook: Workbook,
  sheet: Sheet,
  listPartFormulas: PartFormulaLister,
): Promise<Precedents[]> => {
  const { formulas } = await getFormulaIndex(workbook, sheet);
  const validationFormulas = getCellSource(sheet).dataValidations.map(({ formula }) => formula);
  const otherFormulas = [...validationFormulas, ...(await listPartFormulas(sheet))];
  return [
    ...formulas
      .filter(({ resultRange }) => !isContentEdited(sheet, getFirstCell(resultRange)))
      .map(({ precedents }) => precedents),
    ...listContentEdits(sheet).flatMap(({ row, column, content: { formula } }) => {
      if (!formula) return [];
      const { text, sheetIdsBySourceId } = formula;
      return findPrecedents(
        { workbook, sheet, position: { row, column }, sheetIdsBySourceId },
        text,
      );
    }),
    ...otherFormulas.map((text) =>
      findPrecedents({ workbook, sheet, position: { row: 0, column: 0 } }, text),
    ),
  ];
};

/** A three-dimensional reference names only its first and last sheets. */
const namesSheet = ({ references }: Precedents, sheetId: string): boolean =>
  references.some(({ sheetIds }) => sheetIds[0] === sheetId || sheetIds.at(-1) === sheetId);

/**
 * Finds another sheet that deleting sheet `sheetId` would break. `listPartFormulas` supplies the
 * formulas that the model does not hold, such as those of charts and conditional formats.
 */
export const findReferringSheet = async (
  workbook: Workbook,
  sheetId: string,
  listPartFormulas: PartFormulaLister,
): Promise<Sheet | null> => {
  for (const sheet of workbook.sheets.filter(({ id }) => id !== sheetId)) {
    const allPrecedents = await listSheetPrecedents(workbook, sheet, listPartFormulas);
    if (allPrecedents.some((precedents) => namesSheet(precedents, sheetId))) return sheet;
  }
  return null;
};
