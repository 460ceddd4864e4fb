import { decodeXstring, encodeXstring } from '../../xml/escape';
import { listAttributeValues, readAttribute, withAttributes } from '../markup/attributes';
import { removeElements, replaceStartTags } from '../markup/elements';
import type { OutputPackage } from '../package/OutputPackage';
import { listOwnedParts, readOwnedParts } from '../package/partGraph';
import type { SheetPart } from '../sheet/SheetPart';

export const listTableIds = async (
  output: OutputPackage,
  sheetPaths: readonly string[],
): Promise<number[]> =>
  listAttributeValues(await readOwnedParts(output, sheetPaths, ['table']), 'table', 'id').map(
    Number,
  );

const renameTable = (tableXml: string, { sheet }: SheetPart, id: number): string =>
  replaceStartTags(tableXml, 'table', (tag) => {
    const storedName = readAttribute(tag, 'displayName') || readAttribute(tag, 'name');
    // The `x14:table` element, which holds the alternative text, has no name.
    if (!storedName) return tag;
    const newName = sheet.tableNames[decodeXstring(storedName)];
    if (!newName) throw new Error(`table ${storedName} is not in tableNames of sheet ${sheet.id}`);
    const name = encodeXstring(newName);
    return withAttributes(tag, { id, name, displayName: name });
  });

/** A query or an XML map fills only one table, so the copy becomes an ordinary table. */
const removeDataBinding = (tableXml: string): string =>
  replaceStartTags(removeElements(tableXml, 'xmlColumnPr'), 'table|tableColumn', (tag) =>
    withAttributes(tag, {
      tableType: undefined,
      connectionId: undefined,
      uniqueName: undefined,
      queryTableFieldId: undefined,
    }),
  );

/** Gives the tables of `copies` their new names, and ids that are unique in the workbook. */
export const writeCopiedTables = async (
  output: OutputPackage,
  copies: readonly SheetPart[],
  sheetPaths: readonly string[],
): Promise<void> => {
  let lastId = Math.max(0, ...(await listTableIds(output, sheetPaths)));
  for (const copy of copies) {
    for (const path of await listOwnedParts(output, [copy.path], ['table'])) {
      lastId += 1;
      await output.editText(path, (xml) => removeDataBinding(renameTable(xml, copy, lastId)));
      const relationships = await output.getRelationships(path);
      relationships.removeEntries(({ typeName }) => typeName === 'queryTable');
    }
  }
};
