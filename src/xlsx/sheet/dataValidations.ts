import type { DataValidation } from '@/workbook/source';

import { parseRangeList } from '../ranges';
import { findChild, findDescendants, getAttribute, getText } from '../xml/query';
import type { XmlElement } from '../xml/tree';
import { trimFormula } from './formulas';

/** An `x14` validation holds its ranges and its formula in `xm:sqref` and `xm:f` elements. */
const parseDataValidation = (validation: XmlElement): DataValidation => {
  const [formula] = findDescendants(validation, 'formula1');
  const references = getAttribute(validation, 'sqref') ?? getText(findChild(validation, 'sqref'));
  return {
    ranges: parseRangeList(references),
    type: getAttribute(validation, 'type') ?? 'none',
    formula: trimFormula(getText(findChild(formula, 'f') ?? formula)),
  };
};

/** `sections` are the sheet's `dataValidations` and `extLst` elements. */
export const parseDataValidations = (sections: readonly XmlElement[]): DataValidation[] =>
  sections
    .flatMap((section) => findDescendants(section, 'dataValidation'))
    .map(parseDataValidation)
    .filter(({ ranges }) => ranges.length > 0);
