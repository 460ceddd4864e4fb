import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { Range } from '@/workbook/range';
import type { CellSource } from '@/workbook/source';

import { parseSheetProtection } from '../protection';
import { getRefAttribute, scanRefAttribute } from '../ranges';
import { findSection, parseSection, readSections, type SectionedPart } from '../xml/sectionedPart';
import { parseDataValidations } from './dataValidations';
import { parseColumnSpans, parseSheetFormat, parseSheetView, type SheetFormat } from './layout';

type SheetSections = SheetFormat &
  Pick<
    CellSource,
    'view' | 'columnSpans' | 'merges' | 'dataValidations' | 'autoFilterRange' | 'protection'
  >;

/** A list can have a merged area in every row, which is too many to parse. */
const scanMerges = async (part: SectionedPart): Promise<Range[]> => {
  const merges: Range[] = [];
  await forEachInBatches(findSection(part, 'mergeCells')?.children ?? [], ({ start, end }) => {
    const range = scanRefAttribute(part.xml.slice(start, end));
    if (range) merges.push(range);
  });
  return merges;
};

/** Reads what a sheet part holds besides its rows. */
export const readSheetSections = async (part: SectionedPart): Promise<SheetSections> => ({
  ...parseSheetFormat(parseSection(part, 'sheetFormatPr')),
  view: parseSheetView(parseSection(part, 'sheetViews')),
  columnSpans: parseColumnSpans(await readSections(part, ['cols'])),
  merges: await scanMerges(part),
  dataValidations: parseDataValidations(await readSections(part, ['dataValidations', 'extLst'])),
  autoFilterRange: getRefAttribute(parseSection(part, 'autoFilter')),
  protection: parseSheetProtection(
    parseSection(part, 'sheetProtection'),
    parseSection(part, 'protectedRanges'),
  ),
});
