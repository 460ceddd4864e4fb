import type { PhotoProperties, Picture, Rectangle } from '@/workbook/drawing';

import { ANCHOR_NAMES } from '../../drawing/anchors';
import { formatPhotoName } from '../../photoName';
import { setAttribute } from '../../xml/edit';
import { findChild, findDescendants, getLocalName } from '../../xml/query';
import type { XmlElement } from '../../xml/tree';
import { createElementFactory, flattenTree, removeChildren, setChild } from '../markup/treeEdits';
import type { Namespaces } from '../namespaces';
import { setAnchor, setTransform } from './placement';

/** DrawingML has no escape for the characters that XML forbids. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const createDrawingElement = createElementFactory('a:');

/** An anchor element that uses the prefixes `a` and `r`. `updatePictureNode` completes it. */
export const createPictureNode = (
  prefix: string,
  relationshipId: string,
  description: string,
): XmlElement => {
  const create = createElementFactory(prefix);
  const descr = description.replace(FORBIDDEN_CHARACTER_PATTERN, '') || undefined;
  const picture = create('pic', {}, [
    create('nvPicPr', {}, [
      create('cNvPr', { id: 0, name: 'Picture', descr }),
      create('cNvPicPr', {}, [createDrawingElement('picLocks', { noChangeAspect: 1 })]),
    ]),
    create('blipFill', {}, [
      createDrawingElement('blip', { 'r:embed': relationshipId }),
      createDrawingElement('stretch', {}, [createDrawingElement('fillRect')]),
    ]),
    create('spPr', {}, [
      createDrawingElement('xfrm'),
      createDrawingElement('prstGeom', { prst: 'rect' }, [createDrawingElement('avLst')]),
    ]),
  ]);
  return create('oneCellAnchor', {}, [picture, create('clientData')]);
};

/** Also removes the extensions that identify the shape, such as `creationId`. */
export const setShapeId = (node: XmlElement, shapeId: number): void => {
  for (const properties of findDescendants(node, 'cNvPr')) {
    setAttribute(properties, 'id', shapeId);
    removeChildren(properties, 'extLst');
  }
};

const setPhotoProperties = (
  node: XmlElement,
  photo: PhotoProperties,
  namespaces: Namespaces,
): void => {
  for (const properties of findDescendants(node, 'cNvPr')) {
    setAttribute(properties, 'name', formatPhotoName(photo, Number(properties.attributes.id) || 0));
  }
  const keepsAspectRatio = photo.size.sizeMode === 'ratio' || photo.size.sizeMode === 'original';
  for (const properties of findDescendants(node, 'cNvPicPr')) {
    const locks =
      findChild(properties, 'picLocks') ??
      createDrawingElement('picLocks', { 'xmlns:a': namespaces.drawing });
    setAttribute(locks, 'noChangeAspect', keepsAspectRatio ? 1 : undefined);
    setChild(properties, locks, ['picLocks']);
  }
};

/**
 * Writes the position and size mode of `picture` into every `mc:AlternateContent` branch of
 * `node`.
 */
export const updatePictureNode = (
  node: XmlElement,
  { anchor, photo }: Picture,
  bounds: Rectangle,
  namespaces: Namespaces,
): void => {
  for (const element of flattenTree(node)) {
    if (ANCHOR_NAMES.includes(getLocalName(element))) setAnchor(element, anchor);
    if (getLocalName(element) === 'spPr') setTransform(element, bounds, namespaces);
  }
  if (photo) setPhotoProperties(node, photo, namespaces);
};
