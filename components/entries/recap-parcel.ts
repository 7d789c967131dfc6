import {t} from 'i18next';
import {today} from '../../models/day';
import type {Exporter} from '../../models/device';
import type {DateRange, Day} from '../../models/entities';
import {csvFile, exportName, summaryFile} from '../../models/recap-files';
import type {Recap, RecapRepo} from '../../models/repositories';
import type {Task} from '../../models/task';

export const wordRange = (range: DateRange, wordDay = (day: Day) => day) => {
  const [from, to] = [range.from, range.to].map(day => day && wordDay(day));
  if (from && to) {
    return from === to ? from : t('recap.rangeBoth', {from, to});
  }
  if (from) {
    return t('recap.rangeFrom', {from});
  }
  return to ? t('recap.rangeTo', {to}) : t('recap.allDates');
};

/** The recap's file and summary, dated today. Entries are read only as the file is written. */
export const recapParcel = (
  logs: RecapRepo,
  recap: Recap,
  task?: Task,
  toFile: Exporter['workbookFile'] = csvFile,
) => {
  const day = today();
  const name = exportName(recap, day);
  return {
    file: toFile(name, logs.recapEntries(recap, task)),
    summary: summaryFile(name, recap, {
      title: t(`recap.title.${recap.groupBy}`),
      range: wordRange(recap.range),
      exported: t('recap.exported', {day}),
      grandTotal: t('recap.grandTotal'),
      roundingNote: t('recap.roundingNote'),
      logs: count => t('common.logs', {count}),
    }),
  };
};
