import { UnsupportedFileError } from '@/workbook/fileErrors';
import { getBoundingRange, type Range } from '@/workbook/range';
import type { DefinedName, SheetSource } from '@/workbook/source';

import { CONTENT_TYPES_PATH, getContentType } from './contentTypes';
import { parseStoredRange } from './ranges';
import {
  findRelationship,
  getRelationshipId,
  listRelatedPaths,
  readRelationships,
  type Relationship,
} from './relationships';
import { trimFormula } from './sheet/formulas';
import {
  findChild,
  findChildren,
  getAttribute,
  getEnumAttribute,
  getNumberAttribute,
  getText,
  getXstringAttribute,
} from './xml/query';
import type { XmlElement } from './xml/tree';
import type { ZipPackage } from './zip/zipPackage';

/** What the workbook part says about one sheet. */
export interface SheetEntry extends Pick<
  SheetSource,
  'id' | 'name' | 'kind' | 'isHidden' | 'printArea'
> {
  /** Undefined for a tab without a part, such as that of a legacy VBA module. It is not shown. */
  partPath: string | undefined;
}

/** .xlsm, .xlsb, .xlam and .xltx, which Excel does not open under the extension .xlsx. */
const OTHER_FORMAT_PATTERN = /macroEnabled|template/i;
const PRINT_AREA_PATTERN = /^(?:_xlnm\.)?Print_Area$/i;

/** By relationship type. The tab of a VBA module has no relationship. */
const SHEET_KINDS = new Map<string | undefined, SheetSource['kind']>([
  ['chartsheet', 'chartsheet'],
  ['dialogsheet', 'dialogsheet'],
  ['xlMacrosheet', 'macrosheet'],
  ['xlIntlMacrosheet', 'macrosheet'],
  [undefined, 'macrosheet'],
]);

export const findWorkbookPath = async (zipPackage: ZipPackage): Promise<string> => {
  const [path] = listRelatedPaths(await readRelationships(zipPackage, ''), 'officeDocument');
  if (!path) throw new UnsupportedFileError('the package has no officeDocument part');
  const contentType = getContentType(await zipPackage.readXml(CONTENT_TYPES_PATH), path) ?? '';
  if (OTHER_FORMAT_PATTERN.test(contentType)) {
    throw new UnsupportedFileError(`part ${path} has the content type ${contentType}`);
  }
  return path;
};

const getSourceId = (sheetIndex: number): string => `sheet-${sheetIndex}`;

export const parseDefinedNames = (workbook: XmlElement): DefinedName[] =>
  findChildren(findChild(workbook, 'definedNames'), 'definedName').map((element) => {
    const sheetIndex = getNumberAttribute(element, 'localSheetId');
    return {
      name: getAttribute(element, 'name') ?? '',
      scopeSourceId: sheetIndex === undefined ? null : getSourceId(sheetIndex),
      formula: trimFormula(getText(element)),
    };
  });

/** The range that bounds all the areas of the sheet's print area. */
const findPrintArea = (definedNames: readonly DefinedName[], sourceId: string): Range | null => {
  const definition = definedNames.find(
    ({ name, scopeSourceId }) => scopeSourceId === sourceId && PRINT_AREA_PATTERN.test(name),
  );
  const ranges = Array.from(definition?.formula.matchAll(/!([$\w:]+)(?=,|$)/g) ?? []).flatMap(
    ([, reference = '']) => parseStoredRange(reference) ?? [],
  );
  return ranges.length > 0 ? ranges.reduce(getBoundingRange) : null;
};

export const parseSheetEntries = (
  workbook: XmlElement,
  relationships: readonly Relationship[],
  definedNames: readonly DefinedName[],
): SheetEntry[] => {
  const entries = findChildren(findChild(workbook, 'sheets'), 'sheet').map((element, index) => {
    const name = getXstringAttribute(element, 'name');
    const { typeName, partPath } = findRelationship(relationships, element) ?? {};
    if (!partPath && getRelationshipId(element)) {
      throw new UnsupportedFileError(`the part of sheet ${name} is missing`);
    }
    const id = getSourceId(index);
    const isHidden =
      !partPath || getEnumAttribute(element, 'state', ['hidden', 'veryHidden']) !== undefined;
    const kind = SHEET_KINDS.get(typeName) ?? 'worksheet';
    return { id, name, kind, isHidden, partPath, printArea: findPrintArea(definedNames, id) };
  });
  // A workbook needs one visible sheet.
  const firstEntry = entries.find(({ partPath }) => partPath);
  if (firstEntry && entries.every(({ isHidden }) => isHidden)) firstEntry.isHidden = false;
  return entries;
};

/** The id of the `activeTab` sheet, or of the first visible sheet when that one is hidden. */
export const findActiveSheetId = (workbook: XmlElement, sheets: readonly SheetEntry[]): string => {
  const view = findChild(workbook, 'bookViews', 'workbookView');
  const candidates = [sheets[getNumberAttribute(view, 'activeTab') ?? 0], ...sheets];
  const activeSheet = candidates.find((sheet) => sheet && !sheet.isHidden);
  if (!activeSheet) throw new UnsupportedFileError('the officeDocument part lists no sheet');
  return activeSheet.id;
};
