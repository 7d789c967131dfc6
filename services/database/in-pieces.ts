// Rows cross to SQLite as one JSON parameter, rather than as a bound parameter per cell.
const ROWS_PER_STATEMENT = 1000;

/** Hears how many more rows are done. */
export type OnRows = (count: number) => void;

/** Hands over a statement's worth at a time, so that the screen runs while SQLite works. */
export const inPieces = async <Item>(
  items: Item[],
  work: (piece: Item[]) => Promise<unknown>,
  onRows?: OnRows,
) => {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    const piece = items.slice(start, start + ROWS_PER_STATEMENT);
    await work(piece);
    onRows?.(piece.length);
  }
};
