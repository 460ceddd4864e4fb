import type { CellFormat, Font } from './style';

interface ErrorValue {
  /** For example `#DIV/0!`. */
  error: string;
}

/** A date or time is its serial number in the workbook's date system. */
export type CellValue = string | number | boolean | ErrorValue | null;

export interface TextRun {
  text: string;
  /** Null when the run uses the cell's font. */
  font: Font | null;
  verticalAlignment?: 'superscript' | 'subscript';
}

export interface Formula {
  /** Without the leading `=`, using the sheet and table names of the original file. */
  text: string;
  /**
   * Maps a `SheetSource.id` to the `Sheet.id` that its name denotes in `text`. Only a formula pasted
   * from another sheet has entries. Without an entry, the containing sheet's own source denotes the
   * containing sheet, and any other source denotes the sheet with the source's id.
   */
  sheetIdsBySourceId?: Record<string, string>;
  /** Set on the first cell of an array formula. */
  arraySize?: { rowCount: number; columnCount: number };
}

export interface CellContent {
  /** For a formula, the cached result, or null when the file has none. */
  value: CellValue;
  formula?: Formula;
  /** The formatted runs of a string `value`, without phonetic runs. */
  runs?: TextRun[];
  /** The shared string that holds `value`. A paste reuses it, with its runs and phonetic text. */
  sharedStringIndex?: number;
  /** The media part of a picture placed in the cell ("Place in Cell" or `DISPIMG`). */
  mediaPath?: string;
}

export interface Cell {
  content: CellContent;
  format: CellFormat;
}

/** An overlay entry. The half that is absent keeps its original XML. */
export type CellEdit = Partial<Cell>;

/** The stored cells of one row, by column index, in no particular order. */
export type RowCells = ReadonlyMap<number, Cell>;

export const EMPTY_CONTENT: CellContent = { value: null };

export const isContentEmpty = ({ value, formula, mediaPath }: CellContent): boolean =>
  (value === null || value === '') && !formula && !mediaPath;
