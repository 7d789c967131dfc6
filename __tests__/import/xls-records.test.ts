import {UNCALCULATED} from '../../models/log-list/sheet';
import {readSheet} from '../../services/parsing/read-sheet';
import {RECORD} from '../../services/parsing/xls/records';

const u16 = (...values) => [...new Uint8Array(Uint16Array.from(values).buffer)];
const f64 = value => [...new Uint8Array(Float64Array.of(value).buffer)];
const chars = (text, encoding = 'latin1') => [...Buffer.from(text, encoding)];
const record = (type, ...parts) => [...u16(type, parts.flat().length), ...parts.flat()];

const EXCEL_97 = record(RECORD.BOF, u16(0x600, 0x10));
// As the exporters in many PHP applications begin.
const NO_VERSION = record(RECORD.BOF, u16(0, 0x10, 0, 0));

const rowsOf = async (...records) =>
  (await readSheet(Uint8Array.from([...records, record(RECORD.EOF)].flat()))).rows;
const firstRow = async (...records) => (await rowsOf(...records))[0].cells;

test('shared strings run on over Continue records of any width, or none', async () => {
  const cells = await firstRow(
    EXCEL_97,
    record(RECORD.SST, u16(2, 0, 2, 0), u16(4), 0, chars('K-')),
    record(RECORD.Continue, 0),
    record(RECORD.Continue),
    record(RECORD.Continue, 1, chars('木', 'utf16le'), 0),
    record(RECORD.Continue, 1, chars('3', 'utf16le')),
    record(RECORD.Continue, 0),
    record(RECORD.Continue, u16(1), 0, chars('é')),
    ...[0, 1].map(index => record(RECORD.LabelSst, u16(0, index, 0, index, 0))),
  );
  expect(cells).toEqual(['K-木3', 'é']);
});

test.each([
  ['no code page', [], '\uFFFD\uFFFD1'],
  ['ASCII', record(RECORD.CodePage, u16(367)), '\uFFFD\uFFFD1'],
  ['a code page of East Asia', record(RECORD.CodePage, u16(936)), '\uFFFD\uFFFD1'],
  ['Cyrillic', record(RECORD.CodePage, u16(1251)), 'ГЁ1'],
])('an old workbook that states %s', async (_, codePage, text) => {
  const label = record(RECORD.Label, u16(0, 0, 0, 3), chars('\xc3\xa81'));
  const number = record(RECORD.Number, u16(0, 1, 0), f64(1.5));
  expect(await firstRow(NO_VERSION, codePage, label, number)).toEqual([text, 1.5]);
});

test('Excel 2 cells name their own formats', async () => {
  const format = code => record(RECORD.Format2, code.length, chars(code));
  const [cell] = await firstRow(
    record(RECORD.BOF2, u16(2, 0x10)),
    ...['General', '0000'].map(format),
    record(RECORD.Integer2, u16(0, 0), [0, 0x41, 0], u16(7)),
  );
  expect(cell.format.show(cell.value)).toBe('0007');
});

describe('a formula saved as 0', () => {
  const formula = (column, value, flags) =>
    record(RECORD.Formula, u16(0, column, 0), f64(value), u16(flags, 0, 0, 0));

  test.each([
    ['is 0', [formula(0, 0, 0)], 0],
    ['has no result when it asks to be calculated', [formula(0, 0, 2)], UNCALCULATED],
    ['or when its sheet does', [record(RECORD.Uncalced, u16(0)), formula(0, 0, 0)], UNCALCULATED],
    ['unless the others were calculated', [formula(0, 0, 2), formula(1, 3, 2)], 0],
  ])('%s', async (_, records, cell) =>
    expect((await firstRow(EXCEL_97, ...records))[0]).toBe(cell),
  );
});

test('rows that a filter hides are marked', async () => {
  const row = (index, flags) => [
    record(RECORD.Row, u16(index, 0, 1, 255, 0, 0, flags, 0)),
    record(RECORD.Number, u16(index, 0, 0), f64(1.5)),
  ];
  const rows = await rowsOf(
    EXCEL_97,
    record(RECORD.FilterMode),
    ...row(0, 0x100),
    ...row(1, 0x120),
  );
  expect(rows.map(({isFilteredOut}) => isFilteredOut)).toEqual([undefined, true]);
});
