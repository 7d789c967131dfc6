import {readHeading} from '../../models/log-list/headings';
import {assignColumn, suggestMapping} from '../../models/log-list/mapping';
import {inspect, parse, volumesOf, workbook} from '../support/lists';

const HEADINGS = {
  logNumber: [
    'logNumber',
    'LOG_NO.',
    'Timber number',
    'Bunch ID',
    'tag-no',
    'No. Batang',
    'Nomor Kayu',
    'No Balak',
    'No. Log',
    'N° grume',
    'N\uFFFD grume',
    'Nº da tora',
    'Código de troza',
    'C\uFFFDdigo de troza',
    'Holznummer',
    'Kode Kayu',
    'No. Label',
  ],
  bareLog: ['Log', 'Tag', 'Log #'],
  barcode: ['Barcode', 'No. Barcode'],
  volume: [
    'volumeM3',
    'Vol.',
    'M³',
    'm3',
    'CBM',
    'Isi (m3)',
    'Kubikasi',
    'Isipadu',
    'Volumen',
    'Fm',
    'Net Volume',
    'Volume Bersih (m\uFFFD)',
    'Log Volume',
    'Volume (m^3)',
    'Volume/M3',
    'Sum of Net M3',
    'JAS m3',
    'Festmeter',
  ],
  species: ['Species', 'Jenis Kayu', 'Essence', 'Espécie', 'Holzart'],
  length: [
    'lengthCm',
    'Panjang (m)',
    'Longueur',
    'Comprimento',
    'Longitud',
    'Largo',
    'Länge',
    'L\uFFFDnge',
  ],
  diameter: [
    'Dia',
    'Diam.',
    'Ø (cm)',
    'Diamètre',
    'Diámetro',
    'Durchmesser',
    'Avg Dia',
    'Diameter Rata-rata',
  ],
  nothing: [
    'No',
    'No.',
    '',
    'Price/m3',
    '$/m3',
    'Rp per m³',
    'Volume Hoppus',
    'Volume Cacat',
    'Volume %',
    'Volume (ft3)',
    'Volume (BF)',
    'Volume (ton)',
    'Volume (cm3)',
    'Length (ft)',
    'Dia (")',
    'Cacat Panjang',
    'Girth',
    'Mid dia',
    '\uFFFD'.repeat(6),
  ],
};

test.each(Object.entries(HEADINGS))('headings for %s', (kind, headings) => {
  const others = headings.filter(heading => (readHeading([heading]).kind ?? 'nothing') !== kind);
  expect(others).toEqual([]);
});

test.each([
  ['net before plain before gross', 'Tag,Gross Vol,Vol,Vol Netto\nA1,3,2,1', {volume: 'D'}],
  ['the most distinct log column', 'Bunch No,Tag,Vol\nB1,A1,1\nB1,A2,1', {logNumber: 'B'}],
  ['a barcode only without a log column', 'Barcode,Vol\n901,1', {logNumber: 'A'}],
  ['no diameter of two', 'Tag,Vol,Dia,Dia\nA1,1,50,60', {diameter: null}],
  [
    'a header over two rows',
    'Nomor,Ukuran,\nKayu,Panjang,Volume\nA1,8,1.5',
    {logNumber: 'A', length: 'B', volume: 'C'},
  ],
  [
    'a header over three rows',
    'No,Ukuran,\nKayu,Panjang,\n,(m),Volume\nA1,8,1.5',
    {logNumber: 'A', length: 'B', volume: 'C'},
  ],
  ['a heading over gross and net', 'Tag,Volume,\n,Gross,Net\nA1,2,1.5', {volume: 'C'}],
  [
    'no defect under its own heading',
    'Tag,Cacat,,Volume\n,Panjang,Volume,\nA1,1,0.2,2',
    {length: null, volume: 'D'},
  ],
  [
    'a header in two languages',
    'Log No,Volume\nNo Kayu,Isi\nA1,1.5',
    {logNumber: 'A', volume: 'B'},
  ],
])('%s', async (_, csv, mapping) => {
  expect(await inspect(csv)).toMatchObject({mapping, invalidRows: []});
});

test('cubic feet in a row of units are not taken for m³', async () => {
  expect(await inspect('Log No,Volume\n,(ft3)\nA1,44.1')).toEqual({error: 'columns-not-found'});
});

test('the header may be the 30th row but not the 31st', async () => {
  const titled = titles => `${'Title\n'.repeat(titles)}Log No,Volume\nA1,1`;
  expect(volumesOf(await inspect(titled(29)))).toEqual({A1: '1.0000'});
  expect((await parse(titled(32))).headerRow).toBeNull();
});

test.each(['xlsx', 'xls'])('a merged heading in %s covers only its own columns', async format => {
  const table = [
    ['Log No', 'Cacat', null, null],
    [null, 'Panjang', 'Diameter', 'Volume'],
    ['A1', 1, 20, 2.5],
  ];
  const {mapping} = await inspect(workbook(table, format, {merges: ['A1:A2', 'B1:C1']}));
  expect(mapping).toMatchObject({length: null, diameter: null, volume: 'D'});
});

test.each(['Vol,JAS m3', 'Volume,Net', 'Gross Vol,Volume Rusak'])(
  'which of %s is the volume is a question',
  async headings =>
    expect(await inspect(`Tag,${headings}\nA1,2,1.5`)).toEqual({error: 'columns-not-found'}),
);

test.each([
  ['Length (m);Dia (mm)', '8,2;650', 820, 65],
  ['Length;Dia', '8,2;0,65', 820, 65],
  ['Length;Diam.', '820;65', 820, 65],
  ['Length (cm);Dia (cm)', '1.250;65.125', 1250, 65.13],
  ['Length (mm);Dia (mm)', '12,500;1.250', 1250, 125],
  ['Length;Dia (mm)', '1 250;1\u202F050,5', 1250, 105.05],
  ['Length (m);Dia (m)', '800 cm;650mm', 800, 65],
  ['Length;Dia\n;;(mm);(m)', '8200;0.65', 820, 65],
])('sizes under %j', async (headings, cells, lengthCm, diameterCm) => {
  const {logs} = await inspect(`Tag;Vol;${headings}\nA1;1;${cells}`);
  expect(logs).toMatchObject([{lengthCm, diameterCm}]);
});

test('one column cannot serve two fields', async () => {
  const list = await parse('Tag,Vol,Length\nA1,1,8.2');
  const mapping = assignColumn(list, suggestMapping(list), 'length', 1);
  expect(mapping.columns).toMatchObject({logNumber: 0, volume: null, length: 1});
});

test('without a header, a title does not make every row too long', async () => {
  const result = await inspect('Список\nA1,1.5\nA2,2', {logNumber: 'A', volume: 'B'});
  expect(volumesOf(result)).toEqual({A1: '1.5000', A2: '2.0000'});
});
