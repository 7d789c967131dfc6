import {screen} from '@testing-library/react-native';
import {seededDice} from '../../scripts/support/invented-list';
import {formatDay} from '../../translation/dates';
import {
  goBack,
  inside,
  pickParty,
  prepare,
  settle,
  startApp,
  tap,
  tapId,
  type,
} from '../support/app';
import {manyLogs} from '../support/database';
import {storage} from '../support/phone';

afterEach(() => jest.useRealTimers());

// The store has a longer run of its own. This one goes through the field, the rows and the dialogs.
test.each([1, 2])('a random day on the screen loses no scan (seed %d)', async seed => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, 8),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
    ],
  });
  const {logs} = await prepare(manyLogs(899, ''));
  await startApp();
  await tap('Load Entry');
  const {random, oneOf} = seededDice(seed);
  const expected = [];
  let refusals = 0;
  let next = 100;

  const onScreen = () =>
    inside('session')
      .getAllByText(/./)
      .map(({children}) => children.join(''))
      .join(' ');
  const answerQuestion = async () => {
    if (screen.queryByText('Which date?')) {
      await tap(oneOf(['Use today', /^Keep/]));
    }
  };
  const recording = submit => async () => {
    const logNumber = String(next++);
    await submit(logNumber);
    await answerQuestion();
    expected.unshift(`${logNumber} ${onScreen()}`);
  };
  const refusing = submit => async () => {
    await submit();
    await answerQuestion();
    refusals++;
  };
  const changing = change => async () => {
    await tap('Change');
    await change();
    await tap('Done');
  };
  const actions = [
    recording(logNumber => type(`${logNumber}\n`)),
    recording(logNumber => type(`${logNumber}\t`)),
    recording(async logNumber => {
      await type(logNumber);
      await tap(`Add ${logNumber}`);
    }),
    recording(async logNumber => {
      await type('89');
      await tap(/^891,/);
      await type(`${logNumber}\n`);
    }),
    recording(async logNumber => {
      storage.sqlite.intercept = () => new Promise(setImmediate);
      await type(`${logNumber}\n`);
      storage.sqlite.intercept = null;
      await logs.hasLogs();
      await settle();
    }),
    refusing(() => type('X\n')),
    refusing(() => {
      storage.sqlite.failNext(/INSERT INTO LoadEntry/);
      return type('898\n');
    }),
    changing(() => pickParty(oneOf(['unit', 'driver']), oneOf(['One', 'Two']))),
    changing(async () => {
      await tapId('pick-driver');
      await tap('Cancel');
    }),
    async () => {
      const [logNumber] = expected[0]?.split(' ') ?? [];
      if (screen.queryByRole('button', {name: `Undo ${logNumber}`})) {
        await tap(`Undo ${logNumber}`);
        await tapId('confirm');
        expected.shift();
      }
    },
    () => jest.setSystemTime(Date.now() + oneOf([5, 20]) * 3_600_000),
    async () => {
      await goBack();
      await tap('Load Entry');
      await answerQuestion();
    },
  ];
  for (const action of [...actions, ...actions, ...actions].sort(() => random() - 0.5)) {
    await action();
  }

  const stored = await logs.listEntries({}, {limit: 100});
  expect(
    stored.map(
      e => `${e.logNumber} ${e.unit.name} ${formatDay(e.date)} · Km 12 · ${e.driver.name} · Hasan`,
    ),
  ).toEqual(expected);
  expect(screen.getByTestId('refusal-count')).toHaveTextContent(String(refusals));
});
