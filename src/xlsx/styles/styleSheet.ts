import memoize from 'lodash/memoize';

import {
  type DisplaySettings,
  type Font,
  HORIZONTAL_ALIGNMENTS,
  type ResolvedStyle,
  type StyleSource,
  VERTICAL_ALIGNMENTS,
} from '@/workbook/style';

import { listRelatedPaths, readRelatedParts, type Relationship } from '../relationships';
import { createAttributePattern } from '../xml/markup';
import {
  findChild,
  getBooleanAttribute,
  getEnumAttribute,
  getNumberAttribute,
  type OptionalElement,
  selectSupportedElements,
} from '../xml/query';
import {
  findSection,
  parseSection,
  parseSpan,
  scanPart,
  type SectionedPart,
} from '../xml/sectionedPart';
import type { ZipPackage } from '../zip/zipPackage';
import { parseBorders } from './borders';
import { type Palette, parsePalette } from './colors';
import { parseFillColor } from './fills';
import { getMaxDigitWidth, parseFont } from './fonts';
import { parseNumberFormats } from './numberFormats';

const RECORD_NAMES = ['xf', 'font', 'fill', 'border', 'dxf'];
const FORMAT_ID_PATTERN = createAttributePattern('numFmtId');

const parseAlignment = (alignment: OptionalElement) => ({
  horizontalAlignment:
    getEnumAttribute(alignment, 'horizontal', HORIZONTAL_ALIGNMENTS) ?? 'general',
  verticalAlignment: getEnumAttribute(alignment, 'vertical', VERTICAL_ALIGNMENTS) ?? 'bottom',
  indent: getNumberAttribute(alignment, 'indent') ?? 0,
  textRotation: getNumberAttribute(alignment, 'textRotation') ?? 0,
  wrap: getBooleanAttribute(alignment, 'wrapText'),
  shrinkToFit: getBooleanAttribute(alignment, 'shrinkToFit'),
});

/** The styles part. A record is parsed on first use: old files hold thousands of unused ones. */
export class StyleSheet implements StyleSource {
  readonly part: SectionedPart;
  readonly palette: Palette;
  /** The font of the Normal style. */
  readonly defaultFont: Font;
  readonly maxDigitWidth: number;
  readonly isDate1904: boolean;
  readonly locale: string;
  private readonly getNumberFormat: (formatId: number) => string;

  constructor(part: SectionedPart, theme: OptionalElement, settings: DisplaySettings) {
    this.part = part;
    this.isDate1904 = settings.isDate1904;
    this.locale = settings.locale;
    this.palette = parsePalette(theme, parseSection(part, 'colors'));
    this.getNumberFormat = parseNumberFormats(parseSection(part, 'numFmts'), settings.locale);
    const fontId = getNumberAttribute(this.parseRecord('cellStyleXfs', 0), 'fontId');
    this.defaultFont = parseFont(this.parseRecord('fonts', fontId), this.palette);
    this.maxDigitWidth = getMaxDigitWidth(this.defaultFont);
  }

  readonly getStyle: (styleIndex: number) => ResolvedStyle = memoize((styleIndex: number) => {
    const xf = this.parseRecord('cellXfs', styleIndex);
    return xf || styleIndex === 0 ? this.resolveRecord(xf) : this.getStyle(0);
  });

  /** The number format of each style index, without parsing the records. */
  listNumberFormats(): string[] {
    const spans = findSection(this.part, 'cellXfs')?.children ?? [];
    return spans.map(({ start, end }) =>
      this.getNumberFormat(
        Number(FORMAT_ID_PATTERN.exec(this.part.xml.slice(start, end))?.[1] ?? 0),
      ),
    );
  }

  parseRecord(sectionName: string, index = 0): OptionalElement {
    const span = findSection(this.part, sectionName)?.children[index];
    return span && selectSupportedElements([parseSpan(this.part.xml, span)], RECORD_NAMES)[0];
  }

  private resolveRecord(xf: OptionalElement): ResolvedStyle {
    const font = this.parseRecord('fonts', getNumberAttribute(xf, 'fontId'));
    const fill = this.parseRecord('fills', getNumberAttribute(xf, 'fillId'));
    const border = this.parseRecord('borders', getNumberAttribute(xf, 'borderId'));
    const protection = findChild(xf, 'protection');
    return {
      font: parseFont(font, this.palette, this.defaultFont),
      fillColor: parseFillColor(fill, this.palette),
      borders: parseBorders(border, this.palette),
      numberFormat: this.getNumberFormat(getNumberAttribute(xf, 'numFmtId') ?? 0),
      ...parseAlignment(findChild(xf, 'alignment')),
      isLocked: getBooleanAttribute(protection, 'locked', true),
      isFormulaHidden: getBooleanAttribute(protection, 'hidden'),
    };
  }
}

/** `relationships` are those of the workbook part. The styles and the theme are both optional. */
export const readStyleSheet = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
  settings: DisplaySettings,
): Promise<StyleSheet> => {
  const [path] = listRelatedPaths(relationships, 'styles');
  const part = await scanPart(path ? await zipPackage.readText(path) : '<styleSheet/>');
  const [theme] = await readRelatedParts(zipPackage, relationships, 'theme');
  return new StyleSheet(part, theme, settings);
};
