import {t} from 'i18next';
import type {Doubt, Verdict} from '../../models/log-list/verdict';
import {totalsOf} from '../../models/totals';
import {showLogVolume, showVolume} from '../../translation/figures';
import {Notice} from '../ui/Notice';

const NAMED_ROWS = 4;

const wordDoubt = ({cause, rows}: Doubt) => {
  const {count, volume} = totalsOf(rows);
  const numbers = rows.slice(0, NAMED_ROWS).map(({source}) => source.number);
  const where = t('verdict.rows', {
    count,
    rows: numbers.join(', ') + (count > NAMED_ROWS ? '…' : ''),
  });
  const amount = volume > 0 ? ` · ${showVolume(volume)}\u00A0m³` : '';
  return `${t(`verdict.${cause}`, {count})}: ${where}${amount}`;
};

const wordTotal = ({logs, total}: Verdict) => {
  if (!total) {
    return t('verdict.unchecked');
  }
  const looksEqual = showVolume(logs.volume) === showVolume(total.volume);
  const show = looksEqual && !total.matches ? showLogVolume : showVolume;
  const figures = {
    row: total.row,
    total: show(total.volume),
    sum: show(logs.volume),
    difference: show(Math.abs(logs.volume - total.volume)),
  };
  return total.matches
    ? t(looksEqual ? 'verdict.agrees' : 'verdict.agreesRounded', figures)
    : t(logs.volume > total.volume ? 'verdict.over' : 'verdict.short', figures);
};

export const VerdictNotice = (verdict: Verdict) => {
  if (verdict.result !== 'doubt') {
    return <Notice kind={verdict.total ? 'success' : 'info'} text={wordTotal(verdict)} />;
  }
  const causes = [
    ...(verdict.total?.matches === false ? [wordTotal(verdict)] : []),
    ...verdict.doubts.map(wordDoubt),
  ];
  return <Notice kind="error" text={t('verdict.doubt')} hint={`• ${causes.join('\n• ')}`} />;
};
