import {createLoadEntryStore} from '../../components/load-entry/store';
import {today} from '../../models/day';
import {PARTY_KINDS} from '../../models/entities';
import {seededDice} from '../../scripts/support/invented-list';
import {manyLogs, openDatabase} from '../support/database';

const HOUR = 3_600_000;

const named = session => [session.date, ...PARTY_KINDS.map(kind => session[kind].name)].join();

const openStore = async logCount => {
  jest.useFakeTimers({now: new Date(2027, 0, 6, 8), doNotFake: ['setImmediate', 'nextTick']});
  const database = await openDatabase();
  await database.importLogs(manyLogs(logCount));
  const sessions = [];
  for (const names of [{}, {unit: 'Rakit 3'}, {driver: 'Sari'}]) {
    const {route, driver, captain, unit} = await database.session(names);
    sessions.push({route, driver, captain, unit});
  }
  await database.prefs.save({
    ...sessions[0],
    date: today(),
    dateChosenAt: null,
    usesNumberPad: false,
  });
  const outcomes = [];
  const store = createLoadEntryStore(database, outcome => outcomes.push(outcome));
  await store.getState().open();
  return {...database, store, sessions, outcomes};
};

const tick = () => new Promise(setImmediate);
afterEach(() => jest.useRealTimers());

test.each([1, 2, 3, 4])(
  'every number ends as one entry under the session on screen, or one refusal (seed %d)',
  async seed => {
    const {store, sessions, outcomes, logs, sqlite} = await openStore(600);
    const {random, oneOf} = seededDice(seed);
    const state = store.getState;
    const scans = [];
    const pending = [];
    const undone = new Set();
    const start = promise => pending.push(promise.catch(() => {}));
    let answer;
    let chosenAt = -Infinity;
    let lastEntryAt = -Infinity;

    // Writes are slow, and some fail.
    sqlite.intercept = async sql => {
      if (random() < 0.1) {
        await tick();
      }
      if (sql === 'COMMIT' && random() < 0.08) {
        throw new Error('disk I/O error');
      }
    };
    // Figures, rows and a green result always belong to the session above them.
    const strays = [];
    store.subscribe(({preferences, figures, result}) => {
      const shown = [...(figures?.latest ?? []), ...(result?.entry ? [result.entry] : [])];
      strays.push(...shown.filter(entry => !preferences || named(entry) !== named(preferences)));
    });

    const scan = () => {
      const {preferences} = state();
      const submitted = {logNumber: `L${Math.ceil(random() * 700)}`, session: preferences};
      scans.push(submitted);
      start(
        state()
          .submit(submitted)
          .then(isRecorded => {
            submitted.isRecorded = isRecorded;
            lastEntryAt = isRecorded ? Date.now() : lastEntryAt;
          }),
      );
      submitted.waits = !!state().waiting;
      // Another day's date is used without a question only within four hours of its choice or use.
      if (!submitted.waits && preferences.date !== today()) {
        expect(new Date(chosenAt).getDate()).toBe(new Date().getDate());
        expect(Date.now() - Math.max(chosenAt, lastEntryAt)).toBeLessThan(4 * HOUR);
      }
    };
    const answerDate = () => {
      const date = oneOf([today(), state().preferences.date, state().preferences.date, null]);
      chosenAt = date ? Date.now() : chosenAt;
      answer = state()
        .answerDate(date)
        .then(() => {
          // The answer is the date of the scans that waited for it.
          scans
            .filter(({waits}) => waits)
            .forEach(waited =>
              Object.assign(waited, {waits: false, session: {...waited.session, date}}),
            );
        })
        .catch(() => {})
        .finally(() => (answer = undefined));
    };
    const actions = [
      ...Array(12).fill(scan),
      () => start(state().changePreferences(oneOf(sessions))),
      () => {
        const entry = oneOf(state().figures?.latest ?? []);
        return (
          entry &&
          start(
            state()
              .undo(entry)
              .then(() => undone.add(entry.id)),
          )
        );
      },
      async () => {
        await logs.hasLogs();
        await tick();
        jest.setSystemTime(Date.now() + oneOf([0.1, 1, 5, 20]) * HOUR);
      },
      async () => {
        await answer;
        state().close();
        await state().open();
      },
    ];

    for (let step = 0; step < 900; step++) {
      if (state().waiting) {
        // Behind the question only the scanner works, and the way back.
        await oneOf([scan, scan, () => answer || answerDate(), actions.at(-1)])();
      } else {
        await oneOf(actions)();
      }
      if (random() < 0.7) {
        await tick();
      }
    }
    await answer;
    await state().answerDate(null);
    await Promise.all(pending);

    const ofStatus = status => outcomes.filter(outcome => outcome.status === status);
    const added = ofStatus('added').map(({entry}) => entry);
    const line = (logNumber, session) => `${logNumber} ${named(session)}`;
    const recorded = scans.filter(({isRecorded}) => isRecorded);
    expect(added.map(entry => line(entry.logNumber, entry))).toEqual(
      recorded.map(({logNumber, session}) => line(logNumber, session)),
    );
    const stored = await logs.listEntries({}, {limit: 1000});
    expect(stored.reverse()).toEqual(
      added
        .filter(({id}) => !undone.has(id))
        .map(entry => ({...entry, position: expect.any(Number)})),
    );

    const numbersOf = items => items.map(({logNumber}) => logNumber).sort();
    expect(numbersOf(ofStatus('refused'))).toEqual(
      numbersOf(scans.filter(({isRecorded}) => isRecorded === false)),
    );
    expect(added.length + ofStatus('refused').length).toBe(scans.length);
    // A refusal goes only when its log is loaded, or taken off, after it.
    const stillShown = outcomes.filter(
      (outcome, at) =>
        outcome.status === 'refused' &&
        !outcomes.slice(at).some(later => later.entry?.logNumber === outcome.logNumber),
    );
    const isTrue = ({logNumber, reason}) =>
      reason.error?.fault.entryId === stored.find(entry => entry.logNumber === logNumber)?.id;
    await state().open();
    expect(state().refusals).toEqual(stillShown.filter(isTrue).reverse());

    expect(strays).toEqual([]);
    await state().readFigures();
    expect(state().figures).toEqual(await logs.sessionFigures(state().preferences));
    const reasons = ofStatus('refused').map(({reason}) => reason.error?.fault.code ?? reason);
    expect(new Set(reasons)).toEqual(
      new Set(['already-loaded', 'log-not-found', 'failed', 'dateUnanswered']),
    );
    expect(undone.size).toBeGreaterThan(5);
  },
);

test('the figures follow an Undo, and are never those of the session before', async () => {
  const {store, sessions} = await openStore(3);
  const adding = store.getState().submit({logNumber: 'L1'});
  const changing = store.getState().changePreferences(sessions[1]);
  await adding;
  expect(store.getState()).toMatchObject({figures: null, result: null});
  await changing;

  await store.getState().submit({logNumber: 'L2'});
  await store.getState().undo(store.getState().figures.latest[0]);
  expect(store.getState().figures.session).toEqual({count: 0, volume: 0});
});

test('a change that cannot be saved is taken back', async () => {
  const {store, sessions, sqlite} = await openStore(3);
  sqlite.failNext(/INTO Preferences/);
  await expect(store.getState().changePreferences(sessions[1])).rejects.toThrow('failed');
  expect(store.getState().preferences.unit.name).toBe('BG Sinar 8');
});

test('a refusal goes when its log has since been loaded on another screen', async () => {
  const {store, logs, importLogs} = await openStore(3);
  const session = store.getState().preferences;
  await Promise.all(
    ['L1', 'L1', 'X1', 'X2'].map(logNumber => store.getState().submit({logNumber})),
  );
  jest.advanceTimersByTime(60_000);
  await importLogs({X1: 1, X2: 1});
  await logs.addEntry('X1', session);
  await store.getState().open();
  expect(store.getState().refusals.map(({logNumber}) => logNumber)).toEqual(['X2', 'L1']);
});

describe('“already loaded” lasts as long as that entry', () => {
  const refusalsAfter = async change => {
    const context = await openStore(3);
    const state = context.store.getState;
    await Promise.all(['L1', 'L1'].map(logNumber => state().submit({logNumber})));
    jest.advanceTimersByTime(60_000);
    await change({...context, state, entry: state().figures.latest[0]});
    await state().open();
    return state().refusals.map(({reason}) => reason.error.fault.loadedOn.unit);
  };
  const edit = ({logs, entry}, change) =>
    logs.editEntry(entry.id, {logNumber: 'L1', session: entry, note: '', ...change});

  test.each([
    ['a delete', [], ({logs, entry}) => logs.deleteEntry(entry.id)],
    ['Replace all', [], ({importLogs}) => importLogs({L1: 1}, 'replace')],
    ['a change of its log', [], context => edit(context, {logNumber: 'L2'})],
    ['a note', ['BG Sinar 8'], context => edit(context, {note: 'split'})],
    [
      'a join',
      ['Rakit 3'],
      ({parties, sessions}) => parties.join(sessions[0].unit.id, sessions[1].unit.id),
    ],
    ['a clock set back', ['BG Sinar 8'], () => jest.setSystemTime(Date.now() - HOUR)],
  ])('after %s, it names %j', async (_, units, change) =>
    expect(await refusalsAfter(change)).toEqual(units),
  );
});

describe('yesterday’s date, kept at 00:10', () => {
  const at = (hour, minute) => jest.setSystemTime(new Date(2027, 0, 7, hour, minute));
  const isAskedAt715 = async meanwhile => {
    const context = await openStore(3);
    const state = context.store.getState;
    at(0, 10);
    await state().answerDate('2027-01-06');
    at(3, 30);
    await meanwhile({...context, state});
    at(7, 15);
    state().checkDate();
    return !!state().waiting;
  };
  const record = ({state}) => state().submit({logNumber: 'L1'});
  const reopening = work => async context => work(context).then(context.state().open);
  const takeInExport = ({logs}) =>
    logs.importLogs({
      ...{fileName: 'export.csv', mode: 'add', skipped: 0, invalid: 0},
      entries: [
        {
          logNumber: 'L2',
          session: {date: '2027-01-06', route: 'a', driver: 'b', captain: 'c', unit: 'd'},
        },
      ],
    });

  test.each([
    ['an entry at 03:30', false, record],
    ['that entry and a restart', false, reopening(record)],
    [
      'that entry and a new truck',
      true,
      async context =>
        record(context).then(() => context.state().changePreferences(context.sessions[1])),
    ],
    ['only an export taken in at 03:30', true, reopening(takeInExport)],
  ])('after %s, is asked about at 07:15: %s', async (_, isAsked, meanwhile) =>
    expect(await isAskedAt715(meanwhile)).toBe(isAsked),
  );
});
