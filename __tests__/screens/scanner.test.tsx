import {act, fireEvent, renderHook, screen} from '@testing-library/react-native';
import {ServicesContext} from '../../components/app/services-context';
import {useRead} from '../../components/app/use-read';
import {seededDice} from '../../scripts/support/invented-list';
import {
  deliverEvents,
  expectSession,
  prepare,
  see,
  settle,
  startApp,
  storedEntries,
  tap,
  type,
} from '../support/app';
import {manyLogs} from '../support/database';
import {nativeInput} from '../support/phone';

// Every number from 1 to 999 is a log, so two that run together would load a wrong one.
const openLoadEntry = async () => {
  await prepare(manyLogs(999, ''));
  await startApp();
  await tap('Load Entry');
  nativeInput.applyWrites();
};

test.each([1, 2, 3])(
  'a burst of scans is recorded in order, however the two threads interleave (seed %d)',
  async seed => {
    await openLoadEntry();
    const {random} = seededDice(seed);
    const scans = ['1', '1', '11', '12', '3', '123', '1234', '4'];
    scans.push(...Array.from({length: 50}, () => String(Math.ceil(random() ** 3 * 1200))));

    for (const key of `${scans.join('\n')}\n`) {
      nativeInput.press(key);
      if (random() < 0.5) {
        await deliverEvents();
      }
      if (random() < 0.5) {
        nativeInput.applyWrites();
      }
    }
    await deliverEvents();
    await settle();

    expect(nativeInput.dropped).toBeGreaterThan(10);
    expect(storedEntries()).toEqual([...new Set(scans.filter(scan => scan <= 999))]);
  },
);

test('an input that drops every clear still gives each number once', async () => {
  await openLoadEntry();
  for (const key of '12\n3\n\n45\n12\n6\n') {
    nativeInput.press(key);
    await deliverEvents();
  }
  await expectSession(4, '4.01');
  expect([nativeInput.shown(), storedEntries()]).toEqual(['12345126', ['12', '3', '45', '6']]);
});

test('a refused number that is tried again does not join the next scan', async () => {
  await openLoadEntry();
  for (const key of '5\n5\n') {
    nativeInput.press(key);
    await deliverEvents();
  }
  await type('');
  expect(nativeInput.shown()).toBe('5');

  nativeInput.press('\n');
  nativeInput.moveCaret(nativeInput.text.length);
  nativeInput.press('7');
  await deliverEvents();
  await type('\n');
  expect(storedEntries()).toEqual(['5', '7']);
});

test.each([
  ['works', true],
  ['is dropped', false],
])(
  'a scanner that inserts whole numbers is never guessed at, when the clear %s',
  async (_, works) => {
    await openLoadEntry();
    for (const scan of ['1', '12', '123', '3', '33']) {
      nativeInput.insert(scan);
      nativeInput.press('\n');
      await deliverEvents();
      if (works) {
        nativeInput.applyWrites();
      }
    }
    await settle();
    expect(storedEntries()).toEqual(['1', '12', '123', '3', '33']);
  },
);

test('where the mark is gone and either reading could be right, the text is handed back', async () => {
  await openLoadEntry();
  for (const scan of ['12', '123']) {
    // As a scanner that replaces the field's whole text.
    Object.assign(nativeInput, {from: 0, to: nativeInput.text.length});
    nativeInput.insert(scan);
    await type('\n');
  }
  await see(/two numbers may have run together/);
  expect([nativeInput.shown(), storedEntries()]).toEqual(['123', ['12']]);

  await type('\n');
  expect(storedEntries()).toEqual(['12', '123']);
});

test('Tab ends a scan, as a key or as text', async () => {
  await openLoadEntry();
  await type('1\t2\t');
  nativeInput.insert('3\t4\r\n5');
  await type('6');
  await fireEvent(screen.getByLabelText('Log number'), 'keyPress', {
    nativeEvent: {key: 'Tab'},
    preventDefault() {},
  });
  await type('');
  expect([nativeInput.shown(), storedEntries()]).toEqual(['', ['1', '2', '3', '4', '56']]);
});

test.each([true, false])(
  'a scan replaces a tapped suggestion (the fill arrives: %s)',
  async arrives => {
    await openLoadEntry();
    await type('1');
    await tap(/^10,/);
    if (!arrives) {
      nativeInput.press('1');
    }
    await type(arrives ? '11\n' : '1\n');
    expect(storedEntries()).toEqual(['11']);
  },
);

test('suggestions for an older keystroke never replace newer ones', async () => {
  const answers = [];
  const services = {until: () => {}};
  const slowRead = () => () => new Promise(resolve => answers.push(resolve));
  const {result, rerender} = await renderHook(({read}) => useRead(read), {
    initialProps: {read: slowRead()},
    wrapper: ({children}) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await rerender({read: slowRead()});
  await act(async () => answers[1]('newer'));
  await act(async () => answers[0]('older'));
  expect(result.current.data).toBe('newer');
});
