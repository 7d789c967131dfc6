import type {z} from 'zod';
import type {Connection, SqlValue} from './connection';

/** A table or an index. `key` is the columns by which it is ordered. */
type Tree<Row> = {shape: z.ZodType<Row>; select: string; key: string[]};

/**
 * Reads all of a tree that is not on a bad page. A range that fails is halved at `pivots`, which
 * are keys in order, and between two neighbouring pivots it is read from both ends.
 */
export const salvage = async <Row>(
  connection: Connection,
  {shape, select, key}: Tree<Row>,
  pivots: SqlValue[][] = [],
) => {
  const read = async (from: number, to: number): Promise<unknown[]> => {
    const [low = [], high = []] = [pivots[from], pivots[to]];
    const bound = (sign: string, {length}: SqlValue[]) =>
      length > 0 ? `(${key.join()}) ${sign} (${key.map(() => '?').join()})` : 'true';
    const attempt = (order: 'ASC' | 'DESC', limit: number) =>
      connection
        .execute(
          `${select} WHERE ${bound('>=', low)} AND ${bound('<', high)}
           ORDER BY ${key.map(column => `${column} ${order}`).join()} LIMIT ?`,
          [...low, ...high, limit],
        )
        .catch(() => undefined);
    const upToDamage = async (order: 'ASC' | 'DESC') => {
      let rows: unknown[] = [];
      for (let failing = Infinity, limit = 1; limit > rows.length && limit < failing;) {
        const more = await attempt(order, limit);
        rows = more ?? rows;
        failing = more?.length === limit ? failing : more ? 0 : limit;
        limit = Math.min(limit * 8, Math.floor((rows.length + failing) / 2));
      }
      return rows;
    };

    const middle = Math.floor((from + to) / 2);
    return (
      (await attempt('ASC', -1)) ??
      (middle > from
        ? (await read(from, middle)).concat(await read(middle, to))
        : (await upToDamage('ASC')).concat(await upToDamage('DESC')))
    );
  };
  return (await read(-1, pivots.length)).flatMap(row => shape.safeParse(row).data ?? []);
};
