import {fixture, inspect, reasonsOf, workbook} from '../support/lists';

const logsOf = ({logs = []}) =>
  logs.map(log => `${log.logNumber}=${Number(log.volumeM3)}`).join(' ');
const FOUR = 'K-11=2.8 K-12=2.5 K-13=3.95 K-14=1.6';

describe('every table is read', () => {
  test.each([
    [
      'side by side, with other columns',
      'No,Tag,Vol,Tag,Dia,Vol\n1,K-11,2.8,K-13,50,3.95\n2,K-12,2.5,K-14,60,1.6',
    ],
    [
      'side by side, each under its title',
      'Truck 1,,Truck 2,\nTag,Vol,Tag,Vol\nK-11,2.8,K-13,3.95\nK-12,2.5,K-14,1.6',
    ],
    [
      'side by side, the second starting lower',
      'Tag,Vol,,,\nK-11,2.8,,Tag,Vol\nK-12,2.5,,K-13,3.95\n,,,K-14,1.6',
    ],
    [
      'stacked, in other words and another order',
      'Tag,Vol\nK-11,2.8\nK-12,2.5\nIsi,Jenis,No Kayu\n3.95,Ulin,K-13\n1.6,Ulin,K-14',
    ],
    [
      'stacked, further right',
      'Tag,Vol,,,\nK-11,2.8,,,\nK-12,2.5,,,\n,,,Tag,Vol\n,,,K-13,3.95\n,,,K-14,1.6',
    ],
    [
      'stacked, under two header rows',
      'Tag,Vol\nK-11,2.8\nK-12,2.5\nTag,Volume,\n,Gross,Net\nK-13,4.1,3.95\nK-14,1.7,1.6',
    ],
    [
      'but not a recap beside it',
      'Tag,Vol,,Species,m3\nK-11,2.8,,Ulin,5.3\nK-12,2.5,,Kapur,5.55\nK-13,3.95,,,\nK-14,1.6,,,',
    ],
  ])('%s', async (_, csv) => {
    const result = await inspect(csv);
    expect([logsOf(result), result.verdict]).toEqual([FOUR, 'unchecked']);
  });

  test.each([
    ['A', 'B'],
    ['C', 'D'],
    ['A', 'D'],
  ])('mapping %s and %s by hand maps them all', async (logNumber, volume) => {
    const csv =
      'Stem,Content,Stem,Content\nK-11,2.8,K-12,2.5\nLen,Content,Stem\n8,3.95,K-13\n9,1.6,K-14';
    const titled = csv.replace('\nLen', '\nK-11,2.8,K-12,2.5\nLen');
    expect(logsOf(await inspect(titled, {logNumber, volume}))).toBe(FOUR);
  });
});

test.each([
  [
    'under a header whose volume is unknown',
    'Tag,Length,Vol\nK-11,8,2.8\nK-12,9,2.5\nTag,Length,Dia,Content\nK-13,8,52,3.95',
    5,
  ],
  ['in a second block without headings', 'Tag,Vol,,,\nK-11,2.8,,K-13,3.95\nK-12,2.5,,,', 2],
  [
    'in other columns under the total',
    'Tag,Vol,,,\nK-11,2.8,,,\nK-12,2.5,,,\nTotal,5.3,,,\n,,,K-13,3.95',
    5,
  ],
  ['above the header', 'K-13,3.95\nTag,Vol\nK-11,2.8\nK-12,2.5\nTotal,5.3', 1],
])('a log %s is not imported unseen, nor lost unseen', async (_, csv, row) => {
  const result = await inspect(
    workbook(
      csv.split('\n').map(line => line.split(',')),
      'xlsx',
    ),
  );
  expect(result).toMatchObject({
    totalM3: '5.30',
    verdict: 'doubt',
    doubts: [{cause: 'outside', rows: [row]}],
  });
});

describe('a log number in two columns', () => {
  test.each([
    [
      'a prefix under one heading',
      'Log No,,Vol\nKA,1229,2.8\nKA,1231,2.5\nKB,1229,3',
      'KA 1229=2.8 KA 1231=2.5 KB 1229=3',
    ],
    [
      'a tree written once',
      'Log No,Part,Vol\n214,A,2.8\n,B,2.5\nTotal,,5.3\n,C,3\n219,A,1',
      '214 A=2.8 214 B=2.5 214 C=3 219 A=1',
    ],
    [
      'numbered sections',
      'Log No,Cut,Vol\n214,1,2.8\n214,2,2.5\n219,1,3',
      '214 1=2.8 214 2=2.5 219 1=3',
    ],
    [
      'not with a grade beside distinct numbers',
      'Log No,Grade,Vol\n214,A,2.8\n215,A,2.5\n219,B,3',
      '214=2.8 215=2.5 219=3',
    ],
    [
      'not with a running number beside a repeat',
      'No,Log No,Vol\n1,214,2.8\n2,214,2.5\n3,219,3',
      '214=2.8 219=3',
    ],
  ])('%s', async (_, csv, logs) => expect(logsOf(await inspect(csv))).toBe(logs));
});

test('a struck-out row in an XLS is left out', async () => {
  const result = await inspect(fixture('struck-out.xls', 'saved-again'));
  expect([logsOf(result), result.verdict]).toEqual(['K-11=2.8 K-12=2.5 K-13=3.95', 'agrees']);
  expect(reasonsOf(result.invalid)).toEqual(['3 struck-out', '6 total-row']);
});

test.each(['"""', '〃', '-do-', 'sda', "''"])(
  'the ditto mark %s repeats a species or a size',
  async mark => {
    const cell = mark === '"""' ? '""""' : mark;
    const {logs, warnings} = await inspect(
      `Tag,Species,Length,Vol\nK-11,Ulin,8.2,1\nK-12,${cell},${cell},2\nK-13,-,-,2`,
    );
    expect(logs.map(log => [log.species, log.lengthCm])).toEqual([
      ['Ulin', 820],
      ['Ulin', 820],
      [null, null],
    ]);
    expect(warnings).toEqual([]);
  },
);

const THREE = 'Tag,Vol\nK-11,2.8\nK-12,2.5\nK-13,3.95\n';

test.each([
  ['subtotals alone', 'Tag,Vol\nK-11,2.8\nK-12,2.5\nTotal,5.3\nK-13,3.95\nTotal,3.95', 'agrees'],
  [
    'subtotals above their logs',
    'Tag,Vol\nKapur,5.3\nK-11,2.8\nK-12,2.5\nUlin,3.95\nK-13,3.95',
    'agrees',
  ],
  ['a total inside its label', `${THREE}"Total: 3 logs, 9.25 m³",`, 'agrees'],
  ['another labelled figure', `${THREE}Total,9.25\nTotal to date,120.5`, 'agrees'],
  ['a count alone', `${THREE}Total logs,3`, 'unchecked'],
  ['a capacity in the title', `Barge capacity: 3000 m3,\n${THREE}`, 'unchecked'],
  ['a repeat with the same volume', `${THREE}K-11,2.8`, 'unchecked'],
  ['an unreadable size', 'Tag,Length,Vol\nK-11,n/a,2.8\nK-12,8,2.5\nTotal,,5.3', 'agrees'],
  ['a gap of over 0.01 × √3', `${THREE}Total,9.27`, 'doubt'],
  ['a gap of half the smallest log', `${THREE}K-14,0.02\nTotal,9.28`, 'doubt'],
  ['a subtotal whose logs are missing', `${THREE}Subtotal,9.25\nSubtotal,4.1`, 'doubt'],
  ['an end on a sum carried forward', `${THREE}Carried forward,9.25`, 'doubt'],
  ['a log of another series with no volume', `${THREE}MRT 55,\nTotal,9.25`, 'doubt'],
  ['a total that carries on the log numbers', 'Tag,Vol\n1,2.8\n2,2.5\n3,3.95\n4,9.25', 'doubt'],
])('the verdict on %s', async (_, csv, verdict) =>
  expect((await inspect(csv)).verdict).toBe(verdict),
);

test('doubt names each cause with its rows and m³', async () => {
  const {doubts} = await inspect(`${THREE}K-12,4\n,1.5\nK-15,150`);
  expect(doubts).toEqual([
    {cause: 'invalid', rows: [6], totalM3: '1.50'},
    {cause: 'repeat', rows: [5], totalM3: '4.00'},
    {cause: 'warning', rows: [7], totalM3: '150.00'},
  ]);
});
