import {UNCALCULATED} from '../../models/log-list/sheet';
import {plainCells} from '../../scripts/support/plain-cells';
import {readSheet} from '../../services/parsing/read-sheet';
import {inspect, toBytes} from '../support/lists';

const cellsOf = async content => plainCells(await readSheet(toBytes(content)));
const latin1 = text => new Uint8Array(Buffer.from(text, 'latin1'));
const ROWS = '<tr><td>007</td><td>1,25</td></tr><tr><td>A2</td><td>2</td></tr>';
const TABLE = `<table>${ROWS}</table>`;

describe('HTML', () => {
  test.each([
    ['a font', `<font size=2>${TABLE}</font>`],
    ['a style and a script', `<style>td {}</style><script>"<td>x"</script>${TABLE}`],
    ['a long title tag', `<html><title>${'x '.repeat(3000)}</title>${TABLE}`],
    ['an XML declaration', `<?xml version="1.0"?><html><xml><x:ExcelWorkbook/></xml>${TABLE}`],
    ['no table tag', ROWS],
    ['no end of the table', `<table>${ROWS}`],
    ['only the end of the page', '<body><table><tr><td><b>007<td>1,25<tr><td>A2<td>2</body>'],
    ['no first row tag', '<table><th>007<th>1,25<tr><td>A2<td>2</table>'],
    ['a table around it', `<table><tr><td>${TABLE}</td></tr></table>`],
    ['a table in a cell', TABLE.replace('007', '<table><tr><td>007</td></tr></table>')],
    ['markup in its cells', TABLE.replace('007', '\n <a href="x">0<b>0</b></a>7<br>')],
    ['a text formula', TABLE.replace('007', '=&quot;007&quot;')],
  ])('with %s', async (_, html) => {
    expect(await cellsOf(html)).toEqual({A1: '007', B1: '1,25', A2: 'A2', B2: '2'});
  });

  test('text around the tables takes up its rows', async () => {
    const html = 'Pond 2<br><br><table><tr><td>a</table><h2>Page 2</h2><table><tr><td>b</table>';
    expect(await cellsOf(html)).toEqual({A3: 'a', A5: 'b'});
  });

  test('a span ends with its table', async () => {
    const html = '<table><tr><td rowspan=9>a<td>b<tr><td>c</table><table><tr><td>d</table>';
    expect(await cellsOf(html)).toEqual({A1: 'a', B1: 'b', B2: 'c', A3: 'd'});
  });

  test('the stored number wins over the rounded one, but not over a date', async () => {
    const html =
      '<table><tr><td x:num="1.2345">1.23<td sdval="2.5">3<td x:num="46082">1-Mar</table>';
    expect(await cellsOf(html)).toEqual({A1: 1.2345, B1: 2.5, C1: '1-Mar'});
  });

  test.each([
    ['UTF-8, whatever it states', '<meta charset=iso-8859-1><table><tr><td>é</table>', 'é'],
    ['another code page', latin1('<table><tr><td>\xc0&eacute;</table>'), '\uFFFDé'],
  ])('in %s', async (_, html, text) => {
    expect(await cellsOf(html)).toEqual({A1: text});
  });

  test.each([
    ['a web archive', `MIME-Version: 1.0\nContent-Type: multipart/related\n\n${TABLE}`, 'web-page'],
    ['a page of frames', '<html><frameset><frame src="a/sheet001.htm"></frameset>', 'web-page'],
    ['a page without a table', '<html><body>Please sign in</body></html>', 'not-a-list'],
    ['a table cut off in a cell', `<table>${ROWS}<tr><td>A3</td><td>1.`, 'damaged'],
    ['a page cut off after a row', `<html><body><table>${ROWS}`, 'damaged'],
  ])('%s is refused', async (_, html, cause) => {
    expect(await inspect(html)).toEqual({error: 'unreadable', cause});
  });
});

test('an XML workbook with indexes, rich text, a comment, a formula and a filter', async () => {
  const data = (text, type = 'String') => `<Data ss:Type="${type}">${text}</Data>`;
  const sheet = await readSheet(
    toBytes(`<?xml version="1.0"?><Workbook><Worksheet ss:Name="A"><Table>
      <Row ss:Span="1"/>
      <Row><Cell ss:MergeAcross="1"/><Cell>${data('<B>é</B>&amp;1')}<Comment>${data('x')}</Comment></Cell></Row>
      <Row ss:Index="7" ss:Hidden="1"><Cell ss:Index="2">${data('1.5', 'Number')}</Cell><Cell ss:Formula="=1"/></Row>
      </Table><AutoFilter/></Worksheet></Workbook>`),
  );
  expect(sheet.rows).toMatchObject([
    {number: 3, cells: [undefined, undefined, 'é&1']},
    {number: 7, cells: [undefined, 1.5, UNCALCULATED], isFilteredOut: true},
  ]);
});
