import cloneDeep from 'lodash/cloneDeep';

import { memoizeByIdentity } from '@/helpers/memoizeByIdentity';
import type { Picture } from '@/workbook/drawing';

import type { Drawing } from '../../drawing/drawing';
import { setAttribute } from '../../xml/edit';
import type { XmlElement } from '../../xml/tree';
import { flattenTree } from '../markup/treeEdits';
import { readRelationshipList } from '../package/RelationshipList';
import { getOriginalTab, type SaveContext } from '../saveContext';
import { declareNamespaces, type DrawingPart } from './drawingPart';

/** An attribute that may hold a relationship id, such as `r:embed`. */
interface Reference {
  element: XmlElement;
  name: string;
  id: string;
}

const QUALIFIED_NAME_PATTERN = /^(?!xmlns:)[^:]+:/;

/** The saved package may already have lost the relationships of a deleted picture. */
const readOriginalRelationships = memoizeByIdentity(({ source }: SaveContext, drawing: Drawing) =>
  readRelationshipList(source.zipPackage, drawing.partPath),
);

export const listReferences = (node: XmlElement): Reference[] =>
  flattenTree(node).flatMap((element) =>
    Object.entries(element.attributes)
      .filter(([name]) => QUALIFIED_NAME_PATTERN.test(name))
      .map(([name, id]) => ({ element, name, id })),
  );

/**
 * Copies the XML of a picture of the original file for use in `target`. That keeps its crop,
 * outline, effects and hyperlink.
 */
export const cloneOriginNode = async (
  context: SaveContext,
  target: DrawingPart,
  { sourceId, pictureId }: NonNullable<Picture['origin']>,
): Promise<XmlElement> => {
  const { source } = getOriginalTab(context, sourceId);
  await source.load();
  const drawing = source.cellSource?.drawing;
  const node = cloneDeep(drawing?.nodesByPictureId.get(pictureId));
  if (!drawing || !node) throw new Error(`pictureId ${pictureId} is not in source ${sourceId}`);
  const { entries } = await readOriginalRelationships(context, drawing);
  for (const { element, name, id } of listReferences(node)) {
    const entry = entries.find((candidate) => candidate.id === id);
    if (entry) setAttribute(element, name, target.relationships.addEquivalent(entry));
  }
  declareNamespaces(target, node, drawing.root.attributes);
  return node;
};
