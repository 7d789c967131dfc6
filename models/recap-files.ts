import type {TextFile} from './device';
import {PARTY_KINDS, type DateRange, type Day, type PartyKind, type Totals} from './entities';
import {guardFormula} from './formula-guard';
import {MAX_FILE_BYTES, MAX_ROWS} from './log-list/sheet';
import {memoize} from './memoize';
import {forEachPaced} from './paced';
import type {ExportedEntry, NamedSession, Recap, RecapRepo} from './repositories';
import {createPacer, type Task} from './task';
import {formatLogVolume, roundToHundredths, type Volume} from './volume';

export const EXPORT_COLUMNS = ['logNumber', 'volumeM3', 'date', ...PARTY_KINDS] as const;
export const COLUMNS_WITH_NOTE = [...EXPORT_COLUMNS, 'note'];

/** An entry rescued from damaged data may have lost its volume. */
export type CsvEntry = NamedSession & {
  logNumber: string;
  volume: Volume | null;
  note: string | null;
};
/** Stands for a name that it has lost, since Import takes no entry without one. */
export const LOST_NAME = '?';

/** A workbook is written in one block, which holds up the screen. */
export const MAX_WORKBOOK_ENTRIES = 10_000;

const BYTE_ORDER_MARK = '\uFEFF';
// A semicolon is quoted too, because Excel splits on it in many countries.
const SPLITS_CELL = /[,;\r\n]/;

const csvText = (text: string) => {
  const cell = guardFormula(text);
  // The guard's own quotes stay bare: a quoted cell may be taken as text, `="0012"` and all.
  return SPLITS_CELL.test(text) || text.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
};

/** Each group's entries. */
export const readEntries = async (logs: RecapRepo, recap: Recap, task: Task = {}) => {
  const pacer = createPacer(task);
  const entries: ExportedEntry[][] = [];
  for (const group of recap.groups) {
    const fraction = entries.push(await logs.recapEntries(recap, group)) / recap.groups.length;
    if (pacer.isDue() || fraction === 1) {
      await pacer.pause(fraction);
    }
  }
  return entries;
};

const csvLines = async (entries: CsvEntry[], hasNotes: boolean, task: Task) => {
  // The same few names come on every line.
  const nameCell = memoize(csvText);
  const lines: string[] = [];
  await forEachPaced(entries, task, entry => {
    const volume = entry.volume === null ? '' : formatLogVolume(entry.volume);
    const names = PARTY_KINDS.map(kind => nameCell(entry[kind])).join();
    const note = hasNotes ? `,${csvText(entry.note ?? '')}` : '';
    lines.push(`${csvText(entry.logNumber)},${volume},${entry.date},${names}${note}\r\n`);
  });
  return lines;
};

const LINES_PER_PIECE = 500;

const toCsv = (name: string, columns: readonly string[], lines: string[]): TextFile => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  pieces: [
    `${BYTE_ORDER_MARK}${columns.join()}\r\n`,
    ...Array.from({length: Math.ceil(lines.length / LINES_PER_PIECE)}, (_, at) =>
      lines.slice(at * LINES_PER_PIECE, (at + 1) * LINES_PER_PIECE).join(''),
    ),
  ],
});

/** `name` is without the extension. */
export const csvFile = async (name: string, entries: CsvEntry[], task: Task = {}) =>
  toCsv(name, EXPORT_COLUMNS, await csvLines(entries, false, task));

/** Entries that are about to be erased: with their notes, in files that Import does not refuse. */
export const savedEntryFiles = async (name: string, entries: CsvEntry[], task: Task = {}) => {
  const parts: string[][] = [];
  let length = Infinity;
  for (const line of await csvLines(entries, true, task)) {
    // No character takes more than three bytes, and most take one.
    if (parts.at(-1)?.length === MAX_ROWS || (length += line.length) * 3 > MAX_FILE_BYTES) {
      parts.push([]);
      length = line.length;
    }
    parts.at(-1)?.push(line);
  }
  const nameOf = (at: number) => (parts.length > 1 ? `${name}-${at + 1}-of-${parts.length}` : name);
  return parts.map((lines, at) => toCsv(nameOf(at), COLUMNS_WITH_NOTE, lines));
};

/** Two groups of 1.005 show 1.01 each and a total of 2.01, which needs a word of explanation. */
export const shownVolumesAddUp = ({groups, total}: Recap) =>
  groups.reduce((sum, group) => sum + roundToHundredths(group.volume), 0) ===
  roundToHundredths(total.volume);

type Phrase = 'title' | 'range' | 'exported' | 'grandTotal' | 'roundingNote';
type WorkbookPhrase = 'rowsSheet' | 'recapSheet' | 'count' | 'groupTotal' | 'clerk' | 'receiver';

export type RecapWords = Record<Phrase | WorkbookPhrase, string> & {
  labels: Record<PartyKind | 'date', string>;
  columns: string[];
  totals: (totals: Totals) => string;
  day: (day: Day) => string;
};

export const summaryFile = (name: string, recap: Recap, words: RecapWords): TextFile => {
  const line = (label: string, totals: Totals) => `${label}: ${words.totals(totals)}`;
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
  return {name: `${name}.txt`, mimeType: 'text/plain', pieces: [lines.join('\n')]};
};

const rangeInName = ({from, to}: DateRange) =>
  [from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-') || 'all-dates';

export const exportName = ({groupBy, range}: Recap, day: Day, group?: string) => {
  const subject = group ? `${groupBy}-${group}` : `by-${groupBy}`;
  return `recap-${subject}-${rangeInName(range)}-exported-${day}`.replace(/\W+/g, '-');
};
