import type {RecapFiles} from './device';
import {PARTY_KINDS, type DateRange, type Totals} from './entities';
import {guardFormula} from './formula-guard';
import type {ExportedEntry, Recap} from './repositories';
import {formatLogVolume, formatVolume, roundToHundredths} from './volume';

const BYTE_ORDER_MARK = '\uFEFF';
const CSV_HEADER = 'logNumber,volumeM3,date,route,driver,captain,unit';

// A semicolon is quoted too, because Excel splits on it in many countries.
const csvText = (text: string) => {
  const guarded = guardFormula(text);
  return /[",;\r\n]/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded;
};

const csvLine = (entry: ExportedEntry) =>
  [
    csvText(entry.logNumber),
    formatLogVolume(entry.volume),
    entry.date,
    ...PARTY_KINDS.map(kind => csvText(entry[kind])),
  ].join(',');

/** Two groups of 1.005 show 1.01 each and a total of 2.01, which needs a word of explanation. */
export const shownVolumesAddUp = ({groups, total}: Recap) =>
  groups.reduce((sum, group) => sum + roundToHundredths(group.volume), 0) ===
  roundToHundredths(total.volume);

export type SummaryWords = {
  title: string;
  range: string;
  grandTotal: string;
  roundingNote: string;
  logs: (count: number) => string;
};

const summaryText = (recap: Recap, words: SummaryWords) => {
  const line = (name: string, {count, volume}: Totals) =>
    `${name}: ${words.logs(count)}, ${formatVolume(volume)} m³`;
  return [
    words.title,
    words.range,
    '',
    ...recap.groups.map(group => line(`• ${group.party.name}`, group)),
    '',
    line(words.grandTotal, recap.total),
    ...(shownVolumesAddUp(recap) ? [] : [words.roundingNote]),
    '',
  ].join('\n');
};

const rangeInName = ({from, to}: DateRange) =>
  [from && `from-${from}`, to && `to-${to}`].filter(Boolean).join('-') || 'all-dates';

export const recapFiles = (
  recap: Recap,
  entries: ExportedEntry[],
  words: SummaryWords,
): RecapFiles => {
  const name = `recap-by-${recap.groupBy}-${rangeInName(recap.range)}`;
  const lines = [CSV_HEADER, ...entries.map(csvLine), ''];
  return {
    csv: {name: `${name}.csv`, text: BYTE_ORDER_MARK + lines.join('\r\n')},
    summary: {name: `${name}.txt`, text: summaryText(recap, words)},
  };
};
