import {en} from '../translation/resources/en';
import {id} from '../translation/resources/id';

test.each([
  [['id'], 'id'],
  [['in'], 'id'],
  [['jv', 'id', 'en'], 'id'],
  [['fr'], 'en'],
])('a phone set to %j gets %s', (languages, language) => {
  jest.resetModules();
  jest.doMock('react-native-localize', () => ({
    getLocales: () => languages.map(languageCode => ({languageCode})),
  }));
  require('../translation');
  expect(require('i18next').language).toBe(language);
});

test('reopening the app takes up a language that was chosen meanwhile', () => {
  jest.resetModules();
  let languageCode = 'en';
  jest.doMock('react-native-localize', () => ({getLocales: () => [{languageCode}]}));
  require('../translation');
  languageCode = 'in';
  const [[, onChange]] = require('react-native').AppState.addEventListener.mock.calls;
  onChange('active');
  expect(require('i18next').t('screens.recap')).toBe('Rekap');
});

test('both languages fill in the same values', () => {
  const slots = words =>
    typeof words === 'string'
      ? words.match(/\{\{\w+\}\}/g)?.sort()
      : Object.entries(words).map(([key, value]) => [key, slots(value)]);
  expect(slots(id)).toEqual(slots(en));
});
