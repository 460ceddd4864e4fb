import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { Anchor, AnchorMarker, Shape } from '@/workbook/drawing';

import { findRelationship, type Relationship } from '../relationships';
import { createAttributePattern, extractText } from '../xml/markup';
import { type OptionalElement, parseNumber } from '../xml/query';
import type { ZipPackage } from '../zip/zipPackage';
import { clampMarker } from './anchors';

const SHAPE_OPENING_PATTERN = /<\w+:shape\s/;
const OBJECT_TYPE_PATTERN = createAttributePattern('ObjectType');
const HIDDEN_PATTERN = /^[^>]*visibility:\s*hidden/;
const ANCHOR_PATTERN = /:Anchor>([^<]*)/;
const CHECKED_PATTERN = /:Checked>\s*1/;
const TEXT_BOX_PATTERN = /:textbox[^>]*>([^]*)<\/\w+:textbox/;

/** The unchecked and checked symbols, by object type. */
const STATE_SYMBOLS = new Map([
  ['Checkbox', '☐☒'],
  ['Radio', '○●'],
]);

const createMarker = ([column = 0, columnOffset = 0, row = 0, rowOffset = 0]: (
  number | undefined
)[]): AnchorMarker => clampMarker({ column, columnOffset, row, rowOffset });

/** `text` is two markers, each a column, an offset in px, a row and an offset in px. */
const parseControlAnchor = (text: string): Anchor => {
  const values = text.split(',').map(parseNumber);
  return {
    kind: 'twoCell',
    from: createMarker(values),
    to: createMarker(values.slice(4)),
    editAs: 'oneCell',
  };
};

const parseCaption = (shapeXml: string, objectType: string): string => {
  const symbol = STATE_SYMBOLS.get(objectType)?.[CHECKED_PATTERN.test(shapeXml) ? 1 : 0] ?? '';
  const caption = extractText(TEXT_BOX_PATTERN.exec(shapeXml)?.[1] ?? '');
  return `${symbol} ${caption}`.replace(/\s+/g, ' ').trim();
};

/** Returns null for the box of a comment, and for a hidden control. */
const parseControl = (shapeXml: string, index: number): Shape | null => {
  const objectType = OBJECT_TYPE_PATTERN.exec(shapeXml)?.[1] ?? 'Note';
  const anchorText = ANCHOR_PATTERN.exec(shapeXml)?.[1];
  if (objectType === 'Note' || !anchorText || HIDDEN_PATTERN.test(shapeXml)) return null;
  return {
    id: `control-${index}`,
    anchor: parseControlAnchor(anchorText),
    zIndex: -1,
    kind: 'shape',
    name: 'Form control',
    text: parseCaption(shapeXml, objectType),
  };
};

/**
 * Reads the check boxes, buttons and embedded objects of the part that a sheet's `legacyDrawing`
 * element refers to. It uses patterns because Excel writes VML that is not well-formed XML.
 */
export const readControls = async (
  zipPackage: ZipPackage,
  sheetRelationships: readonly Relationship[],
  legacyDrawingElement: OptionalElement,
): Promise<Shape[]> => {
  const partPath = findRelationship(sheetRelationships, legacyDrawingElement)?.partPath;
  const vml = partPath ? await zipPackage.readText(partPath) : '';
  const controls: Shape[] = [];
  await forEachInBatches(vml.split(SHAPE_OPENING_PATTERN), (shapeXml, index) => {
    const control = parseControl(shapeXml, index);
    if (control) controls.push(control);
  });
  return controls;
};
