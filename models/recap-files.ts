import type {Pieces, Summary} from './device';
import {PARTY_KINDS, type DateRange, type Day, type Totals} from './entities';
import {guardFormula} from './formula-guard';
import {memoize} from './memoize';
import type {ExportedEntry, Recap} from './repositories';
import {formatLogVolume, formatVolume, roundToHundredths, type Volume} from './volume';

export const EXPORT_COLUMNS = ['logNumber', 'volumeM3', 'date', ...PARTY_KINDS] as const;

/** An entry rescued from damaged data may have lost its volume. */
export type CsvEntry = Omit<ExportedEntry, 'volume'> & {volume: Volume | null};

const BYTE_ORDER_MARK = '\uFEFF';
// A semicolon is quoted too, because Excel splits on it in many countries.
const SPLITS_CELL = /[,;\r\n]/;

const csvText = (text: string) => {
  const cell = guardFormula(text);
  // The guard's own quotes stay bare: a quoted cell may be taken as text, `="0012"` and all.
  return SPLITS_CELL.test(text) || text.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
};

async function* csvPieces(pages: Pieces<CsvEntry[]>) {
  yield `${BYTE_ORDER_MARK}${EXPORT_COLUMNS.join(',')}\r\n`;
  // The same few names come on every line.
  const nameCell = memoize(csvText);
  const line = (entry: CsvEntry) =>
    `${csvText(entry.logNumber)},${entry.volume === null ? '' : formatLogVolume(entry.volume)},` +
    `${entry.date},${PARTY_KINDS.map(kind => nameCell(entry[kind])).join(',')}\r\n`;
  for await (const page of pages) {
    yield page.map(line).join('');
  }
}

/** `name` is without the extension. Each page becomes one piece. */
export const csvFile = (name: string, pages: Pieces<CsvEntry[]>) => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  pieces: csvPieces(pages),
});

/** Two groups of 1.005 show 1.01 each and a total of 2.01, which needs a word of explanation. */
export const shownVolumesAddUp = ({groups, total}: Recap) =>
  groups.reduce((sum, group) => sum + roundToHundredths(group.volume), 0) ===
  roundToHundredths(total.volume);

type SummaryWords = {
  title: string;
  range: string;
  exported: string;
  grandTotal: string;
  roundingNote: string;
  logs: (count: number) => string;
};

export const summaryFile = (name: string, recap: Recap, words: SummaryWords): Summary => {
  const line = (label: string, {count, volume}: Totals) =>
    `${label}: ${words.logs(count)}, ${formatVolume(volume)} m³`;
  const lines = [
    words.title,
    words.range,
    words.exported,
    '',
    ...recap.groups.map(group => line(`• ${group.party.name}`, group)),
    '',
    line(words.grandTotal, recap.total),
    ...(shownVolumesAddUp(recap) ? [] : [words.roundingNote]),
    '',
  ];
  return {name: `${name}.txt`, text: lines.join('\n')};
};

const rangeInName = ({from, to}: DateRange) =>
  [from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-') || 'all-dates';

export const exportName = ({groupBy, range}: Recap, day: Day) =>
  `recap-by-${groupBy}-${rangeInName(range)}-exported-${day}`;
