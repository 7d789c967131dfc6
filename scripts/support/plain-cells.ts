import {read, utils} from '@e965/xlsx';
import {isFilled, UNCALCULATED, type Sheet} from '../../models/log-list/sheet';

/** Filled cells by address, such as `{B2: 1.5}`, so that two readers can be compared. */
export const cellsByAddress = (rows: Iterable<readonly [number, unknown[]]>) => {
  const cells: Record<string, string | number> = {};
  for (const [row, values] of rows) {
    values.forEach((value, column) => {
      const plain = typeof value === 'boolean' ? String(value).toUpperCase() : value;
      if ((typeof plain === 'string' || typeof plain === 'number') && isFilled(plain)) {
        cells[utils.encode_cell({r: row, c: column})] = plain;
      }
    });
  }
  return cells;
};

export const plainCells = ({rows}: Sheet) =>
  cellsByAddress(
    rows.map(({number, cells}) => [
      number - 1,
      cells.map(cell =>
        typeof cell === 'object' ? cell.value : cell === UNCALCULATED ? '' : cell,
      ),
    ]),
  );

export const cellsBySheetJs = (bytes: Uint8Array) => {
  const {SheetNames, Sheets, Workbook} = read(bytes, {dense: true});
  const name = SheetNames.find((_, index) => !Workbook?.Sheets?.[index]?.Hidden) ?? '';
  const rows = Array.from(Sheets[name]?.['!data'] ?? [], (cells = []) =>
    cells.map(({t, v, w}) => (t === 'e' ? w : v)),
  );
  return cellsByAddress(rows.entries());
};
