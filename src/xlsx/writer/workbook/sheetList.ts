import { isSheetRenamed, type Sheet, type Workbook } from '@/workbook/workbook';

import { encodeXstring } from '../../xml/escape';
import { copyPartTree } from '../copy/copyParts';
import { replaceAttributeValues, withAttributes } from '../markup/attributes';
import { withContent } from '../markup/elements';
import { getOriginalTab, listDeletedSheetPaths, type SaveContext, type Tab } from '../saveContext';
import { SheetPart } from '../sheet/SheetPart';

/** Whether a sheet has been copied, moved, renamed or deleted. */
export const isSheetListChanged = ({ sheets, source }: Workbook): boolean =>
  sheets.length !== source.sheets.length ||
  sheets.some((sheet, index) => sheet.id !== source.sheets[index]?.id || isSheetRenamed(sheet));

const copyTab = async (context: SaveContext, sheet: Sheet, tabId: number): Promise<Tab> => {
  const { source, elementXml } = getOriginalTab(context, sheet.source.id);
  const relationships = await context.output.getRelationships(context.source.workbookPath);
  const entry = relationships.entries.find(({ partPath }) => partPath === source.partPath);
  if (!entry?.partPath) throw new Error(`the source of sheet ${sheet.id} has no part`);
  const path = await copyPartTree(context.output, entry.partPath);
  const relationshipId = relationships.addEquivalent({ ...entry, partPath: path });
  const xml = replaceAttributeValues(
    elementXml,
    'sheet',
    /^(?!xmlns:).+:id$/,
    () => relationshipId,
  );
  return { elementXml: withAttributes(xml, { sheetId: tabId }), path, tabId };
};

const setTabName = (elementXml: string, { name, source }: Sheet): string =>
  name === source.name ? elementXml : withAttributes(elementXml, { name: encodeXstring(name) });

/**
 * Writes the `sheets` section, adds the parts of each copy and releases those of deleted
 * sheets.
 */
export const writeSheetList = async (context: SaveContext): Promise<SheetPart[]> => {
  const { workbook, source, output, workbookEditor, originalTabs } = context;
  const sheetParts: SheetPart[] = [];
  let sheetsXml = '';
  let lastTabId = Math.max(...Array.from(originalTabs.values(), ({ tabId }) => tabId));
  for (const sheet of workbook.sheets) {
    const { elementXml, path, tabId } =
      originalTabs.get(sheet.id) ?? (await copyTab(context, sheet, lastTabId + 1));
    lastTabId = Math.max(lastTabId, tabId);
    sheetsXml += setTabName(elementXml, sheet);
    if (path) sheetParts.push(new SheetPart(context, sheet, path, tabId));
  }
  if (isSheetListChanged(workbook)) {
    workbookEditor.editSections('sheets', (xml) => withContent(xml, sheetsXml));
  }
  const deletedPaths = listDeletedSheetPaths(context);
  const relationships = await output.getRelationships(source.workbookPath);
  relationships.removeEntries(({ partPath = '' }) => deletedPaths.includes(partPath));
  return sheetParts;
};
