import {openDatabase} from '../support/database';
import {inspect, planOf, reasonsOf, volumesOf, workbook} from '../support/lists';

const LOGS = 'No;Log No;Volume;Remarks\n1;A1;1,5;\n2;A2;2,5;\n';

test.each([
  [';Total;9;', 'total-row'],
  [';Blok 4 jumlah:;9;', 'total-row'],
  [';Summe;4,03;', 'total-row'],
  [';m3;4;', 'total-row'],
  [';2;4;', 'total-row'],
  [';2 pcs;4;', 'total-row'],
  [';;4;', 'total-row'],
  ['(1);(2);(3);(4)', 'column-numbers'],
  ['3;;1;', 'log-missing'],
  [`3;${'9'.repeat(101)};1;`, 'log-too-long'],
  ['3;A\uFFFD3;1;', 'log-garbled'],
  ['3;1,2E+17;1;', 'log-changed'],
  ['3;#N/A;1;', 'log-changed'],
  ['3;A3;;', 'volume-missing'],
  ['3;A3;1.234,56;', 'volume-unreadable'],
  ['3;A3;1000000,01;', 'volume-too-large'],
  ['3;A3;1;x;y', 'extra-cells'],
])('the row %j is invalid: %s', async (row, reason) => {
  const result = await inspect(LOGS + row);
  expect([reasonsOf(result.invalid), result.totalM3]).toEqual([[`4 ${reason}`], '4.00']);
});

test.each([
  '3;TOTAL-1;4;',
  '3;A3;4;',
  'Sub-total pile 1;X9;9;',
  ';X9;9;TOTAL',
  '3;2 A;4;',
  '3;002;4;',
  '3;1E-5;1;',
  '3;A3;1;total loss of bark',
  '3;A3;1;25;',
])('the row %j is a log', async row =>
  expect(await inspect(LOGS + row)).toMatchObject({
    invalidRows: [],
    warningRows: [],
    logs: {length: 3},
  }),
);

test.each([
  ['with a repeated log', 'A1,1\nA1,1\nA2,2\nSumme,4', [5]],
  ['without a repeated log', 'A1,1\nA1,1\nA2,2\nSumme,3', [5]],
  ['with a row that has no number', 'A1,1\n,5\nA2,2\nSumme,8', [3, 5]],
  ['counting a row without a volume', 'A1,1\nA2,-\nA3,2\n3,3', [3, 5]],
  ['per page and overall', 'A1,1\nA2,2\nSeite,3\nA3,4\nA4,5\nSeite,9\nGesamt,12', [4, 7, 8]],
])('a total in any language, %s', async (_, rows, invalidRows) => {
  expect(await inspect(`Tag,Vol\n${rows}`)).toMatchObject({invalidRows});
});

test.each([
  ['Tag,Vol,Remarks\nA1,1,25,', 'at the volume'],
  ['Tag,Length,Vol,Remarks\nA1,8,2,1.5,', 'before the volume'],
])('an unquoted decimal comma in %j, %s, is never a volume', async csv => {
  expect(reasonsOf((await inspect(csv)).invalid)).toEqual(['2 extra-cells']);
});

test.each([
  ['with a formula', '1;2;3;4;5=3x4', []],
  ['as Excel stores (1)', '-1;-2;-3;-4;-5', []],
  ['with a column moved', '1;2;5;4;3', [2]],
  ['with a column removed', '1;2;3;4;6', [2]],
  ['with a column added', '1;2;new;3;4', [2]],
])('a row that numbers the columns, %s, is never a log', async (_, row, invalidRows) => {
  const result = await inspect(`No;Log No;Length;Dia;Volume\n${row}\n1;2;8;50;3`);
  expect([volumesOf(result), result.invalidRows]).toEqual([{2: '3.0000'}, invalidRows]);
});

test('odd rows are added with a warning', async () => {
  const result = await inspect(
    'Tag,Vol,Species,Length,Dia\nA1,0,,,\nA2,100.01,,,\nLOOSE,1,,,\nA4,100,Ip\uFFFD,n/a,?',
  );
  expect(result.logs).toHaveLength(4);
  expect(reasonsOf(result.warnings)).toEqual([
    '2 volume-zero',
    '3 volume-large',
    '4 log-without-digit',
    '5 species-garbled',
    '5 length-unreadable',
    '5 diameter-unreadable',
  ]);
});

describe.each(['xlsx', 'xls'])('numbers in %s', format => {
  const read = (logCell, volumeCell) =>
    inspect(
      workbook(
        [
          ['Tag', 'Vol'],
          [logCell, volumeCell],
        ],
        format,
      ),
    );

  test.each([
    [7, '0000', '0007'],
    [8, '"LE-"000', 'LE-008'],
    [307, '0.0', '307'],
    [112.2, '0.00', '112.20'],
    [12.5, '0', '12.5'],
    [1204, '#,##0', '1204'],
    [123456789012, '0.00E+00', '123456789012'],
    [999999999999999, 'General', '999999999999999'],
  ])('%d shown as %s is the log %s', async (v, z, logNumber) => {
    expect(volumesOf(await read({t: 'n', v, z}, {t: 'n', v: 1.23456, z: '0.0'}))).toEqual({
      [logNumber]: '1.2346',
    });
  });

  test('a volume that became a date is invalid', async () => {
    expect(reasonsOf((await read('A1', {t: 'n', v: 46143, z: 'd-mmm'})).invalid)).toEqual([
      '2 volume-unreadable',
    ]);
  });
});

test('a skipped row carries the stored volume, or that of the row that it repeats', async () => {
  const {logs, importLogs} = await openDatabase();
  await importLogs({A1: 10_000});
  const kept = async mode =>
    (await planOf(logs, 'Tag,Vol\nA1,1.1\nA2,2\nA2,2.2\nA1,1.2', mode)).rows
      .filter(row => row.status === 'skipped')
      .map(row => [row.source.number, (row.repeats ?? row.stored).volume]);

  expect(await kept('add')).toEqual([
    [2, 10_000],
    [4, 20_000],
    [5, 11_000],
  ]);
  expect(await kept('replace')).toEqual([
    [4, 20_000],
    [5, 11_000],
  ]);
});
