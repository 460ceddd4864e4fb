import { createWorkbook, findSheet } from '@/workbook/workbook';

import { forEachInBatches } from '../../forEachInBatches';
import { listRelatedPaths } from '../../relationships';
import { removeSpecialMarkup } from '../../xml/markup';
import { getPrefix } from '../../xml/query';
import { scanChildren } from '../../xml/scanner';
import { TextEditor } from '../markup/TextEditor';
import type { SaveContext } from '../saveContext';
import { listRowSpans, openOriginalPart, type SheetPart } from '../sheet/SheetPart';

/** Captures the value of a cell whose `t` attribute is `s`. */
const STRING_INDEX_PATTERN =
  /["']s["'][^>]*>(?:\s*<(?:\w+:)?f\b[^>]*>(?:[^<]*<\/[^>]*f\s*>)?)?\s*<(?:[\w.-]+:)?v\b[^>]*>([^<]+)/g;

export const listStringIndexes = (cellsXml: string): number[] =>
  Array.from(removeSpecialMarkup(cellsXml).matchAll(STRING_INDEX_PATTERN), (match) =>
    Number(match[1]),
  );

/** Visits the current text of each original row. Resolves to false for an unreadable sheet. */
const scanRows = async (
  sheetPart: SheetPart | undefined,
  visitRow: (rowXml: string) => void,
): Promise<boolean> => {
  const editor = await sheetPart?.openEditor();
  if (editor)
    await forEachInBatches(listRowSpans(editor), (span) => visitRow(editor.getSpan(span)));
  return editor !== undefined;
};

const findUnusedIndexes = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  overwrittenIndexes: ReadonlySet<number>,
): Promise<Set<number>> => {
  const indexes = new Set(overwrittenIndexes);
  for (const sheet of createWorkbook(context.source).sheets) {
    if (findSheet(context.workbook, sheet.id)) continue;
    await scanRows(openOriginalPart(context, sheet), (rowXml) =>
      listStringIndexes(rowXml).forEach((index) => indexes.add(index)),
    );
  }
  const keepUsedIndexes = (rowXml: string): void => {
    if (indexes.size > 0) listStringIndexes(rowXml).forEach((index) => indexes.delete(index));
  };
  for (const sheetPart of sheetParts) {
    // A pasted string may be in a new row, which `scanRows` does not visit.
    await forEachInBatches([...sheetPart.sheet.overlay.cells.values()], (edits) =>
      edits.forEach(({ content }) => indexes.delete(content?.sharedStringIndex ?? -1)),
    );
    // An unreadable sheet may use any string.
    if (indexes.size > 0 && !(await scanRows(sheetPart, keepUsedIndexes))) indexes.clear();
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
  overwrittenIndexes: ReadonlySet<number>,
): Promise<void> => {
  const { source, output, signal } = context;
  const [path] = listRelatedPaths(source.relationships, 'sharedStrings');
  const indexes = await findUnusedIndexes(context, sheetParts, overwrittenIndexes);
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
