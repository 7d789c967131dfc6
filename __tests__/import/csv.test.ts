import {dsvFormat} from 'd3-dsv';
import fc from 'fast-check';
import {cellsByAddress, plainCells} from '../../scripts/support/plain-cells';
import {readSheet} from '../../services/parsing/read-sheet';
import {inspect, toBytes, reasonsOf, volumesOf} from '../support/lists';

const utf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le');

test.each([
  ['CR line ends', 'Log No,Volume\rA1,1.5\rA2,2\r'],
  ['mixed line ends', 'Log No,Volume\r\nA1,1.5\nA2,2\r\n\r\n'],
  ['tabs and decimal commas', 'Log No\tVolume\nA1\t1,5\nA2\t2'],
  ['bars', 'Log No|Volume\nA1|1.5\nA2|2'],
  ['more titles with commas than rows', 'a, b\nc, d\ne, f\ng, h\nLog No;Volume\nA1;1,5\nA2;2'],
  ['a title with a semicolon', 'Pond 2; January\nLog No,Volume\nA1,1.5\nA2,2'],
  ['a quoted separator line', '\uFEFF"sep=;"\r\nLog No;Volume\r\nA1;1,5\r\nA2;2'],
  [
    'spaces around quotes',
    '"Log No" , "Species", "Volume"\n "A1" , "Meranti, red" , "1,5" \n"A2",Kapur,2',
  ],
  [
    'a word after a quote',
    'Log No,Species,Length,Volume,Remarks\nA1,"Super" Meranti,800,1.5,\nA2,,,2,',
  ],
  ['trailing separators', 'Log No,Volume,,\nA1,1.5,,\n,,,\nA2,2,,'],
  ['an empty first column', ',Log No,Volume\n,A1,1.5\n,A2,2'],
  ['text formulas', 'Log No,Volume\n="A1",1.5\n"=""A2""",2'],
  ['a separator inside a text formula', 'Log No,Volume\n="A1", ="1,5"\nA2,="2"'],
  ['stray NULs', `Log No,Volume\0\nA\x001,1.5\nA2,2\n\x1A${'\0'.repeat(70_000)}`],
  ['a first cell in angle brackets', '<none>,\nLog No,Volume\nA1,1.5\nA2,2'],
  ['UTF-16, big-endian', new Uint8Array(utf16('Log No\tVolume\nA1\t1.5\nA2\t2').swap16())],
])('%s', async (_, csv) => {
  const result = await inspect(csv);
  expect([volumesOf(result), result.invalidRows]).toEqual([{A1: '1.5000', A2: '2.0000'}, []]);
});

test('without a header, semicolons win over decimal commas', async () => {
  expect(volumesOf(await inspect('A1;1,5\nA2;2,5', {logNumber: 'A', volume: 'B'}))).toEqual({
    A1: '1.5000',
    A2: '2.5000',
  });
});

test('row numbers are a spreadsheet’s: blank rows count, a separator line and a wrapped cell do not', async () => {
  const {invalidRows} = await inspect('sep=,\nTag,Vol,Species\n\nA1,1,"a\nb"\nA2,x,');
  expect(invalidRows).toEqual([4]);
});

test.each([
  ['at the end', 'Tag,Vol,Species\nA1,1,"a\nb"\n\nA2,2,"Kapur\nA3,3,Kapur', 4],
  ['before a later quoted cell', 'Tag,Vol,Species\nA1,1,"Kapur\nA2,2,Kapur\nA3,3,"Meranti"', 2],
  ['at the start of a row', 'Tag,Vol\nA1,1\n"A2,2\nA3,3', 3],
])('a quote left open %s names its row', async (_, csv, row) => {
  expect(await inspect(csv)).toEqual({error: 'unreadable', cause: 'open-quote', row});
});

test('two ditto marks give a warning', async () => {
  const {warnings} = await inspect('Tag,Vol,Species\nA1,1,Kapur\nA2,2,"\nA3,3,"\nA4,4,Kapur');
  expect(reasonsOf(warnings)).toEqual(['3 may-hide-rows']);
});

test.each([
  ['a PDF', '%PDF-1.7\n1 0 obj\n<<>>'],
  ['a file of zeros', new Uint8Array(5000)],
  ['UTF-16 without its mark', new Uint8Array(utf16('Tag,Vol\nA1,1').subarray(2))],
])('%s is not a list', async (_, content) => {
  expect(await inspect(content)).toEqual({error: 'unreadable', cause: 'not-a-list'});
});

test('an empty file has no logs', async () =>
  expect(await inspect('')).toEqual({error: 'no-logs'}));

test('a list with a block of zeros in its middle is damaged', async () => {
  const csv = `Tag,Vol\nA1,1\nA2,2.${'\0'.repeat(4096)}5\nA900,1`;
  expect(await inspect(csv)).toEqual({error: 'unreadable', cause: 'damaged'});
});

test('any table that d3-dsv writes is read back cell for cell', async () => {
  const cell = fc.string({unit: fc.constantFrom(...'a0 ,;"\'\r\né🌲')});
  const table = fc.array(fc.array(cell, {minLength: 1, maxLength: 5}), {maxLength: 6});
  await fc.assert(
    fc.asyncProperty(table, fc.constantFrom(',', ';', '\t'), async (rows, separator) => {
      const csv = `sep=${separator}\n${dsvFormat(separator).formatRows(rows)}`;
      expect(plainCells(await readSheet(toBytes(csv)))).toEqual(cellsByAddress(rows.entries()));
    }),
    {seed: 3, numRuns: 300},
  );
});

test('one byte that is not UTF-8, however late, loses every letter outside ASCII', async () => {
  const text = toBytes(`é1,1\n${'A1,1\n'.repeat(9000)}`);
  const firstCell = async bytes => (await readSheet(bytes)).rows[0].cells[0];
  expect(await firstCell(text)).toBe('é1');
  expect(await firstCell(Uint8Array.from([...text, 0xe9]))).toBe('\uFFFD1');
});

test('a file marked as UTF-8 keeps its letters beside one that was lost earlier', async () => {
  const {rows} = await readSheet(toBytes('\uFEFFé1,Ip\uFFFD'));
  expect(rows[0].cells).toEqual(['é1', 'Ip\uFFFD']);
});
