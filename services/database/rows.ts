import type {Sql, SqlValue} from './connection';

/** For statements that always give exactly one row, such as COUNT. */
export const onlyRow = <Row>([row]: Row[]) => {
  if (row === undefined) {
    throw new Error('Expected a row');
  }
  return row;
};

/** For a statement that gives its rows as one `json` array, which crosses several times faster. */
export const selectJson = async <Item>(sql: Sql, statement: string, params?: SqlValue[]) =>
  JSON.parse(onlyRow(await sql<{json: string}>(statement, params)).json) as Item[];
