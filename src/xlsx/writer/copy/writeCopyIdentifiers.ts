import { withAttributes } from '../markup/attributes';
import type { SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';
import { replaceGuids } from './guids';
import { writeCopiedTables } from './tables';
import { removeUncopiedParts } from './uncopiedParts';
import { renumberVmlShapes } from './vmlShapeIds';

/** Replaces, in each copied sheet, the identifiers that must be unique in a workbook. */
export const writeCopyIdentifiers = async (
  { output }: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<void> => {
  const copies = sheetParts.filter(({ isCopy }) => isCopy);
  if (copies.length === 0) return;
  const sheetPaths = sheetParts.map(({ path }) => path);
  await writeCopiedTables(output, copies, sheetPaths);
  await renumberVmlShapes(output, copies, sheetPaths);
  for (const copy of copies) {
    const editor = await copy.openEditor();
    editor?.editSections('sheetPr', (xml) => withAttributes(xml, { codeName: undefined }));
    await replaceGuids(copy);
    await removeUncopiedParts(output, copy);
  }
};
