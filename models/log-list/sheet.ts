import {FileError} from '../file-error';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
/** Non-blank rows under the header. */
export const MAX_ROWS = 50_000;
export const HEADER_SEARCH_ROWS = 30;
/** A reader may stop here: no header and titles could bring the rest under MAX_ROWS. */
export const MAX_SHEET_ROWS = MAX_ROWS + HEADER_SEARCH_ROWS + 10;
/** Cells further right are not read. */
export const MAX_COLUMNS = 256;
/** Characters of a cell's text, enough for an entry's note. The rest is cut off. */
export const MAX_CELL_LENGTH = 2048;
/** Filled cells of an XLSX sheet. More would not fit in a phone's memory. */
export const MAX_CELLS = 3_000_000;

export const refuseOversized = (bytes: number) => {
  if (bytes > MAX_FILE_BYTES) {
    throw new FileError({code: 'too-large', cause: 'size'});
  }
};

/** Shared by all cells of one format, and applied only to the few cells whose look matters. */
export type NumberFormat = {
  isDate: boolean;
  show: (value: number) => string;
  /** A date's day as YYYY-MM-DD, whatever the format shows of it. */
  toDay: (value: number) => string;
};

export type FormattedNumber = {value: number; format: NumberFormat};

/**
 * Text as written (errors such as `#REF!` too), or a workbook's stored number. Where a file's
 * encoding is unknown, each character outside ASCII is LOST_CHARACTER.
 */
export type Cell = string | number | FormattedNumber;

/** The cell of a formula whose result was never calculated. It looks like any other error. */
export const UNCALCULATED = '#UNCALCULATED!';

export type SheetRow = {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  /** From column A. An empty cell is '' or missing. */
  cells: (Cell | undefined)[];
  /** A quoted CSV cell holds a line break and the separator, so it may have swallowed rows. */
  mayHideRows?: boolean;
  /** A filter hides it in the spreadsheet. */
  isFilteredOut?: boolean;
  /** The columns whose text is struck through. */
  struck?: number[];
  /** The merged cells that start in this row. */
  merges?: MergedRange[];
};

/** A merged cell's first and last row number, and its first and last column counted from 0. */
export type MergedRange = {top: number; bottom: number; left: number; right: number};

export type Sheet = {
  /** Null for a file without named sheets. */
  name: string | null;
  /** Visible sheets that were not read. */
  otherSheets: number;
  /** Set for CSV, where a stray separator shifts cells. */
  separator: string | null;
  /** Rows with at least one cell that is not blank. */
  rows: SheetRow[];
};

const VISIBLE = /[^\s\u200B-\u200D\u2060]/;

export const isFilled = (cell: Cell | undefined): cell is Cell =>
  typeof cell === 'string' ? cell !== '' && VISIBLE.test(cell) : cell !== undefined;
