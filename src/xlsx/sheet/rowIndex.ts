import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';
import sortedUniq from 'lodash/sortedUniq';

import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { TaskOptions } from '@/helpers/task';
import { UnsupportedFileError } from '@/workbook/fileErrors';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/workbook/limits';
import type { RowProperties } from '@/workbook/source';

import { getBooleanAttribute, getLocalName, getNumberAttribute, getPrefix } from '../xml/query';
import type { XmlSpan } from '../xml/scanner';
import { findSection, type SectionedPart } from '../xml/sectionedPart';
import { parseXml } from '../xml/tree';
import { findLastColumn, REFERENCE_PATTERN } from './rowMarkup';

interface RowSpan extends XmlSpan {
  row: number;
  /** Null for a row with no height, style or hidden flag. */
  properties: RowProperties | null;
  /** -1 for a row without cells. */
  lastColumn: number;
}

/** A row without an `r` attribute takes its number from a cell, or else follows the previous row. */
const CELL_ROW_NUMBER_PATTERN = /<[^>]*\sr\s*=\s*["'][A-Z]+(\d+)/;
/** In points. */
const MAX_STORED_ROW_HEIGHT = 409.5;

/** The position of every `row` element in a sheet part. */
export class RowIndex {
  /** Sorted by row. A row that the file repeats has several spans, in document order. */
  readonly spans: readonly RowSpan[];
  readonly storedRows: readonly number[];
  readonly properties = new Map<number, RowProperties>();
  readonly rowCount: number = 0;
  readonly columnCount: number = 0;
  private readonly xml: string;
  private readonly spanRows: readonly number[];

  constructor(xml: string, spans: readonly RowSpan[]) {
    const isSorted = spans.every(({ row }, index) => row >= (spans[index - 1]?.row ?? 0));
    this.xml = xml;
    this.spans = isSorted ? spans : sortBy(spans, 'row');
    this.spanRows = this.spans.map(({ row }) => row);
    this.storedRows = sortedUniq(this.spanRows);
    for (const { row, properties, lastColumn } of this.spans) {
      if (properties) this.properties.set(row, properties);
      if (lastColumn >= 0) this.rowCount = row + 1;
      if (lastColumn >= this.columnCount) this.columnCount = lastColumn + 1;
    }
  }

  findSpans(row: number): RowSpan[] {
    return this.spans.slice(sortedIndex(this.spanRows, row), sortedLastIndex(this.spanRows, row));
  }

  listRowXmls(row: number): string[] {
    return this.findSpans(row).map(({ start, end }) => this.xml.slice(start, end));
  }

  /** Passes the XML of each row to `visitRow`, in ascending order, yielding to the UI meanwhile. */
  scanRows(visitRow: (rowXml: string, row: number) => void, options?: TaskOptions): Promise<void> {
    const visitSpan = ({ start, end, row }: RowSpan): void =>
      visitRow(this.xml.slice(start, end), row);
    return forEachInBatches(this.spans, visitSpan, options);
  }
}

/** `startTag` lacks its closing `>`. */
const parseRowProperties = (startTag: string): RowProperties | null => {
  const element = parseXml(startTag.endsWith('/') ? `${startTag}>` : `${startTag}/>`);
  if (getLocalName(element) !== 'row') {
    throw new UnsupportedFileError(`sheetData contains the element ${element.name}`);
  }
  const height = getNumberAttribute(element, 'ht');
  const isHidden = getBooleanAttribute(element, 'hidden');
  const hasStyle = getBooleanAttribute(element, 'customFormat');
  if (height === undefined && !isHidden && !hasStyle) return null;
  return {
    height: height === undefined ? null : clamp(height, 0, MAX_STORED_ROW_HEIGHT),
    isCustomHeight: getBooleanAttribute(element, 'customHeight'),
    isHidden,
    styleIndex: hasStyle ? (getNumberAttribute(element, 's') ?? 0) : null,
  };
};

const checkSheetBounds = (row: number, lastColumn: number): void => {
  if (Number.isInteger(row) && row >= 0 && row < MAX_ROW_COUNT && lastColumn < MAX_COLUMN_COUNT) {
    return;
  }
  throw new UnsupportedFileError(`row ${row} with lastColumn ${lastColumn} is outside the sheet`);
};

export const indexRows = async (part: SectionedPart, options: TaskOptions): Promise<RowIndex> => {
  const sheetData = findSection(part, 'sheetData');
  const prefix = getPrefix(sheetData ?? part.root);
  // Apart from `r`, a sheet has few distinct start tags.
  const getProperties = memoize(parseRowProperties);
  const spans: RowSpan[] = [];
  let row = -1;
  const indexRow = ({ start, end }: XmlSpan): void => {
    const rowXml = part.xml.slice(start, end);
    const startTag = rowXml.slice(0, rowXml.indexOf('>'));
    const reference = REFERENCE_PATTERN.exec(startTag);
    const rowNumber = reference?.[1] || CELL_ROW_NUMBER_PATTERN.exec(rowXml)?.[1];
    row = rowNumber ? Number(rowNumber) - 1 : row + 1;
    const lastColumn = findLastColumn(rowXml, prefix);
    checkSheetBounds(row, lastColumn);
    const properties = getProperties(reference ? startTag.replace(reference[0], '') : startTag);
    spans.push({ row, start, end, properties, lastColumn });
  };
  await forEachInBatches(sheetData?.children ?? [], indexRow, options);
  return new RowIndex(part.xml, spans);
};
