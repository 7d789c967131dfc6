import {fireEvent, screen} from '@testing-library/react-native';
import {expectFigures, fill, prepare, see, settle, startApp, tapId} from '../support/app';
import {manyLogs} from '../support/database';

const openLogsLeft = async (logs, loaded) => {
  await prepare(logs, {loaded});
  await startApp();
  await tapId('left-open');
};

test('Home opens the logs that are left, whose search also knows loaded and unknown ones', async () => {
  await openLogsLeft({'LG-10': 10_050, 'LG-9': 21_000, 'LG-77': 5000}, ['LG-77']);
  await expectFigures({'left-count': 2, 'left-volume': '3.11'});
  expect((await screen.findAllByText(/^LG/)).map(({children}) => children.join(''))).toEqual([
    'LG-9',
    'LG-10',
  ]);

  await fill('Search log number', '77');
  await see('loaded, BG Sinar 8');
  await fill('Search log number', '78');
  await see('Not in the list');
});

test.each(['', 'a13'])('scrolling reaches the last log, with the search %j', async search => {
  await openLogsLeft(manyLogs(250, '1903A13-'), []);
  await fill('Search log number', search);
  const list = () => screen.root.queryAll(({props}) => props.data)[0];
  for (const length of [50, 100, 200, 250, 250]) {
    expect(list().props.data).toHaveLength(length);
    await fireEvent(list(), 'endReached');
    await settle();
  }
});

test('with everything loaded, it says so', async () => {
  await openLogsLeft({A1: 1}, ['A1']);
  await see('No logs left');
  await expectFigures({'left-count': 0, 'left-volume': '0.00'});
});
