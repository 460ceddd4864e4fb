import { forEachInBatches } from '@/helpers/forEachInBatches';
import { findDefinedName } from '@/workbook/formulas/originalNames';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import type { DefinedName } from '@/workbook/source';
import { isSheetCopy, type Sheet, type Workbook } from '@/workbook/workbook';

import { findSection } from '../../xml/sectionedPart';
import type { NameCopies } from '../copy/definedNames';
import { withAttributes } from '../markup/attributes';
import { replaceTexts, withContent } from '../markup/elements';
import type { SaveContext } from '../saveContext';

const translateElement = (workbook: Workbook, sheet: Sheet | null, elementXml: string): string =>
  replaceTexts(elementXml, 'definedName', (text) => translateFormula(workbook, sheet, { text }));

/**
 * The elements that replace one original `definedName` element: none, itself, or also its
 * copies.
 */
const listSavedElements = (
  { workbook }: SaveContext,
  nameCopies: NameCopies,
  definedName: DefinedName,
  elementXml: string,
): string[] => {
  const createLocalName = (sheet: Sheet): string =>
    withAttributes(translateElement(workbook, sheet, elementXml), {
      localSheetId: workbook.sheets.indexOf(sheet),
    });
  const { scopeSourceId } = definedName;
  if (scopeSourceId !== null) {
    // LibreOffice repeats some names. A copy gets only one of each.
    const isRepeated = findDefinedName(workbook, definedName.name, scopeSourceId) !== definedName;
    return workbook.sheets
      .filter((sheet) => sheet.source.id === scopeSourceId && !(isRepeated && isSheetCopy(sheet)))
      .map(createLocalName);
  }
  const copiedElements = (nameCopies.get(definedName) ?? []).map(({ sheet, name }) =>
    name
      ? withAttributes(translateElement(workbook, sheet, elementXml), { name })
      : createLocalName(sheet),
  );
  return [translateElement(workbook, null, elementXml), ...copiedElements];
};

/**
 * `localSheetId` is an index into the sheet list, so it changes with every move, copy or
 * delete.
 */
export const writeDefinedNames = async (
  context: SaveContext,
  nameCopies: NameCopies,
): Promise<void> => {
  const { source, workbookEditor } = context;
  const spans = findSection(workbookEditor.part, 'definedNames')?.children ?? [];
  let contentXml = '';
  await forEachInBatches([...source.definedNames.entries()], ([index, definedName]) => {
    const span = spans[index];
    if (!span) throw new Error(`defined name ${definedName.name} has no element`);
    const elementXml = workbookEditor.getSpan(span);
    contentXml += listSavedElements(context, nameCopies, definedName, elementXml).join('');
  });
  if (spans.length === 0) return;
  workbookEditor.editSections('definedNames', (xml) => contentXml && withContent(xml, contentXml));
};
