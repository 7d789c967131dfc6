import writeXlsxFile from 'write-excel-file/universal-single-thread';
import type {Exporter} from '../../models/device';
import {PARTY_KINDS} from '../../models/entities';
import {COLUMNS_WITH_NOTE} from '../../models/recap-files';
import type {ExportedEntry} from '../../models/repositories';
import {pageSetup} from './page-setup';
import {logVolumeCell, recapSheet} from './recap-sheet';

const toRow = (entry: ExportedEntry) => [
  entry.logNumber,
  logVolumeCell(entry.volume),
  {value: new Date(entry.date), format: 'yyyy-mm-dd'},
  ...PARTY_KINDS.map(kind => entry[kind]),
  entry.note,
];

/** The first sheet is the rows that Import takes back. It opens on the second, for print. */
export const workbookFile: Exporter['workbookFile'] = async (name, recap, entries, words) => {
  const {breaks, ...printed} = recapSheet(recap, entries, words);
  const rows = {
    sheet: words.rowsSheet,
    data: [COLUMNS_WITH_NOTE, ...entries.flat().map(toRow)],
    columns: [32, 11, 12, 18, 18, 18, 18, 24].map(width => ({width})),
    stickyRowsCount: 1,
  };
  const options = {fontFamily: 'Arial', fontSize: 10, features: [pageSetup(breaks)]};
  const workbook = writeXlsxFile([rows, printed], options);
  return {
    name: `${name}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    pieces: [new Uint8Array(await workbook.toArrayBuffer())],
  };
};
