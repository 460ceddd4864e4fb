import type { TaskOptions } from '@/helpers/task';

import type { RowCells } from './cell';
import type { Picture, Shape } from './drawing';
import type { CellPosition, Range } from './range';
import type { HexColor, StyleSource } from './style';

/** A `col` element. */
export interface ColumnSpan {
  firstColumn: number;
  lastColumn: number;
  /** The `width` attribute: characters of the default font, including the padding. */
  width: number | null;
  isHidden: boolean;
  styleIndex: number | null;
}

/** The attributes of a `row` element. */
export interface RowProperties {
  /** The `ht` attribute, in points. */
  height: number | null;
  isCustomHeight: boolean;
  isHidden: boolean;
  styleIndex: number | null;
}

/** The appearance of one region of a table, drawn under the cells' own formats. */
export interface TableRegionStyle {
  fillColor?: HexColor;
  fontColor?: HexColor;
  bold?: boolean;
  borderColor?: HexColor;
}

export type TableRegion =
  | 'wholeTable'
  | 'headerRow'
  | 'totalRow'
  | 'firstRowStripe'
  | 'secondRowStripe'
  | 'firstColumnStripe'
  | 'firstColumn'
  | 'lastColumn';

export interface Table {
  name: string;
  range: Range;
  headerRowCount: number;
  totalsRowCount: number;
  columnNames: string[];
  /** Only the regions that `tableStyleInfo` turns on. */
  regionStyles: Partial<Record<TableRegion, TableRegionStyle>>;
}

export interface CellComment extends CellPosition {
  author: string;
  text: string;
}

export interface DataValidation {
  ranges: Range[];
  /** ST_DataValidationType, such as `list` or `date`. */
  type: string;
  /** `formula1`, relative to the first cell of `ranges`. */
  formula: string;
}

/** Each `is…Locked` flag is true when the protection forbids that kind of change. */
export interface SheetProtection {
  hasPassword: boolean;
  isObjectEditLocked: boolean;
  isCellFormatLocked: boolean;
  isRowFormatLocked: boolean;
  isColumnFormatLocked: boolean;
  /** The `protectedRange` areas without a password, which anyone may edit. */
  editableRanges: Range[];
}

export interface SheetView {
  showGridLines: boolean;
  showZeros: boolean;
  isRightToLeft: boolean;
  frozenRowCount: number;
  frozenColumnCount: number;
}

export interface SourceFormula extends CellPosition {
  /** As `Formula.text`, with a shared formula shifted to this cell. It is empty for a data table. */
  text: string;
}

export type NumberMatcher = (value: number) => boolean;

/** The read-only content of a sheet in the original file. */
export interface CellSource {
  /** The extent of the stored cells, counted from A1. */
  rowCount: number;
  columnCount: number;
  /** Parses `row` on the first request, and returns the same object afterwards. */
  getRowCells: (row: number) => RowCells;
  /** The rows that have a height or a style, or are hidden, in ascending order. */
  rowProperties: ReadonlyMap<number, RowProperties>;
  /** The index from which all rows are hidden. It is `MAX_ROW_COUNT` unless `zeroHeight` is set. */
  visibleRowEnd: number;
  /** The indexes of all stored rows, in ascending order. */
  storedRows: readonly number[];
  /** In ascending order, without overlaps. */
  columnSpans: readonly ColumnSpan[];
  /** `sheetFormatPr`. Heights are in points and widths in characters. */
  defaultRowHeight: number;
  isDefaultRowHeightCustom: boolean;
  defaultColumnWidth: number | null;
  baseColumnWidth: number;
  merges: readonly Range[];
  pictures: readonly Picture[];
  shapes: readonly Shape[];
  comments: readonly CellComment[];
  dataValidations: readonly DataValidation[];
  /** The ranges of array formulas and data tables. */
  arrayRanges: readonly Range[];
  pivotRanges: readonly Range[];
  autoFilterRange: Range | null;
  protection: SheetProtection | null;
  view: SheetView;
  /** Lists the formulas without parsing their rows, yielding to the UI meanwhile. */
  listFormulas: () => Promise<SourceFormula[]>;
  /**
   * Returns, in ascending order and without parsing them, every row that has a stored string or
   * number containing `foldedQuery` after `foldText`. It may also return rows that have none.
   */
  findCandidateRows: (foldedQuery: string, options?: TaskOptions) => Promise<number[]>;
  /**
   * Returns a test, which parses no row, of whether a row stores a number that the matcher of its
   * format accepts. The test may also pass other rows. Returns null when no format
   * has a matcher.
   */
  createNumberFilter: (
    createMatcher: (numberFormat: string) => NumberMatcher | null,
  ) => ((row: number) => boolean) | null;
  /** Reads one column, by row index, without parsing its rows. White space counts as empty. */
  scanColumn: (column: number) => Promise<Map<number, { styleIndex: number; isEmpty: boolean }>>;
}

/** A sheet of the original file. */
export interface SheetSource {
  /** Also the `Sheet.id` of the sheet that the file opens with. Stable across reopening. */
  id: string;
  name: string;
  /** Only a worksheet has cells; the other kinds load as an empty `CellSource`. */
  kind: 'worksheet' | 'chartsheet' | 'dialogsheet' | 'macrosheet';
  isHidden: boolean;
  printArea: Range | null;
  tables: readonly Table[];
  styles: StyleSource;
  /** Null until `load` has resolved. */
  cellSource: CellSource | null;
  /** Inflates and indexes the sheet once. Rejects when one of its parts is damaged. */
  load: (options?: TaskOptions) => Promise<void>;
}

export interface DefinedName {
  name: string;
  /** The `SheetSource.id` of the name's scope, or null for the whole workbook. */
  scopeSourceId: string | null;
  formula: string;
}

/** The original file, which is never modified. */
export interface WorkbookSource {
  sheets: readonly SheetSource[];
  definedNames: readonly DefinedName[];
  /** Null unless `lockStructure` is set. */
  structureProtection: { hasPassword: boolean } | null;
  sizeBytes: number;
  readMedia: (mediaPath: string) => Promise<Uint8Array>;
  /** The compressed size in bytes of a media part. */
  getMediaSize: (mediaPath: string) => number;
}
