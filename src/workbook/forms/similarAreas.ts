import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { getCellText } from '../displayText';
import type { Size } from '../drawing';
import { getColumnWidth, getRangeSize } from '../geometry';
import { getCellArea, getMerges } from '../merges';
import { compareRanges, countCells, countRows, getFirstCell, type Range } from '../range';
import { getCellStyle } from '../sheetCells';
import type { ResolvedStyle } from '../style';
import { convertPointsToPixels } from '../units';
import { getUsedRange } from '../usedRange';
import { getCellSource, type Sheet } from '../workbook';

/** Hand-made forms differ slightly from one area to the next. */
const SIZE_TOLERANCE = 0.12;

/** An area lower than this, in px, was sized for text. */
const MIN_PHOTO_AREA_HEIGHT = 56;

const sameSizeAreaCache = new WeakMap<Sheet, Map<string, Range[]>>();

export const isSimilarLength = (first: number, second: number): boolean =>
  Math.abs(first - second) <= SIZE_TOLERANCE * Math.max(first, second);

export const isPhotoSized = (sheet: Sheet, area: Range): boolean =>
  getRangeSize(sheet, area).height >= MIN_PHOTO_AREA_HEIGHT;

export const hasBorder = ({ borders }: ResolvedStyle): boolean =>
  !!(borders.top ?? borders.bottom ?? borders.left ?? borders.right);

/** A top or bottom border alone may belong to the neighboring area. */
const hasSideBorder = ({ borders }: ResolvedStyle): boolean => !!(borders.left ?? borders.right);

/** Ignores the fill and the border weights, which vary with banding and along a form's outer edge. */
export const isSimilarStyle = (first: ResolvedStyle, second: ResolvedStyle): boolean =>
  hasSideBorder(first) === hasSideBorder(second) && first.numberFormat === second.numberFormat;

/** Replaces each number, so that "Photo 1" and "Photo 12" are equal. */
export const maskNumbers = (text: string): string => text.replace(/[0-9０-９①-⑳]+/g, '#');

/** The text printed inside an empty area, such as "Photo", with its numbers masked. */
export const getPlaceholder = (sheet: Sheet, area: Range): string =>
  maskNumbers(getCellText(sheet, getFirstCell(area)).trim());

export const getAreaStyle = (sheet: Sheet, area: Range): ResolvedStyle =>
  getCellStyle(sheet, getFirstCell(area));

const listSameSizeMerges = (sheet: Sheet, area: Range, size: Size): Range[] =>
  getMerges(sheet).filter((merge) => {
    // Measuring an automatic row height parses the row, so the cheaper tests come first.
    if (countRows(merge) > 2 * countRows(area)) return false;
    const width = sumBy(range(merge.firstColumn, merge.lastColumn + 1), (column) =>
      getColumnWidth(sheet, column),
    );
    return (
      isSimilarLength(width, size.width) &&
      isSimilarLength(getRangeSize(sheet, merge).height, size.height)
    );
  });

const listSameSizeCells = (sheet: Sheet, size: Size): Range[] => {
  const { rowProperties } = getCellSource(sheet);
  const { rowHeights } = sheet.overlay;
  const rows = union([...rowProperties.keys()], [...rowHeights.keys()]).filter((row) =>
    isSimilarLength(
      convertPointsToPixels(rowHeights.get(row) ?? rowProperties.get(row)?.height ?? 0),
      size.height,
    ),
  );
  const columns = range(getUsedRange(sheet).lastColumn + 1).filter((column) =>
    isSimilarLength(getColumnWidth(sheet, column), size.width),
  );
  return rows
    .flatMap((row) => columns.map((column) => getCellArea(sheet, { row, column })))
    .filter((cellArea) => countCells(cellArea) === 1);
};

/** The merged areas, or for a single cell the single cells, of about the size of `area`, in row-major order. */
export const listSameSizeAreas = (sheet: Sheet, area: Range): Range[] => {
  const size = getRangeSize(sheet, area);
  const key = `${countCells(area)}:${size.width}:${size.height}`;
  const areasByKey = sameSizeAreaCache.get(sheet) ?? new Map<string, Range[]>();
  const areas =
    areasByKey.get(key) ??
    (countCells(area) > 1
      ? listSameSizeMerges(sheet, area, size)
      : listSameSizeCells(sheet, size)
    ).sort(compareRanges);
  sameSizeAreaCache.set(sheet, areasByKey.set(key, areas));
  return areas;
};
