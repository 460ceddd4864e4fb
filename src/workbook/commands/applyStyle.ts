import type { Cell, CellContent } from '../cell';
import {
  BORDER_SIDES,
  type CellFormat,
  type CellStyle,
  type ResolvedStyle,
  type StyleSource,
} from '../style';

/** The properties of `style` that differ from `original`. */
const diffStyle = (original: ResolvedStyle, style: CellStyle): CellStyle => {
  const { bold, fontColor, fillColor, wrap, borders } = style;
  const overrides: CellStyle = {};
  if (bold !== undefined && bold !== original.font.bold) overrides.bold = bold;
  if (fontColor !== undefined && fontColor !== original.font.color) overrides.fontColor = fontColor;
  if (fillColor !== undefined && fillColor !== original.fillColor) overrides.fillColor = fillColor;
  if (wrap !== undefined && wrap !== original.wrap) overrides.wrap = wrap;
  for (const side of BORDER_SIDES) {
    const border = borders?.[side];
    if (border === undefined) continue;
    const originalBorder = original.borders[side];
    if (border?.style === originalBorder?.style && border?.color === originalBorder?.color)
      continue;
    overrides.borders ??= {};
    overrides.borders[side] = border;
  }
  return overrides;
};

/** Changes the properties that `style` has, and keeps all others. */
export const applyStyleToFormat = (
  styles: StyleSource,
  { styleIndex, overrides: previous }: CellFormat,
  style: CellStyle,
): CellFormat => {
  const borders = { ...previous?.borders, ...style.borders };
  const overrides = diffStyle(styles.getStyle(styleIndex), { ...previous, ...style, borders });
  return Object.keys(overrides).length > 0 ? { styleIndex, overrides } : { styleIndex };
};

/** A run with a font of its own ignores the cell's font, so it needs the same change. */
const applyStyleToRuns = (content: CellContent, { bold, fontColor }: CellStyle): CellContent => {
  if (!content.runs || (bold === undefined && fontColor === undefined)) return content;
  const runs = content.runs.map(({ font, ...run }) => ({
    ...run,
    font: font && { ...font, bold: bold ?? font.bold, color: fontColor ?? font.color },
  }));
  return { value: content.value, runs };
};

export const applyStyleToCell = (styles: StyleSource, cell: Cell, style: CellStyle): Cell => ({
  content: applyStyleToRuns(cell.content, style),
  format: applyStyleToFormat(styles, cell.format, style),
});
