import {createHash} from 'node:crypto';
import {DamageError} from '../../models/errors';
import {PARTY_KINDS} from '../../models/entities';
import {LOST_NAME, readEntries} from '../../models/recap-files';
import {seededDice} from '../../scripts/support/invented-list';
import {openRepositories} from '../../services/database';
import {rescueEntries} from '../../services/database/rescue';
import {contentOf, createSqlite, manyLogs, openDatabase, sqliteOnFile} from '../support/database';

// A phone's. The browser's pages are twice as large.
const PAGE = 4096;
const SEED = process.env.SEED ?? 'timber';
const VOLUMES = manyLogs(450, 'A-');
const NUMBERS = Object.keys(VOLUMES);
const LOADED = NUMBERS.filter((_, index) => index % 3 !== 0);
const LEFT = NUMBERS.filter((_, index) => index % 3 === 0);

const noise = (page, length) =>
  createHash('shake128', {outputLength: length}).update(`${SEED} ${page}`).digest();

const pageOf = (file, page) => file.subarray(page * PAGE, (page + 1) * PAGE);

const DAMAGE = {
  zeroed: (file, page) => pageOf(file, page).fill(0),
  'overwritten with noise': (file, page) => pageOf(file, page).set(noise(page, PAGE)),
  'half zeroed': (file, page) => pageOf(file, page).fill(0, PAGE / 2),
  'overwritten in one sector': (file, page) => pageOf(file, page).set(noise(page, 512), PAGE - 512),
};

let whole;
let session;
let pages;
const recorded = new Map();

beforeAll(async () => {
  const sqlite = createSqlite();
  sqlite.db.exec(`PRAGMA page_size = ${PAGE}`);
  const database = await openDatabase(sqlite);
  // The list that is replaced leaves free pages behind.
  await database.importLogs(manyLogs(850, 'OLD-'));
  await database.importLogs(VOLUMES, 'replace');
  for (const [index, logNumber] of LOADED.entries()) {
    const names = {
      route: 'Km 12',
      driver: `Driver ${index % 7}`,
      captain: 'Hasan',
      unit: `Barge ${index % 3}`,
    };
    const date = `2027-01-0${1 + (index % 5)}`;
    session = await database.session({date, ...names});
    await database.logs.addEntry(logNumber, session);
    // As if earlier entries had been deleted, so that the rescue has to find where they start.
    sqlite.db.exec('UPDATE LoadEntry SET position = 1850 WHERE position = 1');
    recorded.set(logNumber, {logNumber, volume: VOLUMES[logNumber], date, note: null, ...names});
  }
  whole = contentOf(sqlite);
  const owners = new Map(
    sqlite.db.selectArrays("SELECT pageno - 1, name || ' ' || pagetype FROM dbstat"),
  );
  pages = Array.from({length: whole.length / PAGE}, (_, page) => owners.get(page) ?? 'free');
});

const sumOf = numbers => numbers.reduce((sum, logNumber) => sum + VOLUMES[logNumber], 0);
const spread = (numbers, step) => numbers.filter((_, index) => index % step === 0);

const expectToWork = async ({logs}) => {
  const added = spread(LEFT, 30);
  for (const logNumber of added) {
    const {entry} = await logs.addEntry(logNumber, session);
    expect(entry).toMatchObject({logNumber, volume: VOLUMES[logNumber]});
  }
  for (const logNumber of spread(LOADED, 60)) {
    await expect(logs.addEntry(logNumber, session)).rejects.toThrow('already-loaded');
  }
  expect(await logs.overview()).toMatchObject({
    logCount: NUMBERS.length,
    loaded: {count: LOADED.length + added.length, volume: sumOf([...LOADED, ...added])},
  });
};

/** What was rescued is true, in order and there once. Gives the number of entries that are whole. */
const checkRescued = entries => {
  const numbers = new Set(entries.map(({logNumber}) => logNumber));
  expect(entries.map(({logNumber}) => logNumber)).toEqual(LOADED.filter(n => numbers.has(n)));
  const changes = entries.map(entry =>
    Object.entries(entry).filter(([key, value]) => value !== recorded.get(entry.logNumber)[key]),
  );
  expect(changes.flat().filter(([, value]) => value !== null && value !== LOST_NAME)).toEqual([]);
  return changes.filter(changed => changed.length === 0).length;
};

/** Starts on a damaged file. Gives what the rescue found, or nothing if the app works as ever. */
const startOn = async content => {
  const sqlite = sqliteOnFile(content);
  try {
    await expectToWork(await openRepositories(async () => sqlite));
    return undefined;
  } catch (error) {
    if (!(error instanceof DamageError)) {
      throw error;
    }
    const {entries} = await rescueEntries(sqlite);
    expect(sqlite.bytes().equals(content)).toBe(true);
    return {count: entries.length, whole: checkRescued(entries)};
  } finally {
    sqlite.db.close();
  }
};

const damaged = (damage, ...places) => {
  const content = Buffer.from(whole);
  places.forEach(page => damage(content, page));
  return content;
};
const pagesOf = owner => [...pages.keys()].filter(page => pages[page] === owner);
const rowsOn = leaves => leaves.reduce((sum, page) => sum + pageOf(whole, page).readUInt16BE(3), 0);
const ALL = {count: LOADED.length, whole: LOADED.length};

test.each(Object.entries(DAMAGE))(
  'with any one page %s, the app works or the rescue finds every entry',
  async (_, damage) => {
    for (const [page, owner] of pages.entries()) {
      const rescued = await startOn(damaged(damage, page));
      // Without the schema nothing can be found, and only the copy of the file is left.
      if (rescued && !owner.startsWith('sqlite_schema')) {
        expect({page, owner, ...rescued}).toEqual({page, owner, ...ALL});
      }
    }
  },
);

test('with both copies damaged, only the entries on the damaged pages are lost', async () => {
  const leaves = pagesOf('LoadEntry leaf');
  const places = [leaves[3], leaves[12], leaves.at(-1), ...pagesOf('LoadEntry_session internal')];
  const lost = rowsOn(places.slice(0, 3));
  expect(await startOn(damaged(DAMAGE.zeroed, ...places))).toEqual({
    count: LOADED.length - lost,
    whole: LOADED.length - lost,
  });
});

test('a volume that damage has turned into zero is left out, not rescued as zero', async () => {
  const content = damaged(DAMAGE.zeroed, ...pagesOf('MasterLog_batch internal'));
  const volume = Buffer.alloc(2);
  volume.writeUInt16BE(VOLUMES['A-200']);
  const volumeAt = content.indexOf(Buffer.concat([Buffer.from('A-200'), volume])) + 'A-200'.length;
  content.fill(0, volumeAt, volumeAt + 30);
  const {entries} = await rescueEntries(sqliteOnFile(content));
  expect(entries).toContainEqual({...recorded.get('A-200'), volume: null});
});

test('a file that is cut short gives up every entry that is left in it', async () => {
  const leaves = pagesOf('LoadEntry leaf');
  for (const end of [...spread(leaves, 4), pages.length - 1]) {
    const {count} = await startOn(whole.subarray(0, (end + 0.5) * PAGE));
    expect(count).toBeGreaterThanOrEqual(rowsOn(leaves.filter(page => page < end)));
  }
});

// The half-zeroed page is the one that SQLite reads without complaint.
test.each(['half zeroed', 'overwritten with noise'])(
  'with any one page %s while the app runs, no Add confirms a wrong log or one twice',
  async kind => {
    const faults = new Set();
    for (const [page, owner] of pages.entries()) {
      const sqlite = sqliteOnFile(whole);
      const {logs} = await openRepositories(async () => sqlite);
      DAMAGE[kind](sqlite.bytes(), page);
      // Otherwise SQLite would go on from the good pages in its cache.
      sqlite.db.exec('PRAGMA shrink_memory');
      for (const logNumber of spread(NUMBERS, 23)) {
        const result = await logs.addEntry(logNumber, session).catch(error => error);
        if (result instanceof DamageError) {
          break;
        }
        const {entry, fault} = result;
        if (entry && (entry.logNumber !== logNumber || entry.volume !== VOLUMES[logNumber])) {
          faults.add(`${owner}: a wrong log`);
        } else if (entry ? recorded.has(logNumber) : fault.code === 'failed') {
          faults.add(`${owner}: ${entry ? 'a log twice' : 'not told as damage'}`);
        }
      }
      sqlite.db.close();
    }
    expect([...faults]).toEqual([]);
  },
);

describe('an index that disagrees with its table, since the start', () => {
  /** Opens the file with `text` overwritten, in this table or index only. */
  const openChanged = async (owner, text, changed) => {
    const sqlite = sqliteOnFile(whole);
    const repos = await openRepositories(async () => sqlite);
    const content = sqlite.bytes();
    const page = pages
      .flatMap((name, at) => (name === `${owner} leaf` ? [pageOf(content, at)] : []))
      .find(bytes => bytes.includes(text));
    while (page.includes(text)) {
      page.write(changed, page.indexOf(text));
    }
    sqlite.db.exec('PRAGMA shrink_memory');
    return repos;
  };
  const idOf = logNumber =>
    sqliteOnFile(whole).db.selectValue('SELECT id FROM MasterLog WHERE logNumber = ?', logNumber);

  test('confirms no other number than the one asked for', async () => {
    const {logs} = await openChanged('MasterLog_logNumber', idOf('A-100'), idOf('A-1'));
    await expect(logs.addEntry('A-100', session)).rejects.toThrow(DamageError);
  });

  test.each([
    ['Home', logs => logs.overview()],
    ['the recap', logs => logs.recap('driver', {})],
  ])('gives %s no total that lacks a log', async (_, read) => {
    const {logs} = await openChanged('MasterLog', idOf('A-101'), `${idOf('A-101').slice(0, -1)}~`);
    await expect(read(logs)).rejects.toThrow(DamageError);
  });

  test.each([
    ['driver', 'LoadEntry'],
    ['unit', 'LoadEntry_session'],
  ])('gives no export by %s that lacks an entry', async (groupBy, owner) => {
    const {logs} = await openChanged(owner, session.captain.id, 'x');
    await expect(logs.recap(groupBy, {}).then(recap => readEntries(logs, recap))).rejects.toThrow(
      DamageError,
    );
  });

  test('lets no log be loaded twice', async () => {
    const {logs} = await openChanged('LoadEntry_masterLogId', idOf('A-101'), idOf('A-100'));
    await expect(logs.addEntry('A-101', session)).rejects.toThrow(DamageError);
  });
});

test('after the first sign of damage it is reported once, and no statement runs', async () => {
  const sqlite = sqliteOnFile(whole);
  const onDamage = jest.fn();
  const {logs} = await openRepositories(async () => sqlite, {onDamage});
  sqlite.failNext(/COMMIT/, 'database disk image is malformed');
  const queued = LEFT.slice(0, 3).map(logNumber => logs.addEntry(logNumber, session));
  const results = await Promise.allSettled([...queued, logs.overview()]);

  expect(onDamage.mock.calls).toEqual([[expect.any(DamageError)]]);
  expect(results.map(({reason}) => reason)).toEqual(Array(4).fill(onDamage.mock.lastCall[0]));
  expect(sqlite.bytes().equals(whole)).toBe(true);
});

test('after a flipped bit or a zeroed sector, either the start is refused or every figure is right', async () => {
  const {between} = seededDice(22);
  const total = {count: LOADED.length, volume: sumOf(LOADED)};
  const outcomes = new Set();
  for (let round = 0; round < Number(process.env.FLIPS ?? 300); round++) {
    const content = Buffer.from(whole);
    const at = between(0, whole.length - 1);
    if (round % 3 === 0) {
      content.fill(0, at - (at % 512), at - (at % 512) + 512);
    } else {
      // eslint-disable-next-line no-bitwise
      content[at] ^= 1 << between(0, 7);
    }
    const sqlite = sqliteOnFile(content);
    try {
      const {logs} = await openRepositories(async () => sqlite);
      const recap = await logs.recap(PARTY_KINDS[round % 4], {});
      const entries = (await readEntries(logs, recap)).flat();
      expect([await logs.overview(), recap.total, entries.length]).toEqual([
        {logCount: NUMBERS.length, loaded: total},
        total,
        total.count,
      ]);
      expect(entries).toMatchObject(entries.map(({logNumber}) => recorded.get(logNumber)));
      outcomes.add('right');
    } catch (error) {
      expect({round, error}).toEqual({round, error: expect.any(DamageError)});
      outcomes.add('damaged');
    }
    sqlite.db.close();
  }
  expect(outcomes.size).toBe(2);
});

test('an index with several bad leaves still gives the entries on its good ones', async () => {
  const [table, index] = [pagesOf('LoadEntry leaf'), pagesOf('LoadEntry_session leaf')];
  const [badRows, badKeys] = [
    [table[3], table[12]],
    [index[1], index[6], index.at(-2)],
  ];
  const isOn = (leaves, id) => leaves.some(page => pageOf(whole, page).includes(id));
  const lost = sqliteOnFile(whole)
    .db.selectValues('SELECT masterLogId FROM LoadEntry')
    .filter(id => isOn(badRows, id) && isOn(badKeys, id));
  const {entries, count} = await rescueEntries(
    sqliteOnFile(damaged(DAMAGE.zeroed, ...badRows, ...badKeys)),
  );
  expect(count).toBe(LOADED.length);
  expect(lost.length).toBeLessThan(rowsOn(badRows) / 2);
  // Reaching a leaf's neighbour may take a step through it.
  expect(checkRescued(entries)).toBeGreaterThanOrEqual(count - lost.length - 1);
});

test('a reference that leads nowhere is damage, on sound pages too', async () => {
  const sqlite = sqliteOnFile(whole);
  sqlite.db.exec(
    "PRAGMA foreign_keys = OFF; UPDATE LoadEntry SET driverId = 'x' WHERE position = 1900",
  );
  await expect(openRepositories(async () => sqlite)).rejects.toThrow(DamageError);
});
