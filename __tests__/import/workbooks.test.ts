import {utils, write} from '@e965/xlsx';
import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {UNCALCULATED} from '../../models/log-list/sheet';
import {inventTable, saveAs} from '../../scripts/support/invented-list';
import {cellsBySheetJs, plainCells} from '../../scripts/support/plain-cells';
import {readSheet} from '../../services/parsing/read-sheet';
import {inspect, toBytes, volumesOf, workbook} from '../support/lists';
import {HEADER_ROW, logRow, xlsxOf} from '../support/xlsx-parts';

const DAMAGED = {error: 'unreadable', cause: 'damaged'};

test.each(['xlsx', 'xls'])('the %s reader agrees with SheetJS cell for cell', async format => {
  const number = fc.double({noNaN: true, min: -1e12, max: 1e12}).map(value => value + 0);
  const cell = fc.oneof(
    fc.constant(null),
    fc.boolean(),
    number,
    fc.string({unit: fc.constantFrom(...'aZ0 <>&"\'\n\té木🌲')}),
    fc.record({
      t: fc.constant('n'),
      v: number,
      z: fc.constantFrom('0000', '0.00', '0%', 'yyyy-mm-dd'),
    }),
  );
  const table = fc.array(fc.array(cell, {maxLength: 30}), {maxLength: 12});
  await fc.assert(
    fc.asyncProperty(table, fc.boolean(), fc.boolean(), async (rows, bookSST, compression) => {
      const bytes = workbook(rows, format, {bookSST, compression});
      expect(plainCells(await readSheet(bytes))).toEqual(cellsBySheetJs(bytes));
    }),
    {seed: 5, numRuns: 150},
  );
});

test.each(['xlsx', 'xls'])('and on a long %s, whose pieces end inside characters', async format => {
  const bytes = saveAs(
    inventTable(3000, 12, 3).map((row, i) => [...row, `木é🌲${i}`]),
    format,
  );
  expect(plainCells(await readSheet(bytes))).toEqual(cellsBySheetJs(bytes));
});

test('rich text, phonetic guides, escapes, CDATA and indented XML', async () => {
  const strings =
    '<si>\n <r><t>LG</t></r> <r><t>-1</t></r> <rPh><t>x</t></rPh></si><si/><si><t>a_x000D_&lt;</t></si>';
  const cells =
    '<c t="s"><v>0</v></c><c t="s"><v>2</v></c><c><f>1+1</f><v/></c><c t="str"><v><![CDATA[&amp;]]></v></c>';
  const sheet = await readSheet(
    xlsxOf(`<sheetData>\n<row r="3">\n${cells}</row></sheetData>`, {strings}),
  );
  expect(sheet).toMatchObject({name: 'A & B', rows: [{number: 3}]});
  expect([...sheet.rows[0].cells]).toEqual(['LG-1', 'a\r<', UNCALCULATED, '&amp;']);
});

test.each([
  ['as Excel writes it', xml => xml],
  ['indented', xml => xml.replace(/(<c [^>]*>|<\/c>|<row[^>]*>)/g, '$1\n  ')],
  ['with spaces around = and single quotes', xml => xml.replace(/[=]"([^"]*)"/g, " =\n'$1'")],
  ['with the address last', xml => xml.replace(/<c( r="\w+")([^>/]*)/g, '<c$2$1')],
  ['with a namespace prefix', xml => xml.replace(/<(\/?)/g, '<$1x:')],
  ['with comments', xml => xml.replace(/<c /g, '<!-- <c r="Z1"><v>9</v></c> --><c ')],
])('an XLSX row %s', async (_, rewrite) => {
  const row = r =>
    `<row r="${r}" spans="1:6"><c r="A${r}" t="inlineStr"><is><t>a&amp;${r}</t></is></c>` +
    `<c r="B${r}" s="1"/><c r="C${r}" s="0" t="s"><v>1</v></c><c r="D${r}"><f t="shared" si="0"/><v>1.5</v></c>` +
    `<c r="E${r}" t="str"><f>IF(A1&gt;0,"x")</f><v>007</v></c><c r="AA${r}" t="e"><v>#N/A</v></c></row>`;
  const strings = '<si><t>0</t></si><si><t xml:space="preserve"> &lt;1 </t></si>';
  // Enough rows for the pieces to end at many places in one.
  const numbers = Array.from({length: 1500}, (_unused, index) => index + 1);
  const sheet = await readSheet(xlsxOf(rewrite(numbers.map(row).join('')), {strings}));
  expect(Object.entries(plainCells(sheet))).toEqual(
    numbers.flatMap(r =>
      Object.entries({A: `a&${r}`, C: ' <1 ', D: 1.5, E: '007', AA: '#N/A'}).map(
        ([letter, value]) => [letter + r, value],
      ),
    ),
  );
});

test('CDATA stays whole wherever a piece ends', async () => {
  const row = '<row><c t="str"><v><![CDATA[<a>]]>b</v></c></row>';
  for (let shift = 0; shift < row.length; shift++) {
    const padding = ' '.repeat(32_768 - '<worksheet>'.length - shift);
    expect(plainCells(await readSheet(xlsxOf(padding + row)))).toEqual({A1: '<a>b'});
  }
});

test('an XLSX without its links is read by the usual names', async () => {
  const parts = unzipSync(workbook(inventTable(5, 5, 1), 'xlsx', {bookSST: true}));
  const whole = await inspect(zipSync(parts));
  delete parts['_rels/.rels'];
  delete parts['xl/_rels/workbook.xml.rels'];
  expect([await inspect(zipSync(parts)), whole.logs.length]).toEqual([whole, 5]);
});

test('an XLSX whose sheet stops half way is damaged', async () => {
  const extra = {'xl/sheet.xml': toBytes(`<worksheet>${HEADER_ROW}${logRow('A1', 1)}`)};
  expect(await inspect(xlsxOf('', {extra}))).toEqual(DAMAGED);
});

test.each([
  ['', 0],
  ['<calcPr fullCalcOnLoad="1"/>', UNCALCULATED],
])('XLSX formulas in a workbook with %j', async (settings, zero) => {
  const cells = ['<v>0</v>', '<f>A1</f><v>0</v>', '<f>A1</f><v>2</v>', '<f>A1</f>'];
  const xml = `<row>${cells.map(cell => `<c>${cell}</c>`).join('')}<c t="str"><f>""</f><v/></c></row>
    <extLst><xm:f>A1</xm:f></extLst>`;
  const {rows} = await readSheet(xlsxOf(xml, {settings}));
  expect(rows[0].cells).toEqual([0, zero, 2, UNCALCULATED, '']);
});

test.each([
  ['<autoFilter ref="A1:B3"/>', [undefined, true, undefined]],
  ['', [undefined, undefined, undefined]],
])('hidden XLSX rows before %j', async (filter, expected) => {
  const hidden = value => logRow('A1', 1).replace('<row', `<row hidden="${value}"`);
  const {rows} = await readSheet(xlsxOf(HEADER_ROW + hidden(1) + hidden(false) + filter));
  expect(rows.map(row => row.isFilteredOut)).toEqual(expected);
});

test.each(['xlsx', 'xls', 'xlml', 'html'])('%s keeps merged cells', async format => {
  const table = [
    ['a', null, 'b'],
    [null, null, 'c'],
    ['d', 'e', 'f'],
  ];
  const sheet = await readSheet(workbook(table, format, {merges: ['A1:B2'], type: 'buffer'}));
  expect(sheet.rows[0].merges).toEqual([{top: 1, bottom: 2, left: 0, right: 1}]);
  expect(plainCells(sheet)).toEqual({A1: 'a', C1: 'b', C2: 'c', A3: 'd', B3: 'e', C3: 'f'});
});

test.each(['xlsx', 'xls', 'biff5', 'xlml'])('%s keeps number formats', async format => {
  const table = [
    [
      {t: 'n', v: 7, z: '0000'},
      {t: 'n', v: 46393, z: 'd-mmm'},
    ],
  ];
  const [number, date] = (await readSheet(workbook(table, format))).rows[0].cells;
  expect(number.format.show(number.value)).toBe('0007');
  expect([date.format.isDate, date.format.toDay(date.value)]).toEqual([true, '2027-01-06']);
});

test('one changed digit inside an XLSX is caught by its checksum', async () => {
  const bytes = xlsxOf(HEADER_ROW + logRow('A1', 1.777), {level: 0});
  expect(volumesOf(await inspect(bytes))).toEqual({A1: '1.7770'});
  bytes[Buffer.from(bytes).indexOf('1.777')] += 1;
  expect(await inspect(bytes)).toEqual(DAMAGED);
});

test.each(['xlsx', 'xls', 'xlml', 'html'])(
  'a cut-off %s file never gives part of its list',
  async format => {
    const bytes = workbook(inventTable(200, 5, 1), format, {
      type: format === 'html' ? 'buffer' : 'array',
    });
    const whole = await inspect(bytes);
    expect(whole.logs).toHaveLength(200);
    for (let length = 100; length < bytes.length; length += Math.ceil(bytes.length / 60)) {
      expect([whole, DAMAGED]).toContainEqual(await inspect(bytes.slice(0, length)));
    }
  },
);

describe('an XLS is damaged', () => {
  const whole = () => workbook(inventTable(200, 5, 1), 'xls');

  test('with a sector chain that loops', async () => {
    const bytes = whole();
    const file = new DataView(bytes.buffer);
    const fat = 512 * (1 + file.getInt32(76, true));
    file.setInt32(fat + 4 * 12, 10, true);
    expect(await inspect(bytes)).toEqual(DAMAGED);
  });

  test('with a record of the wrong length', async () => {
    const bytes = whole();
    bytes.set([0x03, 0x02, 9, 0], Buffer.from(bytes).indexOf(Buffer.from([0x03, 0x02, 14, 0])));
    expect(await inspect(bytes)).toEqual(DAMAGED);
  });
});

test.each(['xls', 'biff5', 'xlsx', 'xlml'])(
  '%s: the first visible sheet, and a count of the others',
  async bookType => {
    const book = utils.book_new();
    for (const [index, name] of ['Old', 'Pond', 'Yard', 'Secret'].entries()) {
      const table = [
        ['Tag', 'Vol'],
        [`${name}1`, {t: 'n', v: 1.5, f: '1+0.5'}],
      ];
      utils.book_append_sheet(book, utils.aoa_to_sheet(table), name);
      utils.book_set_sheet_visibility(book, index, [1, 0, 0, 2][index]);
    }
    const result = await inspect(new Uint8Array(write(book, {type: 'array', bookType})));
    expect([result.sheet, result.otherSheets, volumesOf(result)]).toEqual([
      'Pond',
      1,
      {POND1: '1.5000'},
    ]);
  },
);

test.each(['biff2', 'biff3', 'biff4'])('%s, which has no container, is read', async format => {
  expect(
    volumesOf(
      await inspect(
        workbook(
          [
            ['Tag', 'Vol'],
            ['A1', 1.5],
          ],
          format,
        ),
      ),
    ),
  ).toEqual({A1: '1.5000'});
});

test.each([
  ['another zip archive', zipSync({'notes.txt': toBytes('Tag,Vol')})],
  ['OpenDocument', workbook([['Tag', 'Vol']], 'ods')],
  ['XLSB', workbook([['Tag', 'Vol']], 'xlsb')],
])('%s is not a list', async (_, bytes) => {
  expect(await inspect(bytes)).toEqual({error: 'unreadable', cause: 'not-a-list'});
});
