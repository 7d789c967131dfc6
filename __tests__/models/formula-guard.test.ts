import fc from 'fast-check';
import {guardFormula, unguardFormula} from '../../models/formula-guard';

test.each([
  ...['0012', '00', '1.10', '1.250', '1,25', '12E3', '1E-5', '+5', '-05', '-1.50', '5%', '(12)'],
  ...['123456789012', '123456789012345678', '1/2', '1 1/2', '12-3', '2027-01-06', '12:30', '3 PM'],
  ...['MAR-01', 'SEPT2', '1 Mei', 'DES 27', 'RP5', '24RP', '5E8-', '$5', 'TRUE', 'benar'],
])('%s, which a spreadsheet would change, is written as a text formula', text => {
  expect(guardFormula(text)).toBe(`="${text}"`);
});

test.each([
  ...['0', '12', '-5', '12345678901', 'LG-001', 'A-00100', '125/A', '12A', 'E3', '12E', 'MAR'],
  ...['MARINA 1', 'Km 12', 'Agus', 'BG Sinar 8', "O'Neil", "'7", '12"', ''],
])('%j is written as it is', text => {
  expect(guardFormula(text)).toBe(text);
});

test.each(['=1+1', '+62 81', '-B 2', '@SUM(A1)', '\t1', '\r1', '="007"', "'=A1"])(
  '%j gets an apostrophe',
  text => {
    expect(guardFormula(text)).toBe(`'${text}`);
  },
);

test('every text comes back exactly, and no cell but a quoted text is a formula', () => {
  const unit = fc.constantFrom(...'\'"=+-@\t\r\n 01.,/EA', 'MAR');
  fc.assert(
    fc.property(fc.oneof(fc.string({unit, maxLength: 6}), fc.string({unit: 'binary'})), text => {
      const cell = guardFormula(text);
      expect(unguardFormula(cell)).toBe(text);
      expect(cell).toMatch(/^($|[^=+\-@\t\r]|-\d+$|="[^"]*"$)/);
    }),
    {numRuns: 5000, seed: 1},
  );
});

test.each([
  ["'=A1", '=A1'],
  ["'-B 2", '-B 2'],
  ['007', '007'],
  ['="12"""', '12"'],
  ['="A"&"B"', '="A"&"B"'],
])('%s, from a released export or another program, is read as %s', (cell, text) => {
  expect(unguardFormula(cell)).toBe(text);
});
