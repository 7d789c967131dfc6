// The full soak: RELOADS=100 npx playwright test reloads. SEED gives other moments.
import loadSqlite from '@sqlite.org/sqlite-wasm';
import fc from 'fast-check';
import {changeDatabase} from './support/pool';
import {expect, numberedList, range, test, totalOf} from './support/test';

const RELOADS = Number(process.env.RELOADS ?? 16);
const SEED = Number(process.env.SEED ?? 1);
const LOADED = 20_000;
const BATCH = 3000;

/** Scanning them would take too long, so every other log gets a copy of the one entry. */
const loadEveryLog = async content => {
  const {capi, oo1} = await loadSqlite();
  capi.sqlite3_js_posix_create_file('/copy', new Uint8Array(content));
  const db = new oo1.DB('/copy');
  db.exec(`
    INSERT INTO LoadEntry
      (id, masterLogId, logNumber, date, routeId, driverId, captainId, unitId, createdAt, updatedAt)
    SELECT m.id, m.id, m.logNumber, date, routeId, driverId, captainId, unitId, updatedAt, updatedAt
    FROM MasterLog m JOIN LoadEntry e ON e.masterLogId <> m.id`);
  return capi.sqlite3_js_db_export(db);
};

test('reloads at random moments of an export and an import lose nothing', async ({page, clerk}) => {
  test.setTimeout(180_000 + RELOADS * 30_000);
  await clerk.importList(numberedList(LOADED, 'A'));
  await clerk.startSession();
  await clerk.scan('A1');
  await clerk.expectSession(1, totalOf([1]));
  await changeDatabase(page, loadEveryLog);
  await page.goto('/');

  // Each starts its work, and gives a way to wait for its end.
  const startExport = async () => {
    await clerk.tap('Recap');
    await clerk.tap('Export');
    return () => page.waitForEvent('download');
  };
  let batches = 0;
  const startImport = async () => {
    await clerk.startImport(numberedList(BATCH, `B${++batches}-`));
    return () => clerk.byId('import-summary').waitFor();
  };

  const jobs = [];
  for (const start of [startExport, startImport]) {
    const finish = await start();
    const began = Date.now();
    await finish();
    jobs.push({start, duration: Date.now() - began});
    await page.reload();
  }

  const total = totalOf(range(1, LOADED));
  let logCount = LOADED + BATCH;
  let interrupted = 0;
  const percents = fc.sample(fc.noBias(fc.nat(120)), {seed: SEED, numRuns: RELOADS});
  for (const [round, percent] of percents.entries()) {
    const {start, duration} = jobs[round % jobs.length];
    await start();
    await page.waitForTimeout((duration * percent) / 100);
    const isConfirmed = await clerk.byId('import-summary').isVisible();
    await page.reload();

    const found = Number(await clerk.byId('home-log-count').textContent());
    const allowed = [
      ...(isConfirmed ? [] : [logCount]),
      ...(start === startImport ? [logCount + BATCH] : []),
    ];
    expect(allowed).toContain(found);
    await clerk.expectHome(found, LOADED, total);
    interrupted += Number(start === startImport && found === logCount);
    logCount = found;
  }
  console.log(`${RELOADS} reloads, of which ${interrupted} undid an import`);
  expect(interrupted).toBeGreaterThan(0);
});
