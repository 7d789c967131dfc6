import fc from 'fast-check';
import {readVolume} from '../../models/log-list/volume-cell';
import {formatLogVolume, formatVolume} from '../../models/volume';

test.each([
  [['1.005'], '1.01'],
  [['2.675'], '2.68'],
  [['1.234', '2.1', '0.005'], '3.34'],
  [['1.0049'], '1.00'],
  [['0.995'], '1.00'],
  [['1.005', '1.005'], '2.01'],
  [['999999.995'], '1000000.00'],
  [[], '0.00'],
])('%j totals %s', (cells, total) => {
  expect(formatVolume(cells.reduce((sum, cell) => sum + readVolume(cell), 0))).toBe(total);
});

test.each([
  ['0.00015', '0.0002'],
  ['1.00185', '1.0019'],
  ['1.000149999', '1.0001'],
  ['0.99995', '1.0000'],
  ['1,25', '1.2500'],
  ['1,250', '1.2500'],
  ['1.25 m³', '1.2500'],
  ['\u00A01.25M3 ', '1.2500'],
  [',5', '0.5000'],
  ['3.', '3.0000'],
  [Number('5.0000000000000001E-3'), '0.0050'],
  [1.0018499999999999, '1.0019'],
  [0.00005, '0.0001'],
  [1e-9, '0.0000'],
])('the cell %j is stored as %s', (cell, stored) => {
  expect(formatLogVolume(readVolume(cell))).toBe(stored);
});

test.each([
  '',
  'abc',
  '.',
  '-1',
  '1,2,3',
  '1.234,56',
  '1 250',
  '1e3',
  '0x10',
  '#REF!',
  '2 ft3',
  -1,
  NaN,
])('the cell %j is no volume', cell => expect(readVolume(cell)).toBeUndefined());

test('any total rounds as exact integers do', () => {
  fc.assert(
    fc.property(fc.bigInt({min: 0n, max: 10n ** 15n}), volume => {
      expect(BigInt(formatVolume(Number(volume)).replace('.', ''))).toBe((volume + 50n) / 100n);
    }),
    {seed: 1, numRuns: 2000},
  );
});
