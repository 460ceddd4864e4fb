import { withAttributes } from '../markup/attributes';
import type { SaveContext } from '../saveContext';

export const requestFullCalculation = ({ workbookEditor }: SaveContext): void =>
  workbookEditor.upsertSection('calcPr', (xml) => withAttributes(xml, { fullCalcOnLoad: 1 }));

/**
 * Excel offers to repair a file whose calculation chain lists a cell without a formula. It adds
 * unlisted formulas itself, and rebuilds a missing chain.
 */
export const removeCalculationChain = async ({ source, output }: SaveContext): Promise<void> => {
  const relationships = await output.getRelationships(source.workbookPath);
  relationships.removeEntries(({ typeName }) => typeName === 'calcChain');
};
