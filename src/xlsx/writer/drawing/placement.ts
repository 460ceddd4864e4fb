import { getAnchorSize } from '@/workbook/anchors';
import type { Anchor, AnchorMarker, Picture, Rectangle, Size } from '@/workbook/drawing';
import { getUnrotatedSize } from '@/workbook/layout/drawingBounds';
import type { Point } from '@/workbook/layout/rectangle';
import { getMarkerPoint, type SheetLayout } from '@/workbook/layout/sheetAxes';

import { EMUS_PER_PIXEL } from '../../drawing/anchors';
import { setAttribute } from '../../xml/edit';
import { findChild, getPrefix } from '../../xml/query';
import type { XmlElement } from '../../xml/tree';
import {
  createElementFactory,
  type ElementFactory,
  removeChildren,
  setChild,
} from '../markup/treeEdits';
import type { Namespaces } from '../namespaces';

const convertToEmus = (pixels: number): number => Math.round(pixels * EMUS_PER_PIXEL);

const formatPoint = ({ x, y }: Point) => ({ x: convertToEmus(x), y: convertToEmus(y) });

const createExtent = (create: ElementFactory, { width, height }: Size): XmlElement =>
  create('ext', { cx: convertToEmus(width), cy: convertToEmus(height) });

const createMarker = (create: ElementFactory, name: string, marker: AnchorMarker): XmlElement =>
  create(name, {}, [
    create('col', {}, [String(marker.column)]),
    create('colOff', {}, [String(convertToEmus(marker.columnOffset))]),
    create('row', {}, [String(marker.row)]),
    create('rowOff', {}, [String(convertToEmus(marker.rowOffset))]),
  ]);

const createPosition = (create: ElementFactory, anchor: Anchor): XmlElement[] => {
  switch (anchor.kind) {
    case 'twoCell':
      return [createMarker(create, 'from', anchor.from), createMarker(create, 'to', anchor.to)];
    case 'oneCell':
      return [createMarker(create, 'from', anchor.from), createExtent(create, anchor.size)];
    case 'absolute':
      return [create('pos', formatPoint(anchor.bounds)), createExtent(create, anchor.bounds)];
  }
};

/** Turns `element` into the kind of anchor that `anchor` is, keeping its object and client data. */
export const setAnchor = (element: XmlElement, anchor: Anchor): void => {
  const prefix = getPrefix(element);
  element.name = `${prefix}${anchor.kind}Anchor`;
  setAttribute(element, 'editAs', anchor.kind === 'twoCell' ? anchor.editAs : undefined);
  removeChildren(element, 'from', 'to', 'pos', 'ext');
  element.children.unshift(...createPosition(createElementFactory(prefix), anchor));
};

/** The bounds in sheet px before `rotation`, which turns them about their center. */
export const getTransformBounds = (
  layout: SheetLayout,
  { anchor, rotation }: Picture,
): Rectangle => {
  const { x, y } = anchor.kind === 'absolute' ? anchor.bounds : getMarkerPoint(layout, anchor.from);
  const anchorSize = getAnchorSize(layout.sheet, anchor);
  const { width, height } = getUnrotatedSize(anchorSize, rotation ?? 0);
  return {
    x: x + (anchorSize.width - width) / 2,
    y: y + (anchorSize.height - height) / 2,
    width,
    height,
  };
};

/**
 * Excel positions a picture by its anchor, but iOS previews use `xfrm`. Rotation and flips
 * stay.
 */
export const setTransform = (
  shapeProperties: XmlElement,
  bounds: Rectangle,
  namespaces: Namespaces,
): void => {
  const xfrm =
    findChild(shapeProperties, 'xfrm') ??
    createElementFactory('a:')('xfrm', { 'xmlns:a': namespaces.drawing });
  const create = createElementFactory(getPrefix(xfrm));
  xfrm.children = [create('off', formatPoint(bounds)), createExtent(create, bounds)];
  setChild(shapeProperties, xfrm, ['xfrm']);
};
