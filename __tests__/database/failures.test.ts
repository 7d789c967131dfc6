import {faultOf, manyLogs, openDatabase, toLogs} from '../support/database';

const populated = async () => {
  const database = await openDatabase();
  await database.importLogs(manyLogs(50));
  const session = await database.session();
  const other = await database.session({driver: 'Agus', date: '2027-01-07'});
  await database.prefs.save({...other, dateChosenAt: null, usesNumberPad: false});
  const {entry} = await database.logs.addEntry('L1', session);
  await database.logs.addEntry('L50', session);
  return {...database, session: session, other, entry};
};

const STEP = {fileName: 'revision.csv', mode: 'add', skipped: 0, invalid: 0};
const WRITES = {
  'add import': db => db.importLogs(manyLogs(2500, 'N')),
  'replace import': db => db.importLogs(manyLogs(2500, 'N'), 'replace'),
  'update volumes': db =>
    db.logs.importLogs({
      ...STEP,
      updated: toLogs(manyLogs(2500)).map(log => ({...log, volume: 7})),
    }),
  'remove logs': db => db.logs.importLogs({...STEP, removed: toLogs({L2: 1, L3: 1})}),
  'take back': db => db.logs.takeBack(db.sqlite.db.selectValue('SELECT id FROM ImportBatch')),
  'bring entries back': db =>
    db.logs.importLogs({
      fileName: 'export.csv',
      mode: 'add',
      skipped: 1,
      invalid: 0,
      logs: toLogs(manyLogs(1500, 'N')),
      entries: ['L2', ...Object.keys(manyLogs(1500, 'N'))].map(logNumber => ({
        logNumber,
        session: {
          date: '2027-01-05',
          route: 'Km 9',
          driver: 'Budi',
          captain: 'Eko',
          unit: 'Rakit 3',
        },
      })),
    }),
  'add entry': db => db.logs.addEntry('L2', db.session),
  'edit entry': db =>
    db.logs.editEntry(db.entry.id, {
      logNumber: 'L3',
      session: db.other,
      note: 'split',
      movesUpTo: 9,
    }),
  'delete entry': db => db.logs.deleteEntry(db.entry.id),
  'create party': db => db.parties.findOrCreate('unit', 'Rakit 3'),
  'rename party': db => db.parties.rename(db.session.unit.id, 'BG Sinar 9'),
  'join parties': db => db.parties.join(db.session.driver.id, db.other.driver.id),
  'delete party': db => db.parties.remove(db.other.driver.id),
  'save session': db => db.prefs.save({...db.session, dateChosenAt: 1, usesNumberPad: true}),
};

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  test.each([
    ['one statement fails', (index, failAt) => index === failAt],
    ['its rollback fails too', (index, failAt) => index === failAt || index === failAt + 1],
  ])('changes nothing when %s, wherever that is, and a retry works', async (__, fails) => {
    const database = await populated();
    const {sqlite} = database;
    const before = sqlite.dump();
    const failedAt = [];

    for (let failAt = 0, fault = {}; fault; failAt++) {
      let index = 0;
      sqlite.intercept = sql => {
        if (fails(index++, failAt)) {
          failedAt[failAt] ??= sql;
          throw new Error('disk I/O error');
        }
      };
      fault = await faultOf(write(database));
      sqlite.intercept = null;
      await database.logs.overview();
      expect([fault, sqlite.dump() === before]).toEqual(
        failedAt[failAt] ? [{code: 'failed'}, true] : [undefined, false],
      );
    }
    expect([failedAt[0], failedAt.at(-1)]).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);
  });
});

describe('a full disk', () => {
  const fillDisk = ({db}) =>
    db.exec(`PRAGMA max_page_count = ${db.selectValue('PRAGMA page_count')}`);
  const freeDisk = ({db}) => db.exec('PRAGMA max_page_count = 1000000');

  test.each(['add import', 'replace import'])(
    'leaves everything as it was during %s',
    async name => {
      const database = await populated();
      const before = database.sqlite.dump();
      fillDisk(database.sqlite);
      expect(await faultOf(WRITES[name](database))).toEqual({code: 'disk-full'});
      expect(database.sqlite.dump()).toBe(before);

      freeDisk(database.sqlite);
      expect(await faultOf(WRITES[name](database))).toBeUndefined();
    },
  );

  test('keeps every entry that was confirmed, and no other', async () => {
    const {logs, sqlite, session} = await populated();
    fillDisk(sqlite);
    let next = 2;
    let before;
    let fault;
    while (!fault) {
      before = sqlite.dump();
      fault = await faultOf(logs.addEntry(`L${next++}`, session));
    }
    expect([fault, sqlite.dump()]).toEqual([{code: 'disk-full'}, before]);

    freeDisk(sqlite);
    expect((await logs.addEntry(`L${next - 1}`, session)).figures.session.count).toBe(next);
  });
});

test('100 simultaneous Adds of one log make one entry', async () => {
  const {logs, session} = await populated();
  const faults = await Promise.all(
    Array.from({length: 100}, () => faultOf(logs.addEntry('l9', session))),
  );
  const refusal = {
    code: 'already-loaded',
    logNumber: 'L9',
    entryId: expect.any(String),
    loadedOn: {date: '2027-01-06', unit: 'BG Sinar 8'},
  };
  expect(faults).toEqual([undefined, ...Array(99).fill(refusal)]);
  expect((await logs.totals({search: 'L9'})).count).toBe(1);
});

test('a read during an import sees the old list or the new, never half', async () => {
  const {logs, sqlite, importLogs} = await populated();
  const reads = [logs.overview()];
  sqlite.intercept = async sql => {
    if (/INSERT|DELETE/.test(sql)) {
      reads.push(logs.overview());
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  };
  await importLogs(manyLogs(3500, 'N'), 'replace');
  const seen = (await Promise.all(reads)).map(
    ({logCount, loaded}) => `${logCount}/${loaded.count}`,
  );
  expect(seen).toEqual(['50/2', ...Array(8).fill('3500/0')]);
});
