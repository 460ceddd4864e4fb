import pickBy from 'lodash/pickBy';

import { forEachInBatches } from '@/helpers/forEachInBatches';

import { getPartDirectory } from '../../partPaths';
import { findRelationship, listRelatedPaths } from '../../relationships';
import { createElement } from '../../xml/edit';
import { findDescendants, getChildElements, getNumberAttribute } from '../../xml/query';
import { findSection, parseSection } from '../../xml/sectionedPart';
import { buildXml, buildXmlDocument, type XmlElement, type XmlNode } from '../../xml/tree';
import type { RelationshipList } from '../package/RelationshipList';
import type { SaveContext } from '../saveContext';
import type { LoadedSheet } from '../sheet/loadedSheet';

/** The drawing of one sheet in the saved package. */
export interface DrawingPart {
  path: string;
  /** Possibly the reader's tree, which must not be modified. */
  root: XmlElement;
  relationships: RelationshipList;
  allocateShapeId: () => number;
}

const DRAWING_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.drawing+xml';
const RELATIONSHIP_ID_PATTERN = /\brId\d+/g;

/** Takes the lowest free ids, because those from 1025 up may belong to the sheet's VML shapes. */
const createShapeIdAllocator = async (root: XmlElement): Promise<() => number> => {
  const usedIds = new Set<number | undefined>();
  await forEachInBatches(getChildElements(root), (node) =>
    findDescendants(node, 'cNvPr').forEach((shape) => usedIds.add(getNumberAttribute(shape, 'id'))),
  );
  let shapeId = 1;
  return () => {
    do shapeId += 1;
    while (usedIds.has(shapeId));
    return shapeId;
  };
};

/** A sheet may be related to only one drawing, even to one that no `drawing` element refers to. */
const findEmptyDrawing = async (
  { output }: SaveContext,
  { entries }: RelationshipList,
): Promise<string | undefined> => {
  const [path] = listRelatedPaths(entries, 'drawing');
  return path && !(await output.readText(path)).includes('Anchor') ? path : undefined;
};

/** Includes the ids that have no relationship, such as that of printer settings that were dropped. */
const listReferencedIds = ({ cellSource: { part } }: LoadedSheet): string[] =>
  part.xml.slice(findSection(part, 'sheetData')?.end).match(RELATIONSHIP_ID_PATTERN) ?? [];

const addDrawing = async (context: SaveContext, loadedSheet: LoadedSheet): Promise<string> => {
  const { source, output, namespaces } = context;
  const { editor } = loadedSheet;
  const sheetRelationships = await output.getRelationships(loadedSheet.path);
  const path =
    (await findEmptyDrawing(context, sheetRelationships)) ??
    output.pathAllocator.allocatePath(
      `${getPartDirectory(source.workbookPath)}drawings/drawing.xml`,
    );
  output.addTextPart(path, DRAWING_CONTENT_TYPE, '');
  sheetRelationships.removeEntries(({ typeName, partPath }) => typeName === 'drawing' && !partPath);
  sheetRelationships.excludeIds(listReferencedIds(loadedSheet));
  const id = sheetRelationships.addPart(`${namespaces.relationships}/drawing`, path);
  const attributes = { 'r:id': id, 'xmlns:r': namespaces.relationships };
  editor.upsertSection('drawing', () =>
    buildXml(createElement(`${editor.prefix}drawing`, attributes)),
  );
  return path;
};

/** For a copied sheet, this is the copy's own part. */
const findDrawingPath = async (
  { output }: SaveContext,
  { path, cellSource }: LoadedSheet,
): Promise<string | undefined> => {
  if (!cellSource.drawing) return undefined;
  const { entries } = await output.getRelationships(path);
  return findRelationship(entries, parseSection(cellSource.part, 'drawing'))?.partPath;
};

/** Adds a drawing to the sheet if it has none. */
export const openDrawing = async (
  context: SaveContext,
  loadedSheet: LoadedSheet,
): Promise<DrawingPart> => {
  const { output, namespaces } = context;
  const path =
    (await findDrawingPath(context, loadedSheet)) ?? (await addDrawing(context, loadedSheet));
  const root =
    loadedSheet.cellSource.drawing?.root ??
    createElement('xdr:wsDr', {
      'xmlns:xdr': namespaces.spreadsheetDrawing,
      'xmlns:a': namespaces.drawing,
      'xmlns:r': namespaces.relationships,
    });
  const relationships = await output.getRelationships(path);
  return { path, root, relationships, allocateShapeId: await createShapeIdAllocator(root) };
};

/**
 * Declares on `node` each namespace of `attributes` that the drawing does not bind in the same
 * way.
 */
export const declareNamespaces = (
  { root }: DrawingPart,
  node: XmlElement,
  attributes: XmlElement['attributes'],
): void => {
  const isMissing = (uri: string, name: string): boolean =>
    name.startsWith('xmlns') && root.attributes[name] !== uri;
  node.attributes = { ...pickBy(attributes, isMissing), ...node.attributes };
};

export const buildDrawingXml = async (
  { root }: DrawingPart,
  nodes: readonly XmlNode[],
): Promise<string> => {
  const children: string[] = [];
  await forEachInBatches(nodes, (node) => children.push(buildXml(node)));
  return buildXmlDocument({ ...root, children });
};
