import {sessionFilter} from '../../models/session';
import {faultOf, manyLogs, openDatabase} from '../support/database';

const plansOf = async work => {
  const database = await openDatabase();
  await database.importLogs(manyLogs(100));
  const session = await database.session();
  await database.logs.addEntry('L1', session);

  const steps = [];
  database.sqlite.intercept = (sql, params) => {
    const plan = database.sqlite.db.selectObjects(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...plan.map(({detail}) => detail));
  };
  await work(database.logs, session);
  return steps;
};

test.each([
  [
    'an Add',
    (logs, session) => logs.addEntry('L2', session),
    'COVERING INDEX LoadEntry_session (unitId=? AND date=? AND routeId=?',
  ],
  [
    'a refused Add',
    (logs, session) => faultOf(logs.addEntry('L1', session)),
    'LoadEntry_masterLogId (masterLogId=?)',
  ],
  [
    'the unit’s total',
    (logs, session) => logs.sessionFigures(session),
    'COVERING INDEX LoadEntry_session (unitId=?)',
  ],
  [
    'the session’s latest entries',
    (logs, session) => logs.listEntries(sessionFilter(session), {limit: 20}),
    'LoadEntry_session',
  ],
])('%s scans no table', async (_, work, index) => {
  const steps = await plansOf(work);
  expect(steps.filter(step => /^SCAN (?!json_each)/.test(step))).toEqual([]);
  expect(steps).toContainEqual(expect.stringContaining(index));
});

test('a keystroke reads short index ranges, and no table', async () => {
  const steps = await plansOf(logs => logs.suggest('L1', 10));
  const ranges = [
    'MasterLog_prefix (isLoaded=? AND <expr>>?)',
    'MasterLog_prefix (isLoaded=? AND <expr>=? AND logNumber>? AND logNumber<?)',
    'MasterLog_ending (isLoaded=? AND endingKey>? AND endingKey<?)',
  ].map(range => `SEARCH MasterLog USING COVERING INDEX ${range}`);
  expect([
    ...new Set(steps.filter(step => /^(SCAN|SEARCH) (MasterLog|m|e|unit)\b/.test(step))),
  ]).toEqual([
    'SEARCH MasterLog USING COVERING INDEX MasterLog_logNumber (logNumber=?)',
    ...ranges,
    'SEARCH m USING PRIMARY KEY (id=?)',
    'SEARCH e USING INDEX LoadEntry_masterLogId (masterLogId=?) LEFT-JOIN',
    'SEARCH unit USING PRIMARY KEY (id=?) LEFT-JOIN',
  ]);
  // Each range is cut at its limit in the index's own order, never sorted whole.
  expect(steps.filter((_, at) => ranges.includes(steps[at - 1])).join()).not.toContain(
    'FOR ORDER BY',
  );
});
