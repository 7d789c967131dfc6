import {CancelledError} from '../../models/errors';
import {holdsOnlyLeftovers} from '../../models/log-list/cell-shape';
import {checkRows} from '../../models/log-list/check-rows';
import {suggestMapping} from '../../models/log-list/mapping';
import {MAX_CELL_LENGTH, MAX_SHEET_ROWS} from '../../models/log-list/sheet';
import {decodeBase64} from '../../services/parsing/base64';
import {readSheet} from '../../services/parsing/read-sheet';
import {inventTable, saveAs} from '../../scripts/support/invented-list';
import {createFileParser} from '../../services/parsing/file-parser';
import {faultOf} from '../support/database';
import {inspect, parse, toBytes, volumesOf, workbook} from '../support/lists';
import {HEADER_ROW, logRow, textCell, xlsxOf} from '../support/xlsx-parts';

const rows = (count, row) => Array.from({length: count}, (_, i) => row(i)).join('');
const csvOf = count => `Title\nTag,Vol\n${rows(count, i => `A${i},1\n,\n`)}`;
const MB = 1024 * 1024;

afterEach(() => jest.restoreAllMocks());

test('over 20 MB is refused before the bytes are read', async () => {
  const read = jest.fn(async () => new Uint8Array());
  const parseSized = size =>
    faultOf(createFileParser({size: async () => size, read}).parse('list'));
  expect(await parseSized(20 * MB + 1)).toEqual({code: 'too-large', cause: 'size'});
  expect(read).not.toHaveBeenCalled();
  expect(await parseSized(20 * MB)).toBeUndefined();
});

test('50,000 rows are read and 50,001 refused; titles and blank rows do not count', async () => {
  expect((await parse(csvOf(50_000))).rows).toHaveLength(50_000);
  expect(await faultOf(parse(csvOf(50_001)))).toEqual({code: 'too-many-rows', cause: 'rows'});
});

test.each([
  ['a CSV', () => `No,Tag,Vol\n1,A1,2\n${rows(60_000, i => `${i + 2},,"0,00"\n`)},A2,3`],
  [
    'an XLSX',
    () => {
      const unused = i =>
        `<row><c><f>ROW()</f><v>${i + 2}</v></c><c t="str"><f>""</f><v/></c><c><f>0</f><v>0</v></c></row>`;
      const row = (...texts) => `<row>${texts.map(textCell).join('')}</row>`;
      return xlsxOf(
        row('No', 'Tag', 'Vol') + row(1, 'A1', 2) + rows(60_000, unused) + row('', 'A2', 3),
      );
    },
  ],
])('formulas filled down %s do not count, and a log under them is kept', async (_, build) => {
  const sheet = await readSheet(toBytes(build()));
  const used = sheet.rows.filter(row => !holdsOnlyLeftovers(row.cells));
  expect(used.map(row => row.number)).toEqual([1, 2, 60_003]);
  expect(sheet.rows).toHaveLength(MAX_SHEET_ROWS + 1);
});

test.each(['csv', 'xlsx', 'biff8', 'xlml', 'html'])('a long text is cut in %s', async format => {
  const bytes = workbook([['x'.repeat(3000), 'y']], format, {type: 'buffer', bookSST: true});
  expect((await readSheet(bytes)).rows[0].cells).toEqual(['x'.repeat(MAX_CELL_LENGTH), 'y']);
});

test('base64 is decoded in pieces that fit together', async () => {
  const bytes = Buffer.from(rows(30_001, i => i));
  expect(bytes.equals(await decodeBase64(bytes.toString('base64')))).toBe(true);
});

test('an XLSX is given up at the row limit, before the fault further on', async () => {
  const bytes = xlsxOf(`${HEADER_ROW}${rows(51_000, i => logRow(i, 1))}</broken>`);
  expect(await faultOf(parse(bytes))).toEqual({code: 'too-many-rows', cause: 'rows'});
});

const withDeclaredSize = (bytes, name, size) => {
  const entry = Buffer.from(bytes).lastIndexOf(name) - 46;
  new DataView(bytes.buffer).setUint32(entry + 24, size, true);
  return bytes;
};

test('a workbook that unpacks past the limit is refused from its directory', async () => {
  const bytes = withDeclaredSize(xlsxOf(HEADER_ROW), 'xl/sheet.xml', 201 * MB);
  expect(await faultOf(parse(bytes))).toEqual({code: 'too-large', cause: 'unpacked'});
});

test.each([
  [
    'understates its size',
    () => withDeclaredSize(xlsxOf('<row/>'.repeat(MB)), 'xl/sheet.xml', 100),
  ],
  ['has an endless cell', () => xlsxOf(`<row>${textCell('x'.repeat(4 * MB))}</row>`)],
])('a workbook that %s is damaged', async (_, build) => {
  expect(await faultOf(parse(build()))).toEqual({code: 'unreadable', cause: 'damaged'});
});

test('a sheet that claims a million rows and 16,384 columns is read', async () => {
  const farCorner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const xml = `<dimension ref="A1:XFD1048576"/>${HEADER_ROW}${logRow('A1', 2)}${farCorner}<mergeCell ref="C1:XFD1048576"/>`;
  expect(volumesOf(await inspect(xlsxOf(xml)))).toEqual({A1: '2.0000'});
});

describe.each([
  ['reading a CSV', task => parse(csvOf(20_000), task)],
  ...['html', 'xlml'].map(format => [
    `reading ${format}`,
    task => parse(workbook(inventTable(500, 5, 1), format, {type: 'buffer'}), task),
  ]),
  ['reading an XLS', task => parse(saveAs(inventTable(5000, 5, 1), 'xls'), task)],
  [
    'reading an XLSX',
    task => parse(xlsxOf(HEADER_ROW + rows(5000, i => logRow(`A${i}`, 1))), task),
  ],
  [
    'checking rows',
    async task => parse(csvOf(5000)).then(list => checkRows(list, suggestMapping(list), task)),
  ],
])('%s', (_, work) => {
  // A clock that runs fast, so that each slice is over its time on any machine.
  beforeEach(() => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  });

  test('reports rising progress', async () => {
    const fractions = [];
    await work({onProgress: fraction => fractions.push(fraction)});
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.filter(fraction => fraction > 0 && fraction < 1).length).toBeGreaterThan(5);
  });

  test('stops when cancelled half way', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(fraction => fraction > 0.5 && controller.abort());
    await expect(work({signal: controller.signal, onProgress})).rejects.toThrow(CancelledError);
    expect(onProgress.mock.lastCall[0]).toBeLessThan(0.7);
  });
});
