import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/workbook/limits';
import type { Range } from '@/workbook/range';
import { formatColumnName, parseRangeReference } from '@/workbook/reference';

import { createAttributePattern } from './xml/markup';
import { getAttribute, type OptionalElement } from './xml/query';

const LAST_COLUMN_NAME = formatColumnName(MAX_COLUMN_COUNT - 1);
const REF_PATTERN = createAttributePattern('ref');

const expandWholeLines = (reference: string): string =>
  reference
    .replace(/^\$?([A-Z]+):\$?([A-Z]+)$/i, (_, first, last) => `${first}1:${last}${MAX_ROW_COUNT}`)
    .replace(/^\$?(\d+):\$?(\d+)$/, `A$1:${LAST_COLUMN_NAME}$2`);

/** Parses an ST_Ref, which unlike a typed reference may be whole columns (`A:C`) or rows (`1:3`). */
export const parseStoredRange = (reference: string): Range | null =>
  parseRangeReference(reference) ?? parseRangeReference(expandWholeLines(reference));

/** Parses an ST_Sqref: ranges separated by spaces. */
export const parseRangeList = (references = ''): Range[] =>
  references.split(/\s+/).flatMap((reference) => parseStoredRange(reference) ?? []);

export const getRefAttribute = (element: OptionalElement): Range | null =>
  parseStoredRange(getAttribute(element, 'ref') ?? '');

/** As `getRefAttribute`, for the text of a start tag. */
export const scanRefAttribute = (startTag: string): Range | null =>
  parseStoredRange(REF_PATTERN.exec(startTag)?.[1] ?? '');
