import { isCoveredCell } from './merges';
import { type CellPosition, containsCell, findCell, type Range } from './range';
import { getCellStyle } from './sheetCells';
import type { SheetProtection } from './source';
import { getCellSource, type Sheet, type Workbook } from './workbook';

export interface ProtectedChange {
  kind:
    'content' | 'pictures' | 'cellFormat' | 'merge' | 'rowFormat' | 'columnFormat' | 'structure';
  /** The cells of a `content` change. The other kinds are locked for the whole sheet. */
  ranges?: readonly Range[];
}

export interface ProtectionViolation {
  kind: ProtectedChange['kind'];
  hasPassword: boolean;
}

const isCellLocked = (sheet: Sheet, protection: SheetProtection, position: CellPosition): boolean =>
  !protection.editableRanges.some((range) => containsCell(range, position)) &&
  getCellStyle(sheet, position).isLocked &&
  !isCoveredCell(sheet, position);

const isChangeLocked = (
  sheet: Sheet,
  protection: SheetProtection,
  { kind, ranges = [] }: ProtectedChange,
): boolean => {
  switch (kind) {
    case 'content':
      return findCell(ranges, (cell) => isCellLocked(sheet, protection, cell)) !== undefined;
    case 'pictures':
      return protection.isObjectEditLocked;
    case 'cellFormat':
      return protection.isCellFormatLocked;
    case 'rowFormat':
      return protection.isRowFormatLocked;
    case 'columnFormat':
      return protection.isColumnFormatLocked;
    case 'merge':
      // Excel has no option that allows merging on a protected sheet.
      return true;
    case 'structure':
      return false;
  }
};

/** The protection that forbids `change`, if any. A `structure` change needs no loaded sheet. */
export const findProtectionViolation = (
  workbook: Workbook,
  sheet: Sheet,
  change: ProtectedChange,
): ProtectionViolation | null => {
  const { kind } = change;
  if (kind === 'structure') {
    const { structureProtection } = workbook.source;
    return structureProtection && { kind, hasPassword: structureProtection.hasPassword };
  }
  const { protection } = getCellSource(sheet);
  if (!protection || !isChangeLocked(sheet, protection, change)) return null;
  return { kind, hasPassword: protection.hasPassword };
};
