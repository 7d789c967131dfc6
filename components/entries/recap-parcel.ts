import {t} from 'i18next';
import {today} from '../../models/day';
import type {Exporter, Parcel} from '../../models/device';
import type {DateRange, Day} from '../../models/entities';
import {FileError} from '../../models/file-error';
import {
  csvFile,
  exportName,
  MAX_WORKBOOK_ENTRIES,
  readEntries,
  savedEntryFiles,
  summaryFile,
  type RecapWords,
} from '../../models/recap-files';
import type {Recap, RecapGroup, RecapRepo} from '../../models/repositories';
import {partOf, type Task} from '../../models/task';
import {formatDay} from '../../translation/dates';
import {showVolume} from '../../translation/figures';

export const wordRange = (range: DateRange, wordDay: (day: Day) => string) => {
  const [from, to] = [range.from, range.to].map(day => day && wordDay(day));
  if (from && to) {
    return from === to ? from : t('recap.rangeBoth', {from, to});
  }
  if (from) {
    return t('recap.rangeFrom', {from});
  }
  return to ? t('recap.rangeTo', {to}) : t('recap.allDates');
};

const wordsOf = ({groupBy, range}: Recap, day: RecapWords['day']): RecapWords => ({
  ...t('workbook', {returnObjects: true}),
  title: t(`recap.title.${groupBy}`),
  range: wordRange(range, day),
  exported: t('recap.exported', {day: day(today())}),
  grandTotal: t('recap.grandTotal'),
  roundingNote: t('recap.roundingNote'),
  labels: {...t('party', {returnObjects: true}), date: t('common.date')},
  totals: ({count, volume}) => `${t('common.logs', {count})}, ${showVolume(volume)} m³`,
  day,
});

export type Format = 'csv' | 'workbook' | 'saved-entries' | 'summary';

/** The recap in these formats, dated today. Given a group, it holds nothing of the others. */
export const recapParcel = async (
  {logs, exporter}: {logs: RecapRepo; exporter: Pick<Exporter, 'workbookFile'>},
  whole: Recap,
  formats: Format[],
  {group, ...task}: Task & {group?: RecapGroup} = {},
): Promise<Parcel> => {
  const recap = group ? {...whole, groups: [group], total: group} : whole;
  if (formats.includes('workbook') && recap.total.count > MAX_WORKBOOK_ENTRIES) {
    throw new FileError({code: 'too-many-entries', cause: 'range'});
  }
  const name = exportName(recap, today(), group?.party.name);
  const needsEntries = formats.some(format => format !== 'summary');
  const entries = needsEntries ? await readEntries(logs, recap, partOf(task, 0, 0.5)) : [];
  const parcel: Parcel = {files: []};
  if (formats.includes('workbook')) {
    parcel.files.push(await exporter.workbookFile(name, recap, entries, wordsOf(recap, formatDay)));
  }
  if (formats.includes('csv')) {
    parcel.files.push(await csvFile(name, entries.flat(), partOf(task, 0.5, 1)));
  }
  if (formats.includes('saved-entries')) {
    parcel.files.push(...(await savedEntryFiles(name, entries.flat(), partOf(task, 0.5, 1))));
  }
  if (formats.includes('summary')) {
    parcel.summary = summaryFile(name, recap, wordsOf(recap, String));
  }
  return parcel;
};
