import { skipIfUnreadable } from '../fileErrors';
import { isSheetRenamed, type Sheet, type Workbook } from '../workbook';
import { SHEET_TAB_FUNCTION_PATTERN } from './precedents';

/** Matches every three-dimensional reference, such as `Jan:Mar!B2`, and some other formulas. */
const SHEET_SPAN_PATTERN = /:[^:*/]*!/;

/** Whether the original sheets are all still adjacent and in their order. */
const hasOriginalSheetSpans = ({ sheets, source }: Workbook): boolean => {
  const firstIndex = sheets.findIndex(({ id }) => id === source.sheets[0]?.id);
  return source.sheets.every(({ id }, index) => id === sheets[firstIndex + index]?.id);
};

const hasMatchingFormula = async (
  workbook: Workbook,
  sheets: readonly Sheet[],
  pattern: RegExp,
): Promise<boolean> => {
  if (sheets.length === 0) return false;
  if (workbook.source.definedNames.some(({ formula }) => pattern.test(formula))) return true;
  for (const { source } of sheets) {
    await skipIfUnreadable(source.load());
    const formulas = await source.cellSource?.listFormulas();
    if (formulas?.some(({ text }) => pattern.test(text))) return true;
  }
  return false;
};

/**
 * False when no result depends on the sheets that were copied, moved, renamed or deleted. It is a
 * text search, which is much faster than indexing the formulas.
 */
export const mayDependOnSheetList = async (workbook: Workbook): Promise<boolean> => {
  const { sheets } = workbook;
  const renamedSheets = sheets.filter(isSheetRenamed);
  if (await hasMatchingFormula(workbook, renamedSheets, SHEET_TAB_FUNCTION_PATTERN)) return true;
  return (
    !hasOriginalSheetSpans(workbook) && hasMatchingFormula(workbook, sheets, SHEET_SPAN_PATTERN)
  );
};
