import {z} from 'zod';
import type {Rescued} from '../../models/app-services';
import {PARTY_KINDS} from '../../models/entities';
import {groupBy} from '../../models/group-by';
import {normaliseLogNumber} from '../../models/log-number';
import {partyNameKey} from '../../models/party-name';
import {commonest, maxBy} from '../../models/ranking';
import {LOST_NAME} from '../../models/recap-files';
import type {Connection} from './connection';
import {salvage} from './salvage';

// A damaged page also gives rows of anything. A row counts only if its shape is right up to a
// column that is stored after those wanted, since damage that starts inside it runs to its end.
const id = z.guid();
const text = z.string().regex(/^[^\0]+$/);
const session = {
  unitId: id,
  date: z.iso.date(),
  routeId: id,
  driverId: id,
  captainId: id,
  masterLogId: id,
};
const entry = {...session, position: z.int().positive()};
const log = {id, volumeTenThousandths: z.int().nonnegative()};
const SESSION_KEY = Object.keys(session) as (keyof typeof session)[];

const tree = <Columns extends z.ZodRawShape>(source: string, key: string[], columns: Columns) => ({
  key,
  shape: z.object(columns),
  select: `SELECT ${Object.keys(columns).join()} FROM ${source}`,
});

const ENTRIES = tree('LoadEntry', ['position'], {
  ...entry,
  logNumber: text,
  note: text.nullable().catch(null),
});
const ENTRY_INDEX = tree('LoadEntry INDEXED BY LoadEntry_session', SESSION_KEY, entry);
const LOGS = tree('MasterLog', ['id'], {...log, logNumber: text, importBatchId: id});
const LOG_INDEX = tree(
  'MasterLog INDEXED BY MasterLog_batch',
  ['importBatchId', 'isLoaded', 'volumeTenThousandths'],
  log,
);
const PARTIES = tree('Party', ['id'], {id, name: text, nameKey: text});
const PARTY_INDEX = tree('Party INDEXED BY Party_name', ['kind', 'name'], {id, name: text});

/** What most of the entries' indexes say of them. Any one may be damaged. */
const countEntries = async (connection: Connection) => {
  const answers = await Promise.all(
    ['masterLogId', 'route', 'driver', 'captain', 'session'].map(index =>
      connection
        .execute(
          `SELECT COUNT(+position) AS count, MAX(+position) AS last FROM LoadEntry INDEXED BY LoadEntry_${index}`,
          [],
        )
        .catch(() => []),
    ),
  );
  return commonest(answers.flat() as {count: number; last: number}[], JSON.stringify);
};

/** Keys as pivots: in order, and each once. */
const inOrder = (keys: (string | number)[][]) => {
  const byText = new Map(
    keys.map(key => [key.map(part => String(part).padStart(12, '0')).join(), key]),
  );
  return [...byText.keys()].sort().map(joined => byText.get(joined) ?? []);
};

/**
 * Reads around the damage, and never writes. Each table has an index that is a second copy of
 * what is wanted, so one bad page costs nothing. A join in SQL would fail as a whole.
 */
export const rescueEntries = async (connection: Connection): Promise<Rescued> => {
  // Without this, SQLite reads nothing of a file that is cut short or has a bad line in its schema.
  await connection.execute('PRAGMA writable_schema = ON', []);
  const {count, last = 0} = (await countEntries(connection)) ?? {};
  const steps = Math.ceil((count ?? 0) / 8);
  const positions = Array.from({length: steps}, (_, step) => [Math.ceil((last * step) / steps)]);
  const rows = await salvage(connection, ENTRIES, positions);
  const indexed = await salvage(
    connection,
    ENTRY_INDEX,
    inOrder(rows.map(row => SESSION_KEY.map(column => row[column]))),
  );
  const entries: ((typeof indexed)[number] & Partial<(typeof rows)[number]>)[] = [
    ...rows,
    ...indexed,
  ];

  const logRows = await salvage(
    connection,
    LOGS,
    inOrder(entries.map(({masterLogId}) => [masterLogId])),
  );
  const logKeys = inOrder(logRows.map(row => [row.importBatchId, 1, row.volumeTenThousandths]));
  const logs = groupBy<Partial<(typeof logRows)[number]>, unknown>(
    [...logRows, ...(await salvage(connection, LOG_INDEX, logKeys))],
    row => row.id,
  );
  const parties = [
    ...(await salvage(connection, PARTY_INDEX)),
    ...(await salvage(connection, PARTIES)).filter(
      ({name, nameKey}) => partyNameKey(name) === nameKey,
    ),
  ];
  const names = new Map(parties.map(party => [party.id, party.name]));
  const nameOf = (partyId: string) => names.get(partyId) ?? LOST_NAME;

  // Of an entry's two copies, the sound one is that whose references lead somewhere.
  const soundness = (copy: (typeof entries)[number]) =>
    PARTY_KINDS.filter(kind => names.has(copy[`${kind}Id`])).length +
    Number(logs.has(copy.masterLogId));
  const found = [...groupBy(entries, ({position}) => position).values()]
    .flatMap(copies => maxBy(copies, soundness) ?? [])
    .sort((a, b) => a.position - b.position)
    .flatMap(row => {
      const copies = logs.get(row.masterLogId) ?? [];
      const logNumber = row.logNumber ?? copies[0]?.logNumber;
      const [volume = null, otherVolume] = new Set(copies.map(copy => copy.volumeTenThousandths));
      return logNumber === undefined
        ? []
        : {
            logNumber: normaliseLogNumber(logNumber),
            volume: otherVolume === undefined ? volume : null,
            date: row.date,
            route: nameOf(row.routeId),
            driver: nameOf(row.driverId),
            captain: nameOf(row.captainId),
            unit: nameOf(row.unitId),
            note: row.note ?? null,
          };
    });
  return {entries: found, count: (count ?? -1) >= found.length ? count : undefined};
};
