import type { Rectangle } from '@/workbook/drawing';

import {
  findChild,
  getBooleanAttribute,
  getNumberAttribute,
  type OptionalElement,
} from '../xml/query';
import type { XmlElement } from '../xml/tree';
import { parseRectangle } from './anchors';

/** An `xfrm` element: `bounds` is flipped and then rotated clockwise about its center. */
export interface Transform {
  bounds: Rectangle;
  /** In degrees, from 0 up to 360. */
  rotation: number;
  isFlippedHorizontally: boolean;
  isFlippedVertically: boolean;
}

const ANGLE_UNITS_PER_DEGREE = 60_000;

const normalizeAngle = (degrees: number): number => ((degrees % 360) + 360) % 360;

const getCenter = ({ x, y, width, height }: Rectangle) => ({ x: x + width / 2, y: y + height / 2 });

const createCenteredRectangle = (
  center: { x: number; y: number },
  width: number,
  height: number,
): Rectangle => ({ x: center.x - width / 2, y: center.y - height / 2, width, height });

const findTransformElement = (object: XmlElement): OptionalElement =>
  findChild(findChild(object, 'spPr') ?? findChild(object, 'grpSpPr') ?? object, 'xfrm');

/** Reads the transform of a picture, shape, graphic frame or group. */
export const parseTransform = (object: XmlElement): Transform => {
  const xfrm = findTransformElement(object);
  return {
    bounds: parseRectangle(findChild(xfrm, 'off'), findChild(xfrm, 'ext')),
    rotation: normalizeAngle((getNumberAttribute(xfrm, 'rot') ?? 0) / ANGLE_UNITS_PER_DEGREE),
    isFlippedHorizontally: getBooleanAttribute(xfrm, 'flipH'),
    isFlippedVertically: getBooleanAttribute(xfrm, 'flipV'),
  };
};

/** Expresses `inner` as fractions of `outer`. On an axis where `outer` is empty, it fills `outer`. */
const getRelativeBounds = (inner: Rectangle, outer: Rectangle): Rectangle => ({
  x: outer.width ? (inner.x - outer.x) / outer.width : 0,
  y: outer.height ? (inner.y - outer.y) / outer.height : 0,
  width: outer.width ? inner.width / outer.width : 1,
  height: outer.height ? inner.height / outer.height : 1,
});

/** Maps a point, given as fractions of the transform's bounds, through its flips and rotation. */
const transformPoint = (point: { x: number; y: number }, transform: Transform) => {
  const { bounds, rotation, isFlippedHorizontally, isFlippedVertically } = transform;
  const x = (point.x - 0.5) * (isFlippedHorizontally ? -bounds.width : bounds.width);
  const y = (point.y - 0.5) * (isFlippedVertically ? -bounds.height : bounds.height);
  const radians = (rotation * Math.PI) / 180;
  const center = getCenter(bounds);
  return {
    x: center.x + x * Math.cos(radians) - y * Math.sin(radians),
    y: center.y + x * Math.sin(radians) + y * Math.cos(radians),
  };
};

/** Converts the transform of a member of `group` to the coordinates that the group itself uses. */
export const applyGroupTransform = (member: Transform, group: XmlElement): Transform => {
  const xfrm = findTransformElement(group);
  const childSpace = parseRectangle(findChild(xfrm, 'chOff'), findChild(xfrm, 'chExt'));
  const relativeBounds = getRelativeBounds(member.bounds, childSpace);
  const outer = parseTransform(group);
  const isMirrored = outer.isFlippedHorizontally !== outer.isFlippedVertically;
  return {
    bounds: createCenteredRectangle(
      transformPoint(getCenter(relativeBounds), outer),
      relativeBounds.width * outer.bounds.width,
      relativeBounds.height * outer.bounds.height,
    ),
    rotation: normalizeAngle(outer.rotation + (isMirrored ? -member.rotation : member.rotation)),
    isFlippedHorizontally: member.isFlippedHorizontally !== outer.isFlippedHorizontally,
    isFlippedVertically: member.isFlippedVertically !== outer.isFlippedVertically,
  };
};

/** An anchor holds its object's bounds, turned by the multiple of 90 degrees nearest its rotation. */
const getAnchoredBounds = ({ bounds, rotation }: Transform): Rectangle =>
  Math.round(rotation / 90) % 2 === 1
    ? createCenteredRectangle(getCenter(bounds), bounds.height, bounds.width)
    : bounds;

/** Returns `DrawingObject.groupBounds` for the result of `applyGroupTransform`. */
export const getGroupBounds = (member: Transform, outermostGroup: XmlElement): Rectangle =>
  getRelativeBounds(getAnchoredBounds(member), getAnchoredBounds(parseTransform(outermostGroup)));
