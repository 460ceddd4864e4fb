import type { SheetProtection, WorkbookSource } from '@/workbook/source';

import { parseRangeList } from './ranges';
import { findChildren, getAttribute, getBooleanAttribute, type OptionalElement } from './xml/query';

const SHEET_HASH_NAMES = ['password', 'hashValue'];
const WORKBOOK_HASH_NAMES = ['workbookPassword', 'workbookHashValue'];

/** The legacy hash `0000` denotes no password. */
const hasPassword = (element: OptionalElement, hashNames: string[]): boolean =>
  hashNames.some((name) => /[^0]/.test(getAttribute(element, name) ?? ''));

export const parseSheetProtection = (
  protection: OptionalElement,
  protectedRanges: OptionalElement,
): SheetProtection | null => {
  if (!getBooleanAttribute(protection, 'sheet')) return null;
  return {
    hasPassword: hasPassword(protection, SHEET_HASH_NAMES),
    isObjectEditLocked: getBooleanAttribute(protection, 'objects'),
    isCellFormatLocked: getBooleanAttribute(protection, 'formatCells', true),
    isRowFormatLocked: getBooleanAttribute(protection, 'formatRows', true),
    isColumnFormatLocked: getBooleanAttribute(protection, 'formatColumns', true),
    editableRanges: findChildren(protectedRanges, 'protectedRange')
      .filter((range) => !hasPassword(range, SHEET_HASH_NAMES))
      .flatMap((range) => parseRangeList(getAttribute(range, 'sqref'))),
  };
};

export const parseStructureProtection = (
  protection: OptionalElement,
): WorkbookSource['structureProtection'] =>
  getBooleanAttribute(protection, 'lockStructure')
    ? { hasPassword: hasPassword(protection, WORKBOOK_HASH_NAMES) }
    : null;
