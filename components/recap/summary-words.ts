import {t} from 'i18next';
import type {DateRange} from '../../models/entities';
import type {Recap} from '../../models/repositories';
import type {SummaryWords} from '../../models/recap-files';

export const wordRange = ({from, to}: DateRange) => {
  if (from && to) {
    return from === to ? from : t('recap.rangeBoth', {from, to});
  }
  if (from) {
    return t('recap.rangeFrom', {from});
  }
  return to ? t('recap.rangeTo', {to}) : t('recap.allDates');
};

export const summaryWords = ({groupBy, range}: Recap): SummaryWords => ({
  title: t(`recap.title.${groupBy}`),
  range: wordRange(range),
  grandTotal: t('recap.grandTotal'),
  roundingNote: t('recap.roundingNote'),
  logs: count => t('common.logs', {count}),
});
