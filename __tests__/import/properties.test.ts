import fc from 'fast-check';
import {FileError} from '../../models/file-error';
import {checkRows} from '../../models/log-list/check-rows';
import {withStatus} from '../../models/import/plan';
import {isLog} from '../../models/log-list/row';
import {isComplete, suggestMapping} from '../../models/log-list/mapping';
import {FORMATS, inventTable, saveAs} from '../../scripts/support/invented-list';
import {openDatabase} from '../support/database';
import {importInto, inspect, parse, workbook} from '../support/lists';

const logNumber = fc.oneof(
  fc.integer({min: 1, max: 30}).map(n => `lg-${n}`),
  fc.integer({min: 10, max: 999_999_999_999}),
  fc.constantFrom('007', '12-3', 'MAR-01', '12E3', ' a  b1 ', 'É,"1"', 'Total', ''),
);
const volume = fc.oneof(
  {weight: 4, arbitrary: fc.integer({min: 0, max: 2_000_000}).map(n => n / 100_000)},
  {weight: 1, arbitrary: fc.constantFrom('1,25', '2.5 m³', 'abc', '', -1)},
);
const row = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.tuple(
      logNumber,
      fc.constantFrom('Kapur', 'Ipê; roxo', '12"', ''),
      fc.constantFrom(8.2, 10, 'n/a', ''),
      volume,
    ),
  },
  {weight: 1, arbitrary: fc.constant([''])},
);
// The first log is fixed, since a row with no number right under the header is a sub-heading.
const rows = fc
  .array(row, {maxLength: 40, size: 'max'})
  .map(rest => [['A1', 'Kapur', 8, 1.5], ...rest]);
const titled = body => [
  ['List, January'],
  [''],
  ['Log No', 'Species', 'Length', 'Volume'],
  ...body,
];

// A length with nothing else reads as a running number.
const isUnused = ([log, species, length, m3]) =>
  !log && !species && !m3 && (!length || length === 10);

test('one list as CSV, XLS and XLSX imports the same', async () => {
  await fc.assert(
    fc.asyncProperty(rows, async body => {
      const [csv, ...workbooks] = await Promise.all(
        FORMATS.map(format => inspect(saveAs(titled(body), format))),
      );
      expect(csv.logs.length).toBeGreaterThan(0);
      workbooks.forEach(result => expect({...result, sheet: null}).toEqual(csv));
    }),
    {seed: 31, numRuns: 100},
  );
});

test('every non-blank row has one status, and a second import adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(...FORMATS), async (body, format) => {
      const {logs} = await openDatabase();
      const bytes = saveAs(titled(body), format);
      const filledRows = body.flatMap((cells, i) =>
        cells.some(cell => cell !== '') && !isUnused(cells) ? [i + 4] : [],
      );

      const plans = [await importInto(logs, bytes), await importInto(logs, bytes)];
      for (const plan of plans) {
        expect(plan.rows.map(({source}) => source.number)).toEqual(filledRows);
      }
      expect(plans.map(plan => withStatus(plan, 'added').length)).toEqual([
        (await logs.overview()).logCount,
        0,
      ]);
    }),
    {seed: 32, numRuns: 100},
  );
});

const table = inventTable(30, 5, 1);
const FILES = [
  ...FORMATS.map(format => [format, saveAs(table, format)]),
  ['xlml', workbook(table, 'xlml')],
];

test.each(FILES)('damaged %s ends in a result or a typed error', async (_, whole) => {
  const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(
      changes,
      fc.option(fc.nat(whole.length), {freq: 2}),
      async (overwrites, cut) => {
        const bytes = whole.slice(0, cut ?? whole.length);
        overwrites.forEach(([at, byte]) => (bytes[at] = byte));
        try {
          const list = await parse(bytes);
          const mapping = suggestMapping(list);
          const logs = isComplete(mapping)
            ? (await checkRows(list, mapping)).rows.filter(isLog)
            : [];
          expect(logs.filter(log => !Number.isSafeInteger(log.volume))).toEqual([]);
        } catch (error) {
          expect(error).toBeInstanceOf(FileError);
        }
      },
    ),
    {seed: 33, numRuns: 400},
  );
});
