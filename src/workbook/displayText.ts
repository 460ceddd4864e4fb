import { format, formatColor, type FormatOptions, isValidFormat } from 'numfmt';

import { adaptNumberFormat } from './adaptNumberFormat';
import type { CellValue } from './cell';
import type { CellPosition } from './range';
import { getCell } from './sheetCells';
import type { DisplaySettings, HexColor } from './style';
import type { Sheet } from './workbook';

interface DisplayText {
  text: string;
  /** The color that the number format selects, which takes precedence over the font's. */
  color: HexColor | null;
}

const GENERAL_FORMAT = 'General';

const FORMAT_COLORS: Record<string, HexColor> = {
  black: '#000000',
  blue: '#0000FF',
  cyan: '#00FFFF',
  green: '#00FF00',
  magenta: '#FF00FF',
  red: '#FF0000',
  white: '#FFFFFF',
  yellow: '#FFFF00',
};

const getFormatOptions = ({ isDate1904, locale }: DisplaySettings): Partial<FormatOptions> => ({
  locale,
  epoch1904: isDate1904,
  // As in Excel, a date outside the date system shows as `######`.
  dateSpanLarge: false,
  dateErrorNumber: false,
});

const getFormatColor = (numberFormat: string, value: string | number): HexColor | null => {
  const color = numberFormat.includes('[') ? formatColor(numberFormat, value) : undefined;
  return typeof color === 'string' ? (FORMAT_COLORS[color] ?? color.toUpperCase()) : null;
};

export const formatCellValue = (
  value: CellValue,
  numberFormat: string,
  settings: DisplaySettings,
): DisplayText => {
  if (value === null) return { text: '', color: null };
  if (typeof value === 'object') return { text: value.error, color: null };
  if (typeof value === 'string' && numberFormat === GENERAL_FORMAT) {
    return { text: value, color: null };
  }
  const options = getFormatOptions(settings);
  if (typeof value === 'boolean' || !isValidFormat(numberFormat)) {
    return { text: format(GENERAL_FORMAT, value, options), color: null };
  }
  const pattern =
    typeof value === 'number' ? adaptNumberFormat(numberFormat, value, options) : numberFormat;
  return { text: format(pattern, value, options), color: getFormatColor(numberFormat, value) };
};

/** The text that the cell displays. It is empty for a formula without a cached result. */
export const getCellText = (sheet: Sheet, position: CellPosition): string => {
  const { styles } = sheet.source;
  const cell = getCell(sheet, position);
  const { numberFormat } = styles.getStyle(cell.format.styleIndex);
  return formatCellValue(cell.content.value, numberFormat, styles).text;
};
