import {read, utils} from '@e965/xlsx';
import {workbookFile} from '../../services/workbook';
import {bytesOf} from '../support/exports';

// As on Hermes.
delete globalThis.ReadableStream;
delete globalThis.CompressionStream;

const entryOf = (logNumber, volume) => ({
  ...{logNumber, volume, date: '2027-01-06'},
  ...{route: 'Km 12', driver: '=1+1', captain: 'André <&>', unit: '08'},
});

test('the workbook has the header and rows of the CSV, with only the volumes as numbers', async () => {
  const pages = [[entryOf('0012', 10_050)], [entryOf('123456789012345678', 1)]];
  const {Recap: sheet} = read(await bytesOf(workbookFile('recap', pages))).Sheets;
  const rest = ['2027-01-06', 'Km 12', '=1+1', 'André <&>', '08'];
  expect(utils.sheet_to_json(sheet, {header: 1})).toEqual([
    ['logNumber', 'volumeM3', 'date', 'route', 'driver', 'captain', 'unit'],
    ['0012', 1.005, ...rest],
    ['123456789012345678', 0.0001, ...rest],
  ]);
  expect([sheet.B2.w, sheet.E2.f]).toEqual(['1.0050', undefined]);
});

test('it is compressed, and is written while later pages are still unread', async () => {
  let pagesRead = 0;
  function* pages() {
    while (pagesRead < 20) {
      pagesRead++;
      yield Array.from({length: 500}, (_, i) => entryOf(`L${pagesRead}-${i}`, i));
    }
  }
  let [size, sizeBeforeLastPage] = [0, 0];
  for await (const piece of workbookFile('recap', pages()).pieces) {
    size += piece.length;
    sizeBeforeLastPage = pagesRead < 20 ? size : sizeBeforeLastPage;
  }
  expect(size).toBeLessThan(10_000 * 50);
  expect(sizeBeforeLastPage).toBeGreaterThan(size / 2);
});

test('a failed read fails the workbook, and does not end it early', async () => {
  function* pages() {
    yield [entryOf('A1', 1)];
    throw new Error('disk I/O error');
  }
  await expect(bytesOf(workbookFile('recap', pages()))).rejects.toThrow('disk I/O error');
});
