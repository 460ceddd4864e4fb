import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import type { Table, TableRegion, TableRegionStyle } from '@/workbook/source';

import {
  findChild,
  findChildren,
  getAttribute,
  getBooleanAttribute,
  getNumberAttribute,
  type OptionalElement,
} from '../xml/query';
import { parseSection } from '../xml/sectionedPart';
import type { XmlElement } from '../xml/tree';
import { parseBorders } from './borders';
import { getBuiltInTableStyle } from './builtInTableStyles';
import { type Palette, parseColor } from './colors';
import { parseDifferentialFillColor } from './fills';
import { parseFont } from './fonts';
import type { StyleSheet } from './styleSheet';

const PERMANENT_REGIONS: TableRegion[] = ['wholeTable', 'headerRow', 'totalRow'];

/** By the attribute of `tableStyleInfo` that turns them on. */
const OPTIONAL_REGIONS: Record<string, TableRegion[]> = {
  showRowStripes: ['firstRowStripe', 'secondRowStripe'],
  showColumnStripes: ['firstColumnStripe'],
  showFirstColumn: ['firstColumn'],
  showLastColumn: ['lastColumn'],
};

/** Leaves out what `dxf` does not set, so that one region can be laid over another. */
const parseRegionStyle = (dxf: OptionalElement, palette: Palette): TableRegionStyle => {
  const font = findChild(dxf, 'font');
  const { top, bottom } = parseBorders(findChild(dxf, 'border'), palette);
  return pickBy({
    fillColor: parseDifferentialFillColor(findChild(dxf, 'fill'), palette),
    fontColor: parseColor(findChild(font, 'color'), palette),
    bold: parseFont(font, palette).bold,
    borderColor: (bottom ?? top)?.color,
  });
};

const parseCustomStyle = (tableStyle: XmlElement, styles: StyleSheet): Table['regionStyles'] =>
  Object.fromEntries(
    findChildren(tableStyle, 'tableStyleElement').map((element) => {
      const dxf = styles.parseRecord('dxfs', getNumberAttribute(element, 'dxfId') ?? -1);
      return [getAttribute(element, 'type') ?? '', parseRegionStyle(dxf, styles.palette)];
    }),
  );

export const resolveTableStyle = (
  tableStyleInfo: OptionalElement,
  styles: StyleSheet,
): Table['regionStyles'] => {
  const name = getAttribute(tableStyleInfo, 'name') ?? '';
  const customStyle = findChildren(parseSection(styles.part, 'tableStyles'), 'tableStyle').find(
    (tableStyle) => getAttribute(tableStyle, 'name') === name,
  );
  const enabledRegions = Object.entries(OPTIONAL_REGIONS).flatMap(([attribute, regions]) =>
    getBooleanAttribute(tableStyleInfo, attribute) ? regions : [],
  );
  const regionStyles = customStyle
    ? parseCustomStyle(customStyle, styles)
    : getBuiltInTableStyle(name, styles.palette);
  return pick(regionStyles, [...PERMANENT_REGIONS, ...enabledRegions]);
};
