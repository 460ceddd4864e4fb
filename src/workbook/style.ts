/** An upper-case `#RRGGBB` string. */
export type HexColor = string;

export const BORDER_SIDES = ['top', 'bottom', 'left', 'right'] as const;

export type BorderSide = (typeof BORDER_SIDES)[number];

/** ST_BorderStyle of ECMA-376, without `none`. */
export const BORDER_STYLES = [
  'hair',
  'thin',
  'medium',
  'thick',
  'double',
  'dotted',
  'dashed',
  'dashDot',
  'dashDotDot',
  'mediumDashed',
  'mediumDashDot',
  'mediumDashDotDot',
  'slantDashDot',
] as const;

export type BorderStyle = (typeof BORDER_STYLES)[number];

export interface Border {
  style: BorderStyle;
  color: HexColor;
}

export interface Font {
  name: string;
  /** In points. */
  size: number;
  color: HexColor;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
}

export const HORIZONTAL_ALIGNMENTS = [
  'general',
  'left',
  'center',
  'right',
  'fill',
  'justify',
  'centerContinuous',
  'distributed',
] as const;

export type HorizontalAlignment = (typeof HORIZONTAL_ALIGNMENTS)[number];

export const VERTICAL_ALIGNMENTS = ['top', 'center', 'bottom', 'justify', 'distributed'] as const;

export type VerticalAlignment = (typeof VERTICAL_ALIGNMENTS)[number];

/** The properties that a user can change. An absent property keeps the original record's value. */
export interface CellStyle {
  bold?: boolean;
  fontColor?: HexColor;
  fillColor?: HexColor | null;
  wrap?: boolean;
  borders?: Partial<Record<BorderSide, Border | null>>;
}

/** A `cellXfs` record of the original file plus the properties that the user changed. */
export interface CellFormat {
  styleIndex: number;
  overrides?: CellStyle;
}

/** Everything that a cell format displays, with theme and indexed colors resolved. */
export interface ResolvedStyle {
  font: Font;
  fillColor: HexColor | null;
  borders: Record<BorderSide | 'diagonalUp' | 'diagonalDown', Border | null>;
  /** A format code such as `General` or `0.00%`. */
  numberFormat: string;
  horizontalAlignment: HorizontalAlignment;
  verticalAlignment: VerticalAlignment;
  indent: number;
  /** 0 to 90 is counterclockwise, 91 to 180 is 1 to 90 degrees clockwise, 255 is stacked text. */
  textRotation: number;
  wrap: boolean;
  shrinkToFit: boolean;
  isLocked: boolean;
  isFormulaHidden: boolean;
}

/** What the displayed text of a value depends on, besides its number format. */
export interface DisplaySettings {
  isDate1904: boolean;
  /** A locale that numfmt defines. */
  locale: string;
}

/** The styles of the original file, shared by all of its sheets. */
export interface StyleSource extends DisplaySettings {
  /** Returns the same object for the same `styleIndex`, and the default style for an unknown one. */
  getStyle: (styleIndex: number) => ResolvedStyle;
  /** The width in px of the widest digit of the default font: the unit of column widths. */
  maxDigitWidth: number;
}

export const DEFAULT_STYLE: ResolvedStyle = {
  font: {
    name: 'Calibri',
    size: 11,
    color: '#000000',
    bold: false,
    italic: false,
    underline: false,
    strike: false,
  },
  fillColor: null,
  borders: {
    top: null,
    bottom: null,
    left: null,
    right: null,
    diagonalUp: null,
    diagonalDown: null,
  },
  numberFormat: 'General',
  horizontalAlignment: 'general',
  verticalAlignment: 'bottom',
  indent: 0,
  textRotation: 0,
  wrap: false,
  shrinkToFit: false,
  isLocked: true,
  isFormulaHidden: false,
};

export const resolveStyle = (styles: StyleSource, format: CellFormat): ResolvedStyle => {
  const original = styles.getStyle(format.styleIndex);
  if (!format.overrides) return original;
  const {
    bold = original.font.bold,
    fontColor = original.font.color,
    fillColor = original.fillColor,
    wrap = original.wrap,
    borders,
  } = format.overrides;
  return {
    ...original,
    font: { ...original.font, bold, color: fontColor },
    fillColor,
    wrap,
    borders: { ...original.borders, ...borders },
  };
};
