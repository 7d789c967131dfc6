import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {isStorageFull} from '../../models/errors';
import {device} from '../../services';
import {faultOf} from '../support/database';
import {fixture} from '../support/lists';
import {disk, picker} from '../support/phone';

test.each(['unicode-text.csv', 'five-logs.xls', 'overlap.xlsx'])(
  '%s arrives byte for byte, and its copy goes',
  async name => {
    const {files} = device;
    picker.file = {name: `a/100% ${name}`, bytes: fixture(name)};
    const picked = await files.pick();
    expect(picked.name).toBe(`a/100% ${name}`);
    expect([...(await files.read(picked.path))]).toEqual([...fixture(name)]);

    await files.discard(picked.path);
    expect(disk.files.size).toBe(0);
  },
);

test('the picker offers every CSV, and cancelling is not an error', async () => {
  const {files} = device;
  expect(await files.pick()).toBeNull();
  expect(picker.askedFor).toEqual(
    Platform.select({
      android: ['*/*'],
      ios: [
        'public.comma-separated-values-text',
        'com.microsoft.excel.xls',
        'org.openxmlformats.spreadsheetml.sheet',
      ],
    }),
  );
});

test('a copy that resolves with an error is unreadable', async () => {
  const {files} = device;
  Object.assign(picker, {file: {bytes: fixture('ten-logs.csv')}, copyError: 'No input stream'});
  expect(await faultOf(files.pick())).toEqual({code: 'unreadable', cause: 'no-access'});
});

test('a large file is refused before it is copied or, with its size unknown, before it is read', async () => {
  const {files, parser} = device;
  const bytes = new Uint8Array(20 * 1024 * 1024 + 1);
  picker.file = {bytes};
  expect([await faultOf(files.pick()), picker.copies]).toEqual([
    {code: 'too-large', cause: 'size'},
    0,
  ]);

  picker.file = {bytes, size: null};
  expect(await faultOf(parser.parse((await files.pick()).path))).toEqual({
    code: 'too-large',
    cause: 'size',
  });
  expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
});

test('a full disk is told as one, before the picker copies anything', async () => {
  picker.file = {bytes: fixture('ten-logs.csv')};
  disk.isFull = true;
  expect([await device.files.pick().catch(isStorageFull), picker.copies]).toEqual([true, 0]);
});

test('a full disk is known in a native exception of iOS', () =>
  expect(
    isStorageFull({message: 'Failed', userInfo: {ExceptionReason: 'No space left on device'}}),
  ).toBe(true));
