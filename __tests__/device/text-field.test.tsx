import {Platform} from 'react-native';
import {deliverEvents, prepare, startApp, storedEntries, tap, type} from '../support/app';
import {manyLogs} from '../support/database';
import {nativeInput} from '../support/phone';

beforeEach(async () => {
  await prepare(manyLogs(200, ''));
  await startApp();
  await tap('Load Entry');
});

test('a word that the keyboard was composing does not join the next number', async () => {
  for (const number of ['12', '3']) {
    nativeInput.applyWrites();
    [...number].forEach(key => nativeInput[Platform.OS === 'android' ? 'compose' : 'press'](key));
    await deliverEvents();
    await tap('Add');
  }
  expect(storedEntries()).toEqual(['12', '3']);
});

test('the first mark outlives the layout, so the very first clear may be dropped', async () => {
  nativeInput.applyWrites();
  [...'12\n3\n'].forEach(key => nativeInput.press(key));
  await deliverEvents();
  await type('');
  expect(storedEntries()).toEqual(['12', '3']);
});

test('a scanner’s Enter leaves the keyboard up', async () => {
  await type('12\n');
  expect([storedEntries(), nativeInput.isKeyboardUp]).toEqual([['12'], true]);
});
