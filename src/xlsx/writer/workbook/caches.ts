import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import { listRelatedPaths } from '../../relationships';
import { listAttributeValues, readAttribute } from '../markup/attributes';
import { listStartTags, replaceElements } from '../markup/elements';
import { removeReferences } from '../markup/treeEdits';
import { listOwnedParts, readOwnedParts } from '../package/partGraph';
import { listDeletedSheetPaths, type SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';

/** The cache of a slicer or a timeline. It also has a defined name of its own. */
interface SlicerCache {
  path: string;
  name: string;
  xml: string;
}

/** The caches that the pivot tables of the sheets at `sheetPaths` use. */
export const listPivotCachePaths = async (
  { output }: SaveContext,
  sheetPaths: readonly string[],
): Promise<string[]> => {
  const tablePaths = await listOwnedParts(output, sheetPaths, ['pivotTable']);
  const lists = await Promise.all(tablePaths.map((path) => output.getRelationships(path)));
  return lists.flatMap(({ entries }) => listRelatedPaths(entries, 'pivotCacheDefinition'));
};

/** The caches that the slicers and timelines of the sheets at `sheetPaths` use. */
export const listSlicerCaches = async (
  { source, output }: SaveContext,
  sheetPaths: readonly string[],
): Promise<SlicerCache[]> => {
  const slicersXml = await readOwnedParts(output, sheetPaths, ['slicer', 'timeline']);
  const usedNames = listAttributeValues(slicersXml, 'slicer|timeline', 'cache');
  const paths = ['slicerCache', 'timelineCache'].flatMap((typeName) =>
    listRelatedPaths(source.relationships, typeName),
  );
  const caches: SlicerCache[] = [];
  for (const path of paths) {
    const xml = await output.readText(path);
    const [name] = listAttributeValues(xml, '(?:slicer|timeline)CacheDefinition', 'name');
    if (name && usedNames.includes(name)) caches.push({ path, name, xml });
  }
  return caches;
};

const removeDefinedNames = ({ workbookEditor }: SaveContext, names: readonly string[]): void =>
  workbookEditor.editSections('definedNames', (sectionXml) => {
    const xml = replaceElements(sectionXml, 'definedName', (elementXml) =>
      names.includes(readAttribute(elementXml, 'name') ?? '') ? '' : elementXml,
    );
    return listStartTags(xml, 'definedName').length > 0 ? xml : '';
  });

/**
 * Removes the caches that only deleted sheets used. Excel offers to repair a slicer cache whose
 * pivot table is gone, and a pivot cache holds a copy of its source data.
 */
export const removeUnusedCaches = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
): Promise<void> => {
  const { source, output, workbookEditor } = context;
  const deletedPaths = listDeletedSheetPaths(context);
  if (deletedPaths.length === 0) return;
  const keptPaths = sheetParts.map(({ path }) => path);
  const pivotCachePaths = difference(
    await listPivotCachePaths(context, deletedPaths),
    await listPivotCachePaths(context, keptPaths),
  );
  const slicerCaches = differenceBy(
    await listSlicerCaches(context, deletedPaths),
    await listSlicerCaches(context, keptPaths),
    'path',
  );
  const cachePaths = [...pivotCachePaths, ...slicerCaches.map(({ path }) => path)];
  const relationships = await output.getRelationships(source.workbookPath);
  const ids = relationships.removeEntries(({ partPath = '' }) => cachePaths.includes(partPath));
  if (ids.length === 0) return;
  workbookEditor.editSections('pivotCaches', (xml) => removeReferences(xml, ids));
  workbookEditor.editSections('extLst', (xml) => removeReferences(xml, ids));
  removeDefinedNames(
    context,
    slicerCaches.map(({ name }) => name),
  );
};
