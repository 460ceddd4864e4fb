import clamp from 'lodash/clamp';

import type { Anchor, AnchorMarker, Rectangle, Size } from '@/workbook/drawing';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/workbook/limits';

import {
  findChild,
  getEnumAttribute,
  getLocalName,
  getNumberAttribute,
  getText,
  type OptionalElement,
  parseNumber,
} from '../xml/query';
import type { XmlElement } from '../xml/tree';

export const EMUS_PER_PIXEL = 9525;

export const ANCHOR_NAMES = ['twoCellAnchor', 'oneCellAnchor', 'absoluteAnchor'];

const getPixels = (element: OptionalElement, name: string): number =>
  (getNumberAttribute(element, name) ?? 0) / EMUS_PER_PIXEL;

const parseSize = (extent: OptionalElement): Size => ({
  width: Math.max(0, getPixels(extent, 'cx')),
  height: Math.max(0, getPixels(extent, 'cy')),
});

export const parseRectangle = (offset: OptionalElement, extent: OptionalElement): Rectangle => ({
  x: getPixels(offset, 'x'),
  y: getPixels(offset, 'y'),
  ...parseSize(extent),
});

/** A marker may lie on the far edge of the last row or column, but not beyond it. */
export const clampMarker = (marker: AnchorMarker): AnchorMarker => ({
  ...marker,
  row: clamp(Math.trunc(marker.row), 0, MAX_ROW_COUNT),
  column: clamp(Math.trunc(marker.column), 0, MAX_COLUMN_COUNT),
});

const parseMarker = (marker: OptionalElement): AnchorMarker => {
  const getValue = (localName: string): number =>
    parseNumber(getText(findChild(marker, localName))) ?? 0;
  return clampMarker({
    row: getValue('row'),
    column: getValue('col'),
    rowOffset: getValue('rowOff') / EMUS_PER_PIXEL,
    columnOffset: getValue('colOff') / EMUS_PER_PIXEL,
  });
};

export const parseAnchor = (element: XmlElement): Anchor => {
  const extent = findChild(element, 'ext');
  if (getLocalName(element) === 'absoluteAnchor') {
    return { kind: 'absolute', bounds: parseRectangle(findChild(element, 'pos'), extent) };
  }
  const from = parseMarker(findChild(element, 'from'));
  const to = findChild(element, 'to');
  if (!to) return { kind: 'oneCell', from, size: parseSize(extent) };
  const editAs = getEnumAttribute(element, 'editAs', ['oneCell', 'absolute']) ?? 'twoCell';
  return { kind: 'twoCell', from, to: parseMarker(to), editAs };
};
