import { forEachInBatches } from '@/helpers/forEachInBatches';
import { needsTranslation, translateFormula } from '@/workbook/formulas/translateFormula';

import { listRelatedPaths } from '../../relationships';
import { replaceAttributeValues } from '../markup/attributes';
import { replaceStartTags, replaceTexts, type TextMapper } from '../markup/elements';
import { listOwnedParts } from '../package/partGraph';
import type { SaveContext } from '../saveContext';
import { listRowSpans, type SheetPart } from '../sheet/SheetPart';
import { isExternal, translateDataSources, translatePivotSource } from './dataSources';
import { replacePartFormulas } from './partFormulas';

/** As in Excel, a link to a deleted sheet stays as it is. */
const translateLocation = (location: string, translate: TextMapper): string => {
  const reference = location.replace(/^#/, '').replaceAll('%20', ' ');
  const translatedReference = translate(reference);
  if (translatedReference === reference || translatedReference.includes('#REF!')) return location;
  return location.startsWith('#') ? `#${translatedReference}` : translatedReference;
};

/**
 * A cell's link has a `location`. A shape's link is a relationship whose target starts with
 * `#`.
 */
const translateHyperlinks = async (
  { output }: SaveContext,
  sheetPart: SheetPart,
  translate: TextMapper,
): Promise<void> => {
  const mapLocation: TextMapper = (location) => translateLocation(location, translate);
  const mapTag: TextMapper = (tag) =>
    isExternal(tag) ? tag : replaceAttributeValues(tag, 'hyperlink', /^location$/, mapLocation);
  await sheetPart.editOutsideRows((xml) => replaceStartTags(xml, 'hyperlink', mapTag));
  const drawingPaths = await listOwnedParts(output, [sheetPart.path], ['drawing']);
  for (const path of [sheetPart.path, ...drawingPaths]) {
    const relationships = await output.getRelationships(path);
    for (const entry of relationships.entries) {
      relationships.editTarget(entry, (target) =>
        target[0] === '#' ? mapLocation(target) : target,
      );
    }
  }
};

const translateCellFormulas = async (
  { signal }: SaveContext,
  sheetPart: SheetPart,
  translate: TextMapper,
): Promise<void> => {
  const editor = await sheetPart.openEditor();
  if (!editor) return;
  const translateRow: TextMapper = (rowXml) =>
    rowXml.includes('<f') || rowXml.includes(':f') ? replaceTexts(rowXml, 'f', translate) : rowXml;
  await forEachInBatches(listRowSpans(editor), (span) => editor.editSpan(span, translateRow), {
    signal,
  });
};

const translateSheet = async (context: SaveContext, sheetPart: SheetPart): Promise<void> => {
  const { workbook } = context;
  const { sheet } = sheetPart;
  const translate: TextMapper = (text) => translateFormula(workbook, sheet, { text });
  await translateCellFormulas(context, sheetPart, translate);
  await replacePartFormulas(sheetPart, translate);
  await translateHyperlinks(context, sheetPart, translate);
  await sheetPart.editOutsideRows((xml) => translateDataSources(workbook, sheet, xml));
  await sheetPart.editOwnedParts(['chart'], (xml) => translatePivotSource(workbook, sheet, xml));
};

/**
 * Replaces the original file's sheet and table names with the current ones. Translating twice gives
 * a wrong result when sheets have swapped names, so edited cells must be written afterwards.
 */
export const translateReferences = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<void> => {
  const { workbook, source, output } = context;
  for (const sheetPart of sheetParts) {
    if (needsTranslation(workbook, sheetPart.sheet)) await translateSheet(context, sheetPart);
  }
  if (!needsTranslation(workbook, null)) return;
  for (const path of listRelatedPaths(source.relationships, 'pivotCacheDefinition')) {
    await output.editText(path, (xml) => translateDataSources(workbook, null, xml));
  }
};
