import pickBy from 'lodash/pickBy';

import type { Crop, Picture, Shape } from '@/workbook/drawing';

import { getPartExtension } from '../partPaths';
import { parsePhotoName } from '../photoName';
import { getRelationshipId } from '../relationships';
import {
  findChild,
  findChildren,
  findDescendants,
  getAttribute,
  getBooleanAttribute,
  getChildElements,
  getLocalName,
  getNumberAttribute,
  getText,
  type OptionalElement,
  selectSupportedElements,
} from '../xml/query';
import type { XmlElement } from '../xml/tree';
import { applyGroupTransform, parseTransform, type Transform } from './transforms';

/** A picture, shape, connector or graphic frame, with the transforms of its groups applied. */
interface LeafObject {
  element: XmlElement;
  transform: Transform;
}

type Placement = Pick<Picture, 'id' | 'anchor' | 'zIndex' | 'groupBounds'>;

const OBJECT_NAMES = ['pic', 'sp', 'cxnSp', 'graphicFrame', 'grpSp'];
const UNDECODABLE_EXTENSIONS = 'emf emz wmf wmz tif tiff pict pct eps pdf svg wdp'.split(' ');
const PERCENTAGE_UNITS = 100_000;

export const isGroup = (element: XmlElement): boolean => getLocalName(element) === 'grpSp';

/** `cNvPr`, which is in the first child of every kind of object. */
const findProperties = (object: XmlElement): OptionalElement =>
  findChild(getChildElements(object)[0], 'cNvPr');

const getParagraphText = (paragraph: XmlElement): string =>
  getChildElements(paragraph)
    .map((run) => (getLocalName(run) === 'br' ? '\n' : getText(findChild(run, 't'))))
    .join('');

const getShapeText = (shape: XmlElement): string =>
  findChildren(findChild(shape, 'txBody'), 'p').map(getParagraphText).join('\n').trim();

/** True for a shape without fill, line or text. Forms collect these when cells are copied. */
const isBlankShape = (object: XmlElement): boolean =>
  getLocalName(object) === 'sp' &&
  findChild(object, 'spPr', 'noFill') !== undefined &&
  findChild(object, 'spPr', 'ln', 'noFill') !== undefined &&
  getShapeText(object) === '';

/** The objects directly inside an anchor or a group, without those that Excel does not show. */
export const listVisibleObjects = (parent: XmlElement): XmlElement[] =>
  selectSupportedElements(getChildElements(parent), OBJECT_NAMES).filter(
    (object) => !getBooleanAttribute(findProperties(object), 'hidden') && !isBlankShape(object),
  );

export const flattenObject = (element: XmlElement): LeafObject[] => {
  if (!isGroup(element)) return [{ element, transform: parseTransform(element) }];
  return listVisibleObjects(element)
    .flatMap(flattenObject)
    .map((leaf) => ({ ...leaf, transform: applyGroupTransform(leaf.transform, element) }));
};

/** ST_Percentage is `25000` in transitional files and `25%` in strict ones. */
const getFraction = (element: OptionalElement, name: string): number => {
  const text = getAttribute(element, name);
  if (text?.endsWith('%')) return parseFloat(text) / 100 || 0;
  return (getNumberAttribute(element, name) ?? 0) / PERCENTAGE_UNITS;
};

const parseCrop = (picture: XmlElement): Crop | undefined => {
  const [rectangle] = findDescendants(picture, 'srcRect');
  const crop = {
    left: getFraction(rectangle, 'l'),
    top: getFraction(rectangle, 't'),
    right: getFraction(rectangle, 'r'),
    bottom: getFraction(rectangle, 'b'),
  };
  const hasVisibleArea = crop.left + crop.right < 1 && crop.top + crop.bottom < 1;
  return hasVisibleArea && Object.values(crop).some(Boolean) ? crop : undefined;
};

/**
 * The embedded image of a `pic` element that a phone can decode. A picture may offer several, such
 * as a PDF with a PNG fallback. `mediaPaths` is keyed by relationship id.
 */
export const findDecodableMedia = (
  element: XmlElement,
  mediaPaths: ReadonlyMap<string, string | undefined>,
): string | undefined =>
  (getLocalName(element) === 'pic' ? findDescendants(element, 'blip') : [])
    .map((blip) => mediaPaths.get(getRelationshipId(blip, 'embed') ?? ''))
    .find((path) => path && !UNDECODABLE_EXTENSIONS.includes(getPartExtension(path)));

export const parsePicture = (
  { element, transform }: LeafObject,
  placement: Placement,
  mediaPath: string,
): Picture => {
  const properties = findProperties(element);
  const { rotation, isFlippedHorizontally, isFlippedVertically } = transform;
  const photo = parsePhotoName(getAttribute(properties, 'name') ?? '');
  return {
    ...placement,
    media: { kind: 'package', mediaPath },
    description: getAttribute(properties, 'descr') ?? '',
    // A photo that was grouped in another program no longer belongs to its anchor cell.
    ...(photo && !placement.groupBounds && { photo }),
    ...pickBy({ rotation, isFlippedHorizontally, isFlippedVertically, crop: parseCrop(element) }),
  };
};

const getShapeKind = (element: XmlElement): Shape['kind'] => {
  if (getLocalName(element) === 'pic') return 'unsupportedPicture';
  return findChild(element, 'graphic', 'graphicData', 'chart') ? 'chart' : 'shape';
};

export const parseShape = (element: XmlElement, placement: Placement): Shape => ({
  ...placement,
  kind: getShapeKind(element),
  name: getAttribute(findProperties(element), 'name') ?? '',
  text: getShapeText(element),
});
