import type { ReactNode } from 'react';

import { useSelectionStore } from '@/stores/selection.store';
import { useStaleCellsStore } from '@/stores/staleCells.store';
import { isContentEmpty } from '@/workbook/cell';
import { isCachedValueStale } from '@/workbook/formulas/staleCells';
import { getPictures } from '@/workbook/pictures';
import { type CellPosition, countCells } from '@/workbook/range';
import { formatCellReference } from '@/workbook/reference';
import { getCell } from '@/workbook/sheetCells';
import { getUsedRange } from '@/workbook/usedRange';
import { getCellSource, type Sheet } from '@/workbook/workbook';

import { Button } from '../Button';
import { Notice } from './Notice';

const isSheetBlank = (sheet: Sheet): boolean =>
  countCells(getUsedRange(sheet)) === 1 &&
  isContentEmpty(getCell(sheet, { row: 0, column: 0 }).content) &&
  getPictures(sheet).length + getCellSource(sheet).shapes.length === 0;

interface SheetNoticeProps {
  sheet: Sheet;
}

/** What to know about `sheet` before a cell is selected. */
export const SheetNotice = ({ sheet }: SheetNoticeProps): ReactNode => {
  if (getCellSource(sheet).protection) {
    return (
      <Notice
        isWarning
        icon="lock-outline"
        title="Protected sheet"
        message="You can fill in the cells that its author left unlocked."
      />
    );
  }
  return (
    isSheetBlank(sheet) && (
      <Notice
        icon="table-large"
        title="This sheet is blank"
        message="Tap a cell to type in it or to add a photo."
      />
    )
  );
};

interface CellNoticesProps extends SheetNoticeProps {
  position: CellPosition;
}

/** The comment of a cell, and whether its formula result is out of date. */
export const CellNotices = ({ sheet, position }: CellNoticesProps): ReactNode => {
  const isStale = useStaleCellsStore(({ staleCells }) =>
    isCachedValueStale(staleCells, sheet.id, position),
  );
  const { formula, value, mediaPath } = getCell(sheet, position).content;
  const isResultMissing = formula !== undefined && value === null && mediaPath === undefined;
  const comment = getCellSource(sheet).comments.find(
    ({ row, column }) => row === position.row && column === position.column,
  );
  return (
    <>
      {comment && (
        <Notice
          icon="comment-text-outline"
          title={comment.author || 'Comment'}
          message={comment.text}
        />
      )}
      {(isStale || isResultMissing) && (
        <Notice isWarning icon="update" title="Updates when opened in Excel" />
      )}
    </>
  );
};

interface AnchorHintProps {
  anchorCell: CellPosition;
}

/** Asks for the second long-press of a range. */
export const AnchorHint = ({ anchorCell }: AnchorHintProps): ReactNode => {
  const markAnchorCell = useSelectionStore((state) => state.markAnchorCell);
  return (
    <Notice
      icon="gesture-tap-hold"
      title="Now long-press the end cell"
      message={`The selection starts at ${formatCellReference(anchorCell)}.`}
    >
      <Button isCompact variant="text" label="Cancel" onPress={() => markAnchorCell(null)} />
    </Notice>
  );
};
