import difference from 'lodash/difference';

import { forEachInBatches } from '@/helpers/forEachInBatches';
import { yieldWhenDue } from '@/helpers/task';
import type { Picture } from '@/workbook/drawing';
import { createSheetLayout } from '@/workbook/layout/sheetAxes';
import { getPictures } from '@/workbook/pictures';

import { getChildElements, getPrefix } from '../../xml/query';
import type { XmlElement } from '../../xml/tree';
import type { SaveContext } from '../saveContext';
import type { LoadedSheet } from '../sheet/loadedSheet';
import { buildDrawingXml, declareNamespaces, type DrawingPart, openDrawing } from './drawingPart';
import type { MediaResolver } from './media';
import { cloneOriginNode, listReferences } from './originNodes';
import { createPictureNode, setShapeId, updatePictureNode } from './pictureNode';
import { getTransformBounds } from './placement';

interface PictureContext extends SaveContext {
  resolveMedia: MediaResolver;
}

const createNode = async (
  context: PictureContext,
  drawing: DrawingPart,
  { origin, media, description }: Picture,
): Promise<XmlElement> => {
  if (origin) return cloneOriginNode(context, drawing, origin);
  const { namespaces, resolveMedia } = context;
  const type = `${namespaces.relationships}/image`;
  const relationshipId = drawing.relationships.addPart(type, await resolveMedia(media));
  const node = createPictureNode(getPrefix(drawing.root), relationshipId, description);
  declareNamespaces(drawing, node, {
    'xmlns:a': namespaces.drawing,
    'xmlns:r': namespaces.relationships,
  });
  return node;
};

/**
 * Document order is stacking order: an edited picture keeps its position, and new ones come
 * last.
 */
const listNodes = async (
  context: PictureContext,
  { sheet, cellSource }: LoadedSheet,
  drawing: DrawingPart,
): Promise<XmlElement[]> => {
  const edits = sheet.overlay.pictures;
  const originalNodes = cellSource.drawing?.nodesByPictureId;
  const nodesByOriginal = new Map(getChildElements(drawing.root).map((node) => [node, node]));
  originalNodes?.forEach((node, pictureId) => {
    if (edits.get(pictureId) === 'deleted') nodesByOriginal.delete(node);
  });
  const layout = createSheetLayout(sheet);
  for (const picture of getPictures(sheet).filter(({ id }) => edits.has(id))) {
    const node = await createNode(context, drawing, picture);
    const originalNode = originalNodes?.get(picture.id);
    if (!originalNode || !picture.origin) setShapeId(node, drawing.allocateShapeId());
    updatePictureNode(node, picture, getTransformBounds(layout, picture), context.namespaces);
    nodesByOriginal.set(originalNode ?? node, node);
    await yieldWhenDue(context.signal);
  }
  return [...nodesByOriginal.values()];
};

/** Removes the relationships that only the deleted or replaced pictures used. */
const releaseRelationships = async (
  { root, relationships }: DrawingPart,
  nodes: readonly XmlElement[],
): Promise<void> => {
  const releasedIds = new Set<string>();
  await forEachInBatches(difference(getChildElements(root), nodes), (node) =>
    listReferences(node).forEach(({ id }) => releasedIds.add(id)),
  );
  if (releasedIds.size === 0) return;
  await forEachInBatches(nodes, (node) =>
    listReferences(node).forEach(({ id }) => releasedIds.delete(id)),
  );
  relationships.removeEntries(({ id }) => releasedIds.has(id));
};

export const writePictures = async (
  context: PictureContext,
  loadedSheet: LoadedSheet,
): Promise<void> => {
  if (loadedSheet.sheet.overlay.pictures.size === 0) return;
  const drawing = await openDrawing(context, loadedSheet);
  const nodes = await listNodes(context, loadedSheet, drawing);
  await releaseRelationships(drawing, nodes);
  context.output.setText(drawing.path, await buildDrawingXml(drawing, nodes));
};
