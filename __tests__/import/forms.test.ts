import {formatLogVolume} from '../../models/volume';
import {FORMATS} from '../../scripts/support/invented-list';
import {inspect} from '../support/lists';
import {randomForm, SPOILS} from '../support/random-form';

const FORM_COUNT = Number(process.env.FORMS ?? 300);

const logsOf = ({logs = []}) => logs.map(log => `${log.logNumber}=${Number(log.volumeM3)}`);

test.each(FORMATS)('a random list in a random form comes back whole from %s', async format => {
  for (let seed = 1; seed <= FORM_COUNT; seed++) {
    const {logs, hasTotal, letters, saveAs} = randomForm(seed);
    const result = await inspect(saveAs(format), letters);
    expect({seed, ...result}).toMatchObject({
      seed,
      logs: logs.map(log => ({logNumber: `${log.number}`, volumeM3: formatLogVolume(log.volume)})),
      notLogRows: result.invalidRows,
      warningRows: [],
      verdict: hasTotal ? 'agrees' : expect.not.stringMatching('doubt'),
    });
  }
});

test.each(Object.keys(SPOILS))(
  'with a row %s, the verdict never agrees with wrong logs',
  async how => {
    let doubted = 0;
    for (let seed = 1; seed <= FORM_COUNT / 2; seed++) {
      const {logs, letters, spoil} = randomForm(seed);
      const result = await inspect(spoil(how), letters);
      const right = logs.map(log => `${log.number}=${log.volume / 10_000}`).sort();
      const isWrong = logsOf(result).sort().join() !== right.join();
      expect({seed, agreesWrongly: isWrong && result.verdict === 'agrees'}).toEqual({
        seed,
        agreesWrongly: false,
      });
      doubted += Number(result.verdict === 'doubt');
    }
    // A log under the form is still read, so those lists are right.
    expect(doubted > FORM_COUNT * 0.4).toBe(how !== 'moved under the form');
  },
);

const TWO_COLUMNS = 'Log No,Volume\nK-11,2.8\nK-12,2.5\nK-13,3.95\n';
const WITH_SIZES = 'Log No,Length,Dia,Volume\nK-11,8,50,2.8\nK-12,8,50,2.5\nK-13,8,50,3.95\n';
const WITH_SPECIES = 'No,Tag,Species,m3\n1,K-11,Kapur,2.8\n2,K-12,Kapur,2.5\n3,K-13,Ulin,3.95\n';

test.each([
  ...['3x', '(3)', 'Σ3', '1 s/d 3', 'Los 12'].map(label => [
    `a total called ${label}`,
    `${TWO_COLUMNS}${label},9.25`,
  ]),
  ['a total that fills every column', `${WITH_SIZES}3PC,24,50,9.25`],
  ['a total that the running number counts', `${WITH_SPECIES}4,3 pcs,,9.25`],
  ['a total above the logs', WITH_SPECIES.replace('\n', '\n,All 3 logs,,9.25\n')],
  [
    'a total for each page, the last of one log',
    'Log No,Volume\nK-11,2.8\nK-12,2.5\nPage 1,5.3\nK-13,3.95\nPage 2,3.95\nPages 1-2,9.25',
  ],
  [
    'sums carried over a repeated title and header',
    'PT X,Page 1\nLog No,Volume\nK-11,2.8\nK-12,2.5\nC/F,5.3\n' +
      'PT X,Page 2\nLog No,Volume\nB/F,5.3\nK-13,3.95\nTotal,9.25',
  ],
  ['a summary by size', `${TWO_COLUMNS}Total,9.25\n40-49 cm,5.3\n50-59 cm,3.95`],
  ['a summary by grade', `${TWO_COLUMNS}Total,9.25\nGrade 1,5.3\nGrade 2,3.95`],
  ['a summary above the total', `${WITH_SPECIES}\n,Kapur,,5.3\n,Ulin,,3.95\n,Total,,9.25`],
  [
    'a second table under the total',
    `${WITH_SPECIES},Total,,9.25\nNo,Jenis,Batang,M3\n1,Kapur,2,5.3\n2,Ulin,1,3.95\n,Total,3,9.25`,
  ],
  ['a bill under the total', `${TWO_COLUMNS}Total,9.25\nPrice per m3,150\nVAT 11%,152.6`],
  ['a small table above the list', `Timber,Volume\nKapur,5.3\nUlin,3.95\n\n${TWO_COLUMNS}`],
  ['a row that letters and numbers the columns', WITH_SIZES.replace('\n', '\nA,1,2,3\n')],
  [
    'a band and a total in the running number’s column',
    'Log No,,Volume\nSeq.,Tag,\nBlock 1\n1,K-11,2.8\n2,K-12,2.5\n3,K-13,3.95\nSum of 3,,9.25',
  ],
])('%s leaves the three logs, and no fault', async (_, csv) => {
  const result = await inspect(csv);
  expect(logsOf(result)).toEqual(['K-11=2.8', 'K-12=2.5', 'K-13=3.95']);
  expect(result).toMatchObject({notLogRows: result.invalidRows, warningRows: []});
  expect(result.verdict).not.toBe('doubt');
});

test.each([
  ['of the same series', 'Tag,Vol\nK-98,1.2\nK-99,1.3\nK-100,2.5'],
  ['that starts another series', 'Tag,Vol\nKAPUR 11,1.2\nKAPUR 12,1.3\nULIN 1,2.5\nULIN 2,1'],
  ['with a species and a length', 'Tag,Species,Length,Vol\nK-1,a,8,1.2\nK-2,a,8,1.3\n70/A,b,9,2.5'],
])('a log %s may be as large as those above it together', async (_, csv) => {
  expect(await inspect(csv)).toMatchObject({invalidRows: [], warningRows: []});
});

test('a series that comes back after many rows is in doubt where it could be a total', async () => {
  const others = Array.from({length: 9}, (_, at) => `MRT 1${at},3`).join('\n');
  const csv = `Tag,Vol\nMRT 9,3\nULIN 275,2\n${others}\nTruck 2\nMRT 20,1\nMRT 21,2\nULIN 276,3`;
  expect((await inspect(csv)).verdict).toBe('doubt');
});

test('log 2 of a supplier named Total may come third', async () => {
  const csv = 'Supplier,Log No,Volume\nAcme,1,2.8\nAcme,3,2.5\nTotal Timber Ltd,2,3.95';
  expect(logsOf(await inspect(csv))).toEqual(['1=2.8', '3=2.5', '2=3.95']);
});

test.each([
  ['a known word', `${TWO_COLUMNS}Jumlah,12`, '-2.75'],
  ['an unknown word', `${WITH_SPECIES},Yhteensä,,8`, '1.25'],
])('a total under %s that is out of date is no log, and the gap is told', async (_, csv, gap) => {
  expect(await inspect(csv)).toMatchObject({totalM3: '9.25', ownTotal: {differenceM3: gap}});
});

test('an odd row under the total that may be a log is added, in doubt', async () => {
  expect(await inspect(`${TWO_COLUMNS}Total,9.25\n9001/A,1`)).toMatchObject({
    totalM3: '10.25',
    verdict: 'doubt',
  });
});
