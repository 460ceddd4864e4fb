import { replaceAttributeValues } from '../markup/attributes';
import { replaceTexts, type TextMapper } from '../markup/elements';
import type { SheetPart } from '../sheet/SheetPart';

const FORMULA_PART_TYPES = [
  'chart',
  'chartEx',
  'chartUserShapes',
  'table',
  'drawing',
  'vmlDrawing',
  'ctrlProp',
];

/** In charts, sparklines, conditional formats, validations, tables and VML controls. */
const FORMULA_ELEMENTS =
  'n?f|sqref|formula[12]?|(?:calculatedColumn|totalsRow)Formula|Fmla(?:Link|Range|Group|Pict|Txbx)';

/** In text boxes, linked pictures, controls and the thresholds of conditional formats. */
const FORMULA_ATTRIBUTES = [
  { localNames: 'sp', namePattern: /^textlink$/ },
  { localNames: 'cameraTool', namePattern: /^cellRange$/ },
  { localNames: 'controlPr', namePattern: /^(?:linkedCell|listFillRange)$/ },
  { localNames: 'formControlPr', namePattern: /^fmla/ },
  { localNames: 'cfvo', namePattern: /^val$/ },
];

const replaceFormulas = (xml: string, mapFormula: TextMapper): string =>
  FORMULA_ATTRIBUTES.reduce(
    (editedXml, { localNames, namePattern }) =>
      replaceAttributeValues(editedXml, localNames, namePattern, mapFormula),
    replaceTexts(xml, FORMULA_ELEMENTS, mapFormula),
  );

/** Maps every formula of a sheet, and of the parts that it owns, except those in its cells. */
export const replacePartFormulas = async (
  sheetPart: SheetPart,
  mapFormula: TextMapper,
): Promise<void> => {
  const mapXml: TextMapper = (xml) => replaceFormulas(xml, mapFormula);
  await sheetPart.editOutsideRows(mapXml);
  await sheetPart.editOwnedParts(FORMULA_PART_TYPES, mapXml);
};
