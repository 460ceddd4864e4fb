import { forEachInBatches } from '@/helpers/forEachInBatches';
import { listContentEdits } from '@/workbook/formulas/contentEdits';

import { listRelatedPaths } from '../../relationships';
import { removeSpecialMarkup } from '../../xml/markup';
import { getPrefix } from '../../xml/query';
import { scanChildren } from '../../xml/scanner';
import { TextEditor } from '../markup/TextEditor';
import type { SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';
import { findReleasedKeys } from './releasedKeys';

/** Captures the value of a cell whose `t` attribute is `s`. */
const STRING_INDEX_PATTERN =
  /["']s["'][^>]*>(?:\s*<(?:\w+:)?f\b[^>]*>(?:[^<]*<\/[^>]*f\s*>)?)?\s*<(?:[\w.-]+:)?v\b[^>]*>([^<]+)/g;

const listStringIndexes = (cellsXml: string): number[] =>
  Array.from(removeSpecialMarkup(cellsXml).matchAll(STRING_INDEX_PATTERN), (match) =>
    Number(match[1]),
  );

const findUnusedIndexes = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  overwrittenCellXmls: readonly string[],
): Promise<Set<number>> => {
  const indexes = await findReleasedKeys(
    context,
    sheetParts,
    overwrittenCellXmls,
    listStringIndexes,
  );
  // A pasted string may be in a new row, which `findReleasedKeys` does not visit.
  for (const { content } of context.workbook.sheets.flatMap(listContentEdits)) {
    indexes.delete(content.sharedStringIndex ?? -1);
  }
  return indexes;
};

/**
 * Empties the shared strings that only overwritten cells and deleted sheets used, so that deleted
 * text does not travel with the file. Indexes stay the same, so no other sheet is rewritten.
 */
export const eraseUnusedStrings = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  overwrittenCellXmls: readonly string[],
): Promise<void> => {
  const { source, output, signal } = context;
  const [path] = listRelatedPaths(source.relationships, 'sharedStrings');
  const indexes = await findUnusedIndexes(context, sheetParts, overwrittenCellXmls);
  const xml = path && indexes.size > 0 && (await output.readText(path));
  if (!path || !xml) return;
  const root = await scanChildren(xml, signal);
  const prefix = getPrefix(root);
  const editor = new TextEditor(xml);
  await forEachInBatches([...indexes], (index) => {
    const span = root.children[index];
    if (span) editor.editSpan(span, () => `<${prefix}si><${prefix}t/></${prefix}si>`);
  });
  output.attachEditor(path, editor);
};
