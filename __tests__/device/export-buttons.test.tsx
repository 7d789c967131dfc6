import {appendFile} from '@dr.pogodin/react-native-fs';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {strFromU8, unzipSync} from 'fflate';
import {Platform} from 'react-native';
import {getNumberFormatSettings} from 'react-native-localize';
import {today} from '../../models/day';
import {
  choose,
  expectHome,
  goBack,
  prepare,
  see,
  settle,
  startApp,
  tap,
  tapId,
} from '../support/app';
import {sheetAt} from '../support/sheet-at';
import {inspect, volumesOf} from '../support/lists';
import {disk, picker, sharing, storage} from '../support/phone';

const openRecap = async () => {
  await prepare({A1: 10_050, B1: 30_000}, {loaded: ['A1', 'B1']});
  await startApp();
  await tap('Recap');
  await see('B1');
};

test('Excel shares a workbook, and Summary a message', async () => {
  await openRecap();
  await tapId('export-excel');
  const {files} = await sheetAt(0);
  expect(files[0].name).toBe(`recap-by-unit-all-dates-exported-${today()}.xlsx`);
  expect(volumesOf(await inspect(files[0].bytes))).toEqual({
    A1: '1.0050',
    B1: '3.0000',
  });
  await tap('More');
  await tap('Summary');
  expect((await sheetAt(1)).message).toContain(
    `Exported on ${today()}\n\n• BG Sinar 8: 2 logs, 4.01 m³`,
  );
});

test('a share sheet that never answers leaves the buttons working', async () => {
  await openRecap();
  sharing.neverAnswers = true;
  await tap('Export');
  await sheetAt(0);
  await tap('Export');
  await sheetAt(1);
  expect(screen.getByRole('button', {name: 'More'})).toBeEnabled();
});

test.each(['Export', 'Excel'])(
  'leaving during %s opens no sheet over another screen',
  async button => {
    await openRecap();
    let release;
    const busy = new Promise(resolve => (release = resolve));
    appendFile.mockImplementationOnce(() => busy);
    await tap(button);
    await goBack();
    release();
    await expectHome(2, 2, '4.01');
    await settle();
    expect(sharing.sheets).toEqual([]);
  },
);

test('a failed share says what to do, and Save to device then saves that very file', async () => {
  await openRecap();
  sharing.isBroken = true;
  await tapId('export-excel');
  await see('Could not share.');
  await see(Platform.select({ios: /in the Files app/, android: 'Use Save to device instead.'}));
  await tap('Save to device');
  await see('Saved to the device.');
  expect(picker.saved[0].name).toMatch(/\.xlsx$/);
});

test('only what was saved is said to be saved', async () => {
  await openRecap();
  picker.savesBeforeCancel = 1;
  await tap('More');
  await tap('Save to device');
  await see(Platform.select({ios: 'Saved to the device.', android: /\.txt was not saved/}));
  await tap('More');
  await tap('Save to device');
  expect(screen.queryByText(/Saved/)).toBeNull();
});

test('a full disk and a failed read each give their own cause', async () => {
  await openRecap();
  storage.sqlite.failNext(/json_object/);
  await tapId('export-excel');
  await see('Could not read the stored data.');
  disk.isFull = true;
  await tap('Export');
  await see(/storage is full/);
  expect([sharing.sheets, disk.files.size]).toEqual([[], 0]);
});

test('an export goes on when the grouping changes, and keeps the screen awake', async () => {
  await openRecap();
  let release;
  appendFile.mockImplementationOnce(() => new Promise(resolve => (release = resolve)));
  await tap('Export');
  await waitFor(() => expect(release).toBeDefined());
  await choose('Driver');
  await see('Writing the file…');
  expect([activateKeepAwake.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([
    1, 0,
  ]);
  release();
  expect((await sheetAt(0)).files[0].name).toMatch(/^recap-by-unit/);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a group is shared with nothing of the others', async () => {
  const {logs, session} = await prepare({A1: 10_050, B1: 30_000}, {loaded: ['A1']});
  await logs.addEntry('B1', await session({unit: 'Rakit 3/4'}));
  await startApp();
  await tap('Recap');
  await tap('Share Rakit 3/4');
  await fireEvent.press(screen.getAllByText('Excel').at(-1));
  const {
    files: [file],
    message = '',
  } = await sheetAt(0);
  const everything =
    Object.values(unzipSync(new Uint8Array(file.bytes)))
      .map(part => strFromU8(part))
      .join() + message;
  expect(file.name).toMatch(/^recap-unit-Rakit-3-4-all-dates/);
  expect(volumesOf(await inspect(file.bytes))).toEqual({B1: '3.0000'});
  expect(everything).not.toMatch(/Sinar|4\.01/);
});

test('with a decimal comma, Save to device includes the workbook', async () => {
  getNumberFormatSettings.mockReturnValue({decimalSeparator: ','});
  await openRecap();
  await tap('More');
  await tap('Save to device');
  await see('Saved to the device.');
  expect(picker.saved.map(({name}) => name.split('.')[1])).toEqual(['xlsx', 'csv', 'txt']);
  expect(screen.getByTestId('export-excel')).toHaveStyle({backgroundColor: '#3fb9f2'});
});
