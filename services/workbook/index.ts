import {writeXlsxStream} from 'hucre/xlsx';
import type {Pieces} from '../../models/device';
import {PARTY_KINDS} from '../../models/entities';
import {EXPORT_COLUMNS} from '../../models/recap-files';
import type {ExportedEntry} from '../../models/repositories';
import {createPacer} from '../../models/task';
import {ONE_M3} from '../../models/volume';
import {provideStreams} from './streams';

const COLUMNS = EXPORT_COLUMNS.map(header => ({
  header,
  width: header === 'volumeM3' || header === 'date' ? 12 : 24,
  numFmt: header === 'volumeM3' ? '0.0000' : undefined,
}));

// Excel would read `_x0041_` as A, and hucre leaves it as it is.
const asWritten = (text: string) => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

async function* rowsOf(pages: Pieces<ExportedEntry[]>) {
  const pacer = createPacer({});
  for await (const page of pages) {
    for (const entry of page) {
      const names = PARTY_KINDS.map(kind => asWritten(entry[kind]));
      yield [entry.logNumber, entry.volume / ONE_M3, entry.date, ...names];
      if (pacer.isDue()) {
        await pacer.pause(0);
      }
    }
  }
}

async function* workbookPieces(pages: Pieces<ExportedEntry[]>) {
  provideStreams();
  // hucre looks for this key, which Babel's generators lack on a Hermes without the symbol.
  const rows = {[Symbol.asyncIterator]: () => rowsOf(pages)};
  // Past Excel's 1,048,576 rows, it goes on in another sheet under the same header.
  const reader = writeXlsxStream(rows, {
    name: 'Recap',
    columns: COLUMNS,
    freezePane: {rows: 1},
  }).getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    yield next.value;
  }
}

/** The CSV's header and rows, with text as text and volumes as numbers in any language's Excel. */
export const workbookFile = (name: string, pages: Pieces<ExportedEntry[]>) => ({
  name: `${name}.xlsx`,
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pieces: workbookPieces(pages),
});
