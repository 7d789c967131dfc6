import {z} from 'zod';
import {PARTY_KINDS} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import type {CsvEntry} from '../../models/recap-files';
import type {Connection, SqlValue} from './connection';

// A damaged page also gives rows of anything. A row counts only if its shape is right up to a
// column that is stored after those wanted, since damage that starts inside it runs to its end.
const id = z.guid();
const text = z.string().regex(/^[^\0]+$/);
const volume = z.int().nonnegative();
const indexedEntry = z.object({
  position: z.int().positive(),
  masterLogId: id,
  date: z.iso.date(),
  routeId: id,
  driverId: id,
  captainId: id,
  unitId: id,
});
const entryRow = indexedEntry.extend({logNumber: text});
const indexedLog = z.object({id, volume});
const logRow = indexedLog.extend({logNumber: text, importBatchId: id});
const indexedParty = z.object({id, name: text});
const partyRow = indexedParty.extend({nameKey: text});

type Entry = z.infer<typeof indexedEntry> & {logNumber?: string};
type Log = z.infer<typeof indexedLog> & {logNumber?: string};

const ENTRY_COLUMNS = 'position, masterLogId, date, routeId, driverId, captainId, unitId';
/** Keys to a statement. */
const BLOCK = 500;

const createReader = (connection: Connection) => {
  /** Undefined when the statement runs into damage. */
  const attempt = <Row>(shape: z.ZodType<Row>, statement: string, params: SqlValue[]) =>
    connection.execute(statement, params).then(
      rows => rows.flatMap(row => shape.safeParse(row).data ?? []),
      () => undefined,
    );

  /** Looks up `keys` as `value`, halving a batch that fails until the damaged rows stand alone. */
  const lookUp = async <Row>(
    shape: z.ZodType<Row>,
    select: string,
    keys: SqlValue[],
  ): Promise<Row[]> => {
    const rows =
      keys.length <= BLOCK ? await attempt(shape, select, [JSON.stringify(keys)]) : undefined;
    if (rows || keys.length <= 1) {
      return rows ?? [];
    }
    const half = Math.ceil(keys.length / 2);
    const first = await lookUp(shape, select, keys.slice(0, half));
    return first.concat(await lookUp(shape, select, keys.slice(half)));
  };

  const scan = async <Row>(shape: z.ZodType<Row>, select: string) =>
    (await attempt(shape, select, [])) ?? [];

  return {scan, lookUp};
};

type Reader = ReturnType<typeof createReader>;

const byId = <Row extends {id: string}>(rows: Row[]) => new Map(rows.map(row => [row.id, row]));

const readEntries = async ({scan, lookUp}: Reader) => {
  const known = [
    ...(await scan(
      indexedEntry,
      `SELECT ${ENTRY_COLUMNS} FROM LoadEntry INDEXED BY LoadEntry_session`,
    )),
    ...(await scan(
      indexedEntry,
      `SELECT ${ENTRY_COLUMNS} FROM LoadEntry ORDER BY position DESC LIMIT 1`,
    )),
  ];
  const entries = new Map<string, Entry>(known.map(entry => [entry.masterLogId, entry]));

  // Nothing may tell where the table ends, so the search spreads for as long as it finds entries.
  const blocks = new Set([0, ...known.map(({position}) => Math.floor(position / BLOCK))]);
  for (const block of blocks) {
    const rows = await lookUp(
      entryRow,
      `SELECT ${ENTRY_COLUMNS}, logNumber FROM json_each(?) CROSS JOIN LoadEntry ON position = value`,
      Array.from({length: BLOCK}, (_, offset) => block * BLOCK + offset),
    );
    rows.forEach(entry => entries.set(entry.masterLogId, entry));
    if (rows.length > 0) {
      blocks.add(block + 1).add(Math.max(block - 1, 0));
    }
  }
  return [...entries.values()].sort((a, b) => a.position - b.position);
};

const readLogs = async ({scan, lookUp}: Reader, entries: Entry[]) => {
  const logs = byId<Log>(
    await scan(
      indexedLog,
      `SELECT id, volumeTenThousandths AS volume FROM MasterLog INDEXED BY MasterLog_batch
       WHERE isLoaded`,
    ),
  );
  const lacking = entries.filter(
    ({masterLogId, logNumber}) => !logs.has(masterLogId) || !logNumber,
  );
  const rows = await lookUp(
    logRow,
    `SELECT m.id, logNumber, volumeTenThousandths AS volume, importBatchId
     FROM json_each(?) CROSS JOIN MasterLog m ON m.id = value`,
    lacking.map(({masterLogId}) => masterLogId),
  );
  rows.forEach(log => logs.set(log.id, log));
  return logs;
};

const readParties = async ({scan, lookUp}: Reader, entries: Entry[]) =>
  byId([
    ...(await scan(indexedParty, 'SELECT id, name FROM Party INDEXED BY Party_name')),
    ...(await lookUp(
      partyRow,
      'SELECT p.id, name, nameKey FROM json_each(?) CROSS JOIN Party p ON p.id = value',
      [...new Set(entries.flatMap(entry => PARTY_KINDS.map(kind => entry[`${kind}Id`])))],
    )),
  ]);

/**
 * Reads around the damage, and never writes. Each table has an index that is a second copy of
 * what is wanted, so one bad page costs nothing. A join in SQL would fail as a whole.
 */
export const rescueEntries = async (connection: Connection): Promise<CsvEntry[]> => {
  // Without this, SQLite reads nothing of a file that is cut short or has a bad line in its schema.
  await connection.execute('PRAGMA writable_schema = ON', []);
  const reader = createReader(connection);
  const entries = await readEntries(reader);
  const logs = await readLogs(reader, entries);
  const parties = await readParties(reader, entries);
  const nameOf = (partyId: string) => parties.get(partyId)?.name ?? '';

  return entries.flatMap(entry => {
    const log = logs.get(entry.masterLogId);
    const logNumber = entry.logNumber ?? log?.logNumber;
    return logNumber === undefined
      ? []
      : {
          logNumber: normaliseLogNumber(logNumber),
          volume: log?.volume ?? null,
          date: entry.date,
          route: nameOf(entry.routeId),
          driver: nameOf(entry.driverId),
          captain: nameOf(entry.captainId),
          unit: nameOf(entry.unitId),
        };
  });
};
