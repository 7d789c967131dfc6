import type {LogNumber} from '../../../models/log-number';
import {endingKey} from '../../../models/log-search';
import {naturalKey} from '../../../models/natural-order';
import type {Sql} from '../connection';

const fillSearchColumns = async (sql: Sql) => {
  for (let after: string | undefined = ''; after !== undefined;) {
    const logs: {id: string; logNumber: LogNumber}[] = await sql(
      'SELECT id, logNumber FROM MasterLog WHERE id > ? ORDER BY id LIMIT 2000',
      [after],
    );
    await sql(
      `UPDATE MasterLog
       SET endingKey = keys.value ->> 1, naturalKey = keys.value ->> 2,
         isLoaded = EXISTS (SELECT 1 FROM LoadEntry WHERE masterLogId = MasterLog.id)
       FROM json_each(?) keys WHERE MasterLog.id = keys.value ->> 0`,
      [
        JSON.stringify(
          logs.map(({id, logNumber}) => [id, endingKey(logNumber), naturalKey(logNumber)]),
        ),
      ],
    );
    after = logs.at(-1)?.id;
  }
};

// Version 1 stored "None" once for each language in which it was picked.
const joinNones = Object.entries({
  route: 'Route',
  driver: 'Driver',
  captain: 'Captain',
  unit: 'Unit',
}).flatMap(([kind, title]) => {
  const partyKeyed = (key: string) =>
    `(SELECT id FROM Party WHERE kind = '${kind}' AND nameKey = '${key}')`;
  const [english, indonesian] = [partyKeyed('none'), partyKeyed('tidak ada')];
  const areBoth = `${indonesian} AND ${english} IS NOT NULL`;
  return [
    `UPDATE LoadEntry SET ${kind}Id = ${english} WHERE ${kind}Id = ${areBoth}`,
    `UPDATE Preferences SET last${title}Id = ${english} WHERE last${title}Id = ${areBoth}`,
    `DELETE FROM Party WHERE id = ${areBoth}`,
    `UPDATE Party SET nameKey = 'none' WHERE id = ${indonesian}`,
  ];
});

const markLoaded = (isLoaded: 0 | 1, entry: 'OLD' | 'NEW') =>
  `UPDATE MasterLog SET isLoaded = ${isLoaded} WHERE id = ${entry}.masterLogId;`;

export const VERSION_2 = [
  "ALTER TABLE MasterLog ADD COLUMN endingKey TEXT NOT NULL DEFAULT ''",
  "ALTER TABLE MasterLog ADD COLUMN naturalKey TEXT NOT NULL DEFAULT ''",
  // Lets a search reach the loadable logs without walking past the loaded ones. Take back goes by it,
  // and an Add checks it against the unique index, which damage could get past.
  'ALTER TABLE MasterLog ADD COLUMN isLoaded INTEGER NOT NULL DEFAULT 0',
  fillSearchColumns,
  'CREATE INDEX MasterLog_prefix ON MasterLog (isLoaded, logNumber)',
  'CREATE INDEX MasterLog_ending ON MasterLog (isLoaded, endingKey)',
  'CREATE INDEX MasterLog_batch ON MasterLog (importBatchId, isLoaded, volumeTenThousandths)',
  `CREATE TRIGGER LoadEntry_added AFTER INSERT ON LoadEntry BEGIN ${markLoaded(1, 'NEW')} END`,
  `CREATE TRIGGER LoadEntry_deleted AFTER DELETE ON LoadEntry BEGIN ${markLoaded(0, 'OLD')} END`,
  `CREATE TRIGGER LoadEntry_moved AFTER UPDATE OF masterLogId ON LoadEntry
   BEGIN ${markLoaded(0, 'OLD')} ${markLoaded(1, 'NEW')} END`,

  ...joinNones,

  // Version 1 kept the day of the choice but not its hour, so another day's date is asked about anew.
  'ALTER TABLE Preferences DROP COLUMN dateConfirmedOn',
  'ALTER TABLE Preferences ADD COLUMN dateChosenAt INTEGER',
  'ALTER TABLE Preferences ADD COLUMN usesNumberPad INTEGER NOT NULL DEFAULT 0',
];
