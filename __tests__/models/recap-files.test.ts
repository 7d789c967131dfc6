import {csvParseRows} from 'd3-dsv';
import {recapParcel} from '../../components/entries/recap-parcel';
import {today} from '../../models/day';
import '../../translation';
import {openDatabase} from '../support/database';
import {bytesOf} from '../support/exports';
import {inspect, volumesOf} from '../support/lists';

const exportOf = async (entries, groupBy = 'unit', range = {}) => {
  const {logs, importLogs, session} = await openDatabase();
  await importLogs(Object.fromEntries(entries.map(([logNumber, volume]) => [logNumber, volume])));
  for (const [logNumber, , names] of entries) {
    await logs.addEntry(logNumber, await session(names));
  }
  const {files, summary} = await recapParcel({logs}, await logs.recap(groupBy, range), [
    'csv',
    'summary',
  ]);
  const read = file => ({name: file.name, text: String(bytesOf(file))});
  return {csv: read(files[0]), summary: read(summary)};
};

test('the CSV has a byte-order mark, CRLF, four decimals and no total row', async () => {
  const {csv} = await exportOf([['007', 12_340]]);
  expect(csv).toEqual({
    name: `recap-by-unit-all-dates-exported-${today()}.csv`,
    text: '\uFEFFlogNumber,volumeM3,date,route,driver,captain,unit\r\n="007",1.2340,2027-01-06,Km 12,Budi,Hasan,BG Sinar 8\r\n',
  });
});

test('names stay text', async () => {
  const drivers = ['=1+1', 'Budi, "Jr."', '@SUM(A1)', '+62 81', '-5', 'a;=1+1'];
  const {csv} = await exportOf(drivers.map((driver, i) => [`L${i}`, 1, {driver}]));
  expect(
    csvParseRows(csv.text)
      .slice(1)
      .map(row => row[4]),
  ).toEqual(["'=1+1", 'Budi, "Jr."', "'@SUM(A1)", "'+62 81", '-5', 'a;=1+1']);
  expect(csv.text).toContain('"a;=1+1"');
});

test('the CSV imports back with the same logs, volumes and total', async () => {
  const logs = {'007': 10_050, '=A1': 26_750, '-B 2': 1, 'C,"3"': 999_999, 'É;4': 0};
  const {csv, summary} = await exportOf(
    Object.entries(logs).map(log => [...log, {driver: 'Budi, "Jr."'}]),
  );
  const imported = await inspect(csv.text);
  expect(volumesOf(imported)).toEqual({
    '007': '1.0050',
    '=A1': '2.6750',
    '-B 2': '0.0001',
    'C,"3"': '99.9999',
    'É;4': '0.0000',
  });
  expect(summary.text).toContain(`Grand total: 5 logs, ${imported.totalM3} m³`);
});

test('the summary names its grouping and range, and explains a rounding gap', async () => {
  const entries = [
    ['A1', 10_050, {driver: 'Budi', date: '2027-01-05'}],
    ['A2', 10_050, {driver: 'agus', date: '2027-01-06'}],
    ['A3', 50_000, {driver: 'agus', date: '2027-01-07'}],
  ];
  const {summary} = await exportOf(entries, 'driver', {from: '2027-01-05', to: '2027-01-06'});
  expect(summary).toEqual({
    name: `recap-by-driver-from-2027-01-05-to-2027-01-06-exported-${today()}.txt`,
    text: `Cargo recap by driver
2027-01-05 to 2027-01-06
Exported on ${today()}

• agus: 1 log, 1.01 m³
• Budi: 1 log, 1.01 m³

Grand total: 2 logs, 2.01 m³
Totals use unrounded volumes.
`,
  });
});
