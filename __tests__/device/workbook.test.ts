import {read, utils} from '@e965/xlsx';
import {strFromU8, unzipSync} from 'fflate';
import {exportRecap} from '../../scripts/support/export-recap';
import {faultOf, openDatabase} from '../support/database';
import {bytesOf} from '../support/exports';
import {importInto} from '../support/lists';

const workbookOf = async (language, more = []) => {
  const {logs} = await openDatabase();
  await importInto(logs, 'Tag,Species,Length,Dia,Vol\n0012,Ulin,8.2,65,1.005');
  await importInto(
    logs,
    [
      'logNumber,volumeM3,date,route,driver,captain,unit,note',
      "0012,1.0050,2027-01-06,Km 12,'=1+1,André <&>,08,split",
      '123456789012345678,1.0050,2027-01-07,Km 12,Budi,Hasan,Rakit,',
      ...more,
    ].join('\n'),
  );
  return bytesOf(await exportRecap(logs, await logs.recap('unit', {}), 'workbook', language));
};
const linesOf = sheet =>
  utils
    .sheet_to_json(sheet, {header: 1, raw: false, blankrows: false})
    .map(row => row.filter(Boolean).join(' | '))
    .filter(Boolean);

test('the first sheet has the rows, with text as text, real dates and the notes', async () => {
  const {Data: sheet} = read(await workbookOf('en')).Sheets;
  expect(linesOf(sheet)).toEqual([
    'logNumber | volumeM3 | date | route | driver | captain | unit | note',
    '0012 | 1.0050 | 2027-01-06 | Km 12 | =1+1 | André <&> | 08 | split',
    '123456789012345678 | 1.0050 | 2027-01-07 | Km 12 | Budi | Hasan | Rakit',
  ]);
  expect([[...'ABCEG'].map(column => sheet[`${column}2`].t).join(''), sheet.E2.f]).toEqual([
    'snnss',
    undefined,
  ]);
});

test('the second has the app’s own totals, and then each group to sign, in the app’s language', async () => {
  const {Rekap: sheet} = read(await workbookOf('id')).Sheets;
  expect(linesOf(sheet).slice(0, 18)).toEqual([
    'Rekap muatan per alat angkut',
    'Semua tanggal',
    expect.stringMatching(/^Diekspor pada \d+ \w+ \d{4}$/),
    'Alat angkut | Batang | m³',
    '08 | 1 | 1.01',
    'Rakit | 1 | 1.01',
    'Total keseluruhan | 2 | 2.01',
    'Total dihitung dari volume sebelum dibulatkan.',
    'Alat angkut: 08',
    'Tanggal: 6 Jan 2027',
    'Rute: Km 12',
    'Sopir: =1+1',
    'Nakhoda: André <&>',
    'No. | Nomor kayu | Jenis | Panjang (cm) | Diameter (cm) | Volume (m³)',
    '1 | 0012 | Ulin | 820 | 65 | 1.0050',
    'Jumlah batang dan m³ | 1 | 1.01',
    'Petugas tally: nama dan tanda tangan | Penerima: nama dan tanda tangan',
    'Alat angkut: Rakit',
  ]);
  expect(sheet.F8).toMatchObject({t: 'n', v: 2.01});
});

test('it opens on the second sheet, and prints each group on numbered A4 pages of its own', async () => {
  const more = Array.from(
    {length: 40},
    (_, at) => `A${at},1.0000,2027-01-07,Km 12,Budi,Hasan,Rakit,`,
  );
  const bytes = await workbookOf('en', more);
  const part = name => strFromU8(unzipSync(new Uint8Array(bytes))[`xl/${name}.xml`]);
  const xml = part('worksheets/sheet2');
  const {Recap: sheet} = read(bytes).Sheets;
  expect(part('workbook')).toContain('activeTab="1"');
  expect(part('worksheets/sheet1')).not.toContain('tabSelected="1"');
  expect(xml).toMatch(/fitToPage="1".*tabSelected="1".*paperSize="9".*fitToHeight="0".*&amp;P/s);
  expect([...xml.matchAll(/<brk id="(\d+)"/g)].map(([, row]) => sheet[`A${+row + 1}`].v)).toEqual([
    'Unit: 08',
    'Unit: Rakit',
    'Unit: Rakit',
  ]);
});

test('past its limit it is refused before any entry is read', async () => {
  const recap = {groupBy: 'unit', range: {}, groups: [{}], total: {count: 10_001}};
  expect(await faultOf(exportRecap({}, recap, 'workbook'))).toEqual({
    code: 'too-many-entries',
    cause: 'range',
  });
});
