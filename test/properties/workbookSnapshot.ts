import cloneDeepWith from 'lodash/cloneDeepWith';
import omit from 'lodash/omit';

import type { MediaReference } from '@/workbook/drawing';
import {
  findStaleCells,
  isCachedValueStale,
  type StaleCells,
} from '@/workbook/formulas/staleCells';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import { getColumnWidth, getRowHeight } from '@/workbook/geometry';
import { getPictures } from '@/workbook/pictures';
import { type CellPosition, listCells } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import { getCell, getCellStyle } from '@/workbook/sheetCells';
import type { Sheet, Workbook } from '@/workbook/workbook';
import { EMUS_PER_PIXEL } from '@/xlsx/drawing/anchors';

import { getMergeReferences } from '../commands';
import { parseRange } from '../workbooks';

/** Covers every cell that a generated command can select, and its neighbors. */
const COMPARED_CELLS = listCells(parseRange('A1:T20'));

/** One line of text for each cell, which is much faster to compare than nested objects. */
const describeCell = (
  workbook: Workbook,
  sheet: Sheet,
  staleCells: StaleCells,
  position: CellPosition,
): string => {
  const { value, formula, runs } = getCell(sheet, position).content;
  return JSON.stringify({
    reference: formatCellReference(position),
    value: isCachedValueStale(staleCells, sheet.id, position) ? null : value,
    formula: formula && [translateFormula(workbook, sheet, formula), formula.arraySize],
    runs: runs?.map((run) => [run.text, run.font, run.verticalAlignment]),
    style: getCellStyle(sheet, position),
    size: [getColumnWidth(sheet, position.column), getRowHeight(sheet, position.row)],
  });
};

const readMediaText = async ({ source }: Workbook, media: MediaReference): Promise<string> =>
  media.kind === 'photo'
    ? `photo ${media.contentHash}`
    : Buffer.from(await source.readMedia(media.mediaPath)).toString('latin1');

/** The file stores lengths as whole EMUs. */
const roundToEmus = (value: unknown): number | undefined =>
  typeof value === 'number' ? Math.round(value * EMUS_PER_PIXEL) + 0 : undefined;

const describePictures = (workbook: Workbook, sheet: Sheet): Promise<object[]> =>
  Promise.all(
    getPictures(sheet).map(async (picture) => ({
      ...omit(picture, 'id', 'zIndex', 'origin'),
      anchor: cloneDeepWith(picture.anchor, roundToEmus) as unknown,
      media: await readMediaText(workbook, picture.media),
    })),
  );

/** What a user sees of `workbook`, in a form that does not depend on how it is stored. */
export const createSnapshot = async (workbook: Workbook): Promise<object[]> => {
  const staleCells = await findStaleCells(workbook);
  return Promise.all(
    workbook.sheets.map(async (sheet) => ({
      name: sheet.name,
      printArea: sheet.source.printArea,
      cells: COMPARED_CELLS.map((position) => describeCell(workbook, sheet, staleCells, position)),
      merges: getMergeReferences(sheet).sort(),
      pictures: await describePictures(workbook, sheet),
    })),
  );
};
