import {act, renderHook} from '@testing-library/react-native';
import {ServicesContext} from '../../components/app/services-context';
import {useRead} from '../../components/app/use-read';
import {seededRandom} from '../../scripts/support/invented-list';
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
};

afterEach(() => jest.restoreAllMocks());
const freezeClock = () => jest.spyOn(Date, 'now').mockReturnValue(Date.now());

test.each([1, 2, 3])(
  'a burst of scans is recorded in order, however the two threads interleave (seed %d)',
  async seed => {
    await openLoadEntry();
    freezeClock();
    const random = seededRandom(seed * 104_729);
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
  freezeClock();
  for (const key of '12\n3\n\n45\n12\n6\n') {
    nativeInput.press(key);
    await deliverEvents();
  }
  await expectSession(4, '4.01');
  expect([nativeInput.text, storedEntries()]).toEqual(['12345126', ['12', '3', '45', '6']]);
});

test('a refused number that is tried again does not join the next scan', async () => {
  await openLoadEntry();
  freezeClock();
  for (const key of '5\n5\n') {
    nativeInput.press(key);
    await deliverEvents();
  }
  await type('');
  expect(nativeInput.text).toBe('5');

  nativeInput.press('\n');
  nativeInput.from = 1;
  nativeInput.press('7');
  await deliverEvents();
  await type('\n');
  expect(storedEntries()).toEqual(['5', '7']);
});

test('text that may be a paste or a dropped clear is handed back, not guessed at', async () => {
  await openLoadEntry();
  await type('12\n');
  freezeClock().mockReturnValue(Date.now() + 5000);
  nativeInput.insert('123');
  await type('\n');
  await see(/two numbers may have run together/);
  expect([nativeInput.text, storedEntries()]).toEqual(['123', ['12']]);

  await type('\n');
  expect(storedEntries()).toEqual(['12', '123']);
});

test('where the phone reports the clear, a scanner that inserts whole numbers needs no question', async () => {
  await openLoadEntry();
  for (const scan of ['12', '123']) {
    nativeInput.insert(scan);
    await type('\n');
    nativeInput.moveCaret(0);
  }
  expect(storedEntries()).toEqual(['12', '123']);
});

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
