import {appendFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {isStorageFull} from '../../models/errors';
import {exporter} from '../../services/device/exporter';
import {files} from '../../services/device/files';
import {disk, picker, sharing} from '../support/phone';
import {CACHE, DOCUMENTS, HOME} from '../support/phone/disk';

const csv = {name: 'recap.csv', text: '\uFEFFlogNumber\r\nÉ-1\r\n'};
const summary = {name: 'recap.txt', text: '1 log, 1.01 m³'};
const fileOf = (...pieces) => ({name: csv.name, mimeType: 'text/csv', pieces});
const summaryFile = {name: summary.name, mimeType: 'text/plain', pieces: [summary.text]};
const write = () =>
  exporter.write({files: [fileOf('\uFEFFlogNumber\r\n', 'É-1\r\n')], summary: summaryFile});
const passDays = days => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + days * 86_400_000);
afterEach(() => Date.now.mockRestore?.());
const isIos = Platform.OS === 'ios';

test('the chosen app gets the file, and on Android the summary as its message', async () => {
  expect(await (await write()).share()).toEqual({status: 'handed-over'});
  expect(sharing.sheets).toMatchObject([{files: [csv], message: isIos ? undefined : summary.text}]);
});

test('a summary by itself is shared as a message', async () => {
  await (await exporter.write({files: [], summary: summaryFile})).share();
  expect(sharing.sheets).toEqual([{files: [], message: summary.text}]);
});

test('bytes arrive unchanged, and replace an earlier file of that name', async () => {
  await write();
  const file = fileOf(Uint8Array.of(0, 255), Uint8Array.of(9, 128, 7).subarray(1));
  await (await exporter.write({files: [file]})).share();
  expect([...sharing.sheets[0].files[0].bytes]).toEqual([0, 255, 128, 7]);
});

test('a file on the phone can be saved twice, and stays where it was', async () => {
  const copyOf = `${HOME}/Library/data.sqlite`;
  disk.files.set(copyOf, Buffer.from('SQLite'));
  for (let round = 0; round < 2; round++) {
    await (await exporter.write({files: [{name: 'copy.sqlite', mimeType: 'x/y', copyOf}]})).save();
  }
  expect(picker.saved.map(({text}) => text)).toEqual(['SQLite', 'SQLite']);
  expect(disk.files.has(copyOf)).toBe(true);
});

test('a disk that fills up is reported as full, and half a file is not left on it', async () => {
  appendFile.mockImplementationOnce(async () => (disk.isFull = true));
  const error = await write().catch(cause => cause);
  expect([isStorageFull(error), disk.files.size]).toEqual([true, 0]);
});

test('when sharing fails, a copy is kept only where the clerk can open it', async () => {
  sharing.isBroken = true;
  await (await write()).share();
  expect(await (await write()).share()).toEqual({status: 'not-shared', isKept: isIos});
  passDays(8);
  await exporter.clearCache();
  const kept = [csv, summary].map(({name, text}) => [`${DOCUMENTS}/Exports/${name}`, text]);
  expect([...disk.files].map(([path, bytes]) => [path, bytes.toString()])).toEqual(
    isIos ? kept : [],
  );

  await exporter.clear();
  expect(disk.files.size).toBe(0);
});

test.each(['clearCache', 'clear'])(
  '%s removes old exports and a picked copy that a kill left, and nothing else',
  async clear => {
    await write();
    picker.file = {name: 'list.csv', bytes: Buffer.from('A1,1')};
    await files.pick();
    disk.files.set(`${CACHE}/com.timberloginventory/Cache.db`, Buffer.of());
    passDays(clear === 'clear' ? 0 : 8);
    await exporter[clear]();
    await exporter[clear]();
    expect([...disk.files.keys()]).toEqual([`${CACHE}/com.timberloginventory/Cache.db`]);
  },
);

test('a shared file outlives the next starts, and a later export of the same name', async () => {
  await (await write()).share();
  passDays(3);
  await exporter.clearCache();
  await exporter.write({files: [fileOf('later')]});
  expect(String(disk.files.get(sharing.sheets[0].files[0].path))).toBe(csv.text);
});

describe('Save to device', () => {
  const save = async () => (await write()).save();
  const bothSaved = {status: 'saved', saved: [csv.name, summary.name], unsaved: []};

  test('copies both files', async () => {
    expect(await save()).toEqual(bothSaved);
    expect(picker.saved).toMatchObject([{...csv, isMoved: false}, summary]);
  });

  test('says which file a cancelled second dialog left unsaved', async () => {
    picker.savesBeforeCancel = 1;
    expect(await save()).toEqual(
      isIos ? bothSaved : {status: 'saved', saved: [csv.name], unsaved: [summary.name]},
    );
  });

  test('never calls a cancelled or failed save saved', async () => {
    picker.saveError = 'No data was copied to the destination file';
    await expect(save()).rejects.toThrow('No data was copied');
    picker.savesBeforeCancel = 0;
    expect(await save()).toEqual({status: 'handed-over'});
  });

  test('never calls a good save failed', async () => {
    picker.saveError = 'Could not read file metadata because cursor was null.';
    expect(await save()).toEqual(bothSaved);
  });
});
