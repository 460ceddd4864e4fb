import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { Picture, Shape } from '@/workbook/drawing';

import { findRelationship, readRelationships, type Relationship } from '../relationships';
import { getChildElements, type OptionalElement, selectSupportedElements } from '../xml/query';
import type { XmlElement } from '../xml/tree';
import type { ZipPackage } from '../zip/zipPackage';
import { ANCHOR_NAMES, parseAnchor } from './anchors';
import {
  findDecodableMedia,
  flattenObject,
  isGroup,
  listVisibleObjects,
  parsePicture,
  parseShape,
} from './objects';
import { getGroupBounds } from './transforms';

interface DrawingObjects {
  pictures: Picture[];
  shapes: Shape[];
  /** The child of the root element that holds each picture. Members of a group share theirs. */
  nodesByPictureId: Map<string, XmlElement>;
}

export interface Drawing extends DrawingObjects {
  partPath: string;
  /** Shared by every save, so it must not be modified. */
  root: XmlElement;
  relationships: readonly Relationship[];
}

/** The visible objects in one child of the root element, in stacking order. */
const listAnchoredObjects = (node: XmlElement) =>
  selectSupportedElements([node], ANCHOR_NAMES).flatMap((anchorElement) => {
    const anchor = parseAnchor(anchorElement);
    return listVisibleObjects(anchorElement).flatMap((object) =>
      flattenObject(object).map((leaf) => ({
        leaf,
        anchor,
        ...(isGroup(object) && { groupBounds: getGroupBounds(leaf.transform, object) }),
      })),
    );
  });

const parseObjects = async (
  root: XmlElement,
  relationships: readonly Relationship[],
): Promise<DrawingObjects> => {
  const mediaPaths = new Map(relationships.map(({ id, partPath }) => [id, partPath]));
  const objects: DrawingObjects = { pictures: [], shapes: [], nodesByPictureId: new Map() };
  await forEachInBatches(getChildElements(root), (node) => {
    for (const { leaf, ...position } of listAnchoredObjects(node)) {
      const zIndex = objects.pictures.length + objects.shapes.length;
      // Not the shape id of the file, which producers repeat.
      const placement = { ...position, id: `original-${zIndex}`, zIndex };
      const mediaPath = findDecodableMedia(leaf.element, mediaPaths);
      if (mediaPath) {
        objects.pictures.push(parsePicture(leaf, placement, mediaPath));
        objects.nodesByPictureId.set(placement.id, node);
      } else {
        objects.shapes.push(parseShape(leaf.element, placement));
      }
    }
  });
  return objects;
};

/** Reads the part that a sheet's `drawing` element refers to. Some producers omit an empty one. */
export const readDrawing = async (
  zipPackage: ZipPackage,
  sheetRelationships: readonly Relationship[],
  drawingElement: OptionalElement,
): Promise<Drawing | null> => {
  const partPath = findRelationship(sheetRelationships, drawingElement)?.partPath;
  if (!partPath) return null;
  const root = await zipPackage.readXml(partPath);
  const relationships = await readRelationships(zipPackage, partPath);
  return { partPath, root, relationships, ...(await parseObjects(root, relationships)) };
};
