import { getBoundingRange, type Range } from '@/workbook/range';
import { formatRangeReference } from '@/workbook/reference';
import type { Overlay } from '@/workbook/workbook';

import { scanRefAttribute } from '../../ranges';
import { withAttributes } from '../markup/attributes';
import type { LoadedSheet } from './loadedSheet';

const includeEditedCells = (storedRange: Range, cells: Overlay['cells']): Range => {
  let range = storedRange;
  cells.forEach((edits, row) => {
    const columns = [...edits.keys()];
    const [firstColumn, lastColumn] = [Math.min(...columns), Math.max(...columns)];
    range = getBoundingRange(range, { firstRow: row, lastRow: row, firstColumn, lastColumn });
  });
  return range;
};

/** Streaming readers ignore the cells that lie outside of `dimension`. */
export const writeDimension = ({ sheet, editor }: LoadedSheet): void => {
  const { cells } = sheet.overlay;
  if (cells.size === 0) return;
  editor.editSections('dimension', (xml) => {
    const storedRange = scanRefAttribute(xml);
    if (!storedRange) return xml;
    return withAttributes(xml, {
      ref: formatRangeReference(includeEditedCells(storedRange, cells)),
    });
  });
};
