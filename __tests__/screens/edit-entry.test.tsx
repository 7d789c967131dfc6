import {screen, userEvent} from '@testing-library/react-native';
import {
  fill,
  goBack,
  pickParty,
  prepare,
  see,
  startApp,
  storedEntries,
  tap,
  tapId,
} from '../support/app';
import {manyLogs} from '../support/database';
import {holdNext} from '../support/importing';
import {importInto} from '../support/lists';

const units = () =>
  storedEntries('logNumber || (SELECT substr(name, 1, 1) FROM Party WHERE id = unitId)').join(' ');

/** L1 to L5 on the barge with another phone's L8 among them, then L6 on a raft, and L7 on the barge. */
const editSecond = async () => {
  const database = await prepare(manyLogs(8), {loaded: ['L1', 'L2', 'L3'], date: '2027-01-06'});
  const {logs, session} = database;
  await importInto(
    logs,
    'logNumber,volumeM3,date,route,driver,captain,unit\nL8,1.0008,2027-01-06,Km 12,Budi,Hasan,BG Sinar 8',
  );
  for (const n of [4, 5, 6, 7]) {
    await logs.addEntry(`L${n}`, await session(n === 6 ? {unit: 'Rakit'} : {}));
  }
  await startApp();
  await tap('Input Results');
  await tap(/^L2,/);
  return database;
};

test.each([
  ['stay by default', async () => {}, 'L1B L2T L3B L8B L4B L5B L6R L7B'],
  ['move up to the next session', () => tapId('move-following'), 'L1B L2T L3T L8B L4T L5T L6R L7B'],
  [
    'move up to an earlier one',
    async () => {
      await tapId('move-following');
      await tap('Last one to move: L5');
      await tap(/^L4/);
      await see('2.00 m³, up to L4');
    },
    'L1B L2T L3T L8B L4T L5B L6R L7B',
  ],
])('the following entries %s', async (_, choose, expected) => {
  await editSecond();
  await see('1.0002 m³');
  await see(/^Recorded on .*, \d\d:\d\d$/);
  expect(screen.queryByTestId('move-following')).toBeNull();
  await pickParty('unit', 'Truck 2');
  await see('Move the 3 following entries too');
  await choose();
  await tap('Save');
  expect(units()).toBe(expected);
});

test('a name made for a discarded edit is not kept', async () => {
  const {parties} = await editSecond();
  await pickParty('unit', 'Truck 2');
  await goBack();
  await tap('Discard');
  expect(await parties.list('unit')).toHaveLength(2);
});

test('a save cannot be discarded, and its long note is shortened in the list', async () => {
  await editSecond();
  await fill('Note', 'split end\n'.repeat(30));
  const release = holdNext(/COMMIT/);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await goBack();
  expect(screen.queryByText('Discard')).toBeNull();
  await release();
  await see(/Hasan (split end ){6}…$/);
});
