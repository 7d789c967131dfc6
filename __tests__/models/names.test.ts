import {normaliseLogNumber} from '../../models/log-number';
import {parsePartyName, partyNameKey} from '../../models/party-name';

test.each([
  [' lg  001 ', 'LG 001'],
  ['lg\u00A0\t001', 'LG 001'],
  ['lg\u200B001\uFEFF', 'LG001'],
  ['a \u200B b', 'A B'],
  ['e\u0301-1', '\u00C9-1'],
  ['007', '007'],
])('the log number %j is %j', (typed, normal) => expect(normaliseLogNumber(typed)).toBe(normal));

test('names are the same in any case, accented letters too, but accents count', () => {
  expect(partyNameKey(' JOÃO ')).toBe(partyNameKey('joa\u0303o'));
  expect(partyNameKey('João')).not.toBe(partyNameKey('Joao'));
});

test('a name has 1 to 60 characters once trimmed', () => {
  expect(parsePartyName(` ${'x'.repeat(60)} `)).toHaveLength(60);
  expect(() => parsePartyName('x'.repeat(61))).toThrow('name-invalid');
  expect(() => parsePartyName(' \u200B ')).toThrow('name-invalid');
});
