import { type Border, BORDER_SIDES, type CellStyle, type HexColor } from '@/workbook/style';

import { setAttribute } from '../../xml/edit';
import { findChild, getPrefix } from '../../xml/query';
import type { XmlElement } from '../../xml/tree';
import { createElementFactory, removeChildren, setChild } from '../markup/treeEdits';

const FONT_CHILD_ORDER = 'b i strike condense extend outline shadow u vertAlign sz color'.split(
  ' ',
);
const BORDER_CHILD_ORDER = ['start', 'end', 'left', 'right', 'top', 'bottom'];
const STRICT_EDGE_NAMES = { left: 'start', right: 'end', top: 'top', bottom: 'bottom' };
const SYSTEM_FOREGROUND_COLOR_INDEX = 64;

/** The attributes of a CT_Color. */
export const formatColor = (color: HexColor): { rgb: string } => ({ rgb: `FF${color.slice(1)}` });

export const editFont = (font: XmlElement, { bold, fontColor }: CellStyle): void => {
  const create = createElementFactory(getPrefix(font));
  if (bold === true) setChild(font, create('b'), FONT_CHILD_ORDER);
  if (bold === false) removeChildren(font, 'b');
  if (fontColor) setChild(font, create('color', formatColor(fontColor)), FONT_CHILD_ORDER);
};

export const editFill = (fill: XmlElement, { fillColor }: CellStyle): void => {
  const create = createElementFactory(getPrefix(fill));
  const pattern = fillColor
    ? create('patternFill', { patternType: 'solid' }, [
        create('fgColor', formatColor(fillColor)),
        create('bgColor', { indexed: SYSTEM_FOREGROUND_COLOR_INDEX }),
      ])
    : create('patternFill', { patternType: 'none' });
  fill.children = [pattern];
};

const setEdge = (border: XmlElement, localName: string, edge: Border | null): void => {
  const create = createElementFactory(getPrefix(border));
  const children = edge ? [create('color', formatColor(edge.color))] : [];
  setChild(border, create(localName, { style: edge?.style }, children), BORDER_CHILD_ORDER);
};

export const editBorder = (border: XmlElement, { borders }: CellStyle, isStrict: boolean): void => {
  for (const side of BORDER_SIDES) {
    const edge = borders?.[side];
    if (edge === undefined) continue;
    removeChildren(border, side, STRICT_EDGE_NAMES[side]);
    setEdge(border, isStrict ? STRICT_EDGE_NAMES[side] : side, edge);
  }
};

export const setWrapText = (xf: XmlElement, wrap: boolean): void => {
  const alignment = findChild(xf, 'alignment') ?? createElementFactory(getPrefix(xf))('alignment');
  setAttribute(alignment, 'wrapText', wrap ? 1 : undefined);
  setChild(xf, alignment, ['alignment']);
  setAttribute(xf, 'applyAlignment', 1);
};
