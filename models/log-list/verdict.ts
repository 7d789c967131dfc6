import type {Totals} from '../entities';
import {totalsOf} from '../totals';
import {ONE_M3, type Volume} from '../volume';
import type {PrintedTotal} from './check-rows';
import {isLog, type Row, type Warning} from './row';
import {roundingGap} from './sums';

/** A species or a size that cannot be read costs no log and no m³. */
const isGrave = (warning: Warning) => /^(?:log|volume|may-hide)-/.test(warning);

/** The rows that put a file in doubt. */
const CAUSES = {
  invalid: (row: Row) => row.status === 'invalid',
  repeat: (row: Row) => !!row.repeats && row.repeats.volume !== row.volume,
  warning: (row: Row) =>
    row.warnings.includes('may-hide-rows') || (isLog(row) && row.warnings.some(isGrave)),
  outside: (row: Row) => row.reason === 'outside' && row.status === 'not-log',
  hidden: (row: Row) => !!row.source.isFilteredOut && isLog(row),
};

export type Doubt = {cause: keyof typeof CAUSES | 'carried' | 'other-list'; rows: Row[]};

export type Verdict = {
  result: 'agrees' | 'unchecked' | 'doubt';
  /** The logs that the file gives. */
  logs: Totals;
  /** The printed figure that matches them, or else the nearest. */
  total: (PrintedTotal & {matches: boolean}) | undefined;
  doubts: Doubt[];
};

const sumOf = (totals: PrintedTotal[]) =>
  totals.length > 1 ? [{row: totals.at(-1)?.row ?? 0, volume: totalsOf(totals).volume}] : [];

/** The figures that may stand for the whole list: single ones, and the sums of subtotals. */
const claimsOf = (all: PrintedTotal[], rows: Row[]) => {
  const isCarried = ({index = -1}: PrintedTotal) => rows[index]?.reason === 'carried-row';
  const inTitles = all.filter(({index}) => index === undefined);
  const totals = all.filter(total => total.index !== undefined && !isCarried(total));
  const hasLogsBetween = (from?: PrintedTotal, to?: PrintedTotal) =>
    rows.slice(from?.index, to?.index).some(({status}) => status !== 'not-log');
  const closing = totals.filter((total, at) => hasLogsBetween(totals[at - 1], total));
  const opening = totals.filter((total, at) => hasLogsBetween(total, totals[at + 1]));
  // Of the totals under one label, only the last can be the whole list's.
  const labelOf = ({index = -1}: PrintedTotal) => {
    const label = rows[index]?.source.cells.map(String).find(text => /^\D\D/.test(text ?? ''));
    return `${rows[index]?.table.left} ${label?.replace(/\d+$/, '')}`;
  };
  const last = [...new Map(totals.map(total => [labelOf(total), total])).values()];
  const standAboveLogs =
    opening.at(-1) === totals.at(-1) || (opening[0] === totals[0] && closing[0] !== totals[0]);
  const sums = [closing, standAboveLogs ? opening : []].flatMap(sumOf);
  return [...last.reverse(), ...sums, ...inTitles, ...sumOf(inTitles)];
};

/** Judges the logs that are left once repeats, invalid rows and rows left out are gone. */
export const judgeFile = (rows: Row[], printed: PrintedTotal[], more: Doubt[] = []): Verdict => {
  const logs = {count: 0, volume: 0};
  let smallest: Volume = Infinity;
  const unusual = rows.filter(row => {
    if (isLog(row)) {
      logs.count++;
      logs.volume += row.volume;
      smallest = row.volume < smallest ? row.volume : smallest;
    }
    return row.reason || row.repeats || row.warnings.length > 0 || row.source.isFilteredOut;
  });

  const totals = printed.filter(
    ({index}) => index === undefined || rows[index]?.status === 'not-log',
  );
  const gapOf = ({volume}: PrintedTotal) => Math.abs(volume - logs.volume);
  // The office may have summed before it rounded.
  const matches = (claim: PrintedTotal) =>
    gapOf(claim) === 0 || (gapOf(claim) <= roundingGap(logs.count) && gapOf(claim) < smallest / 2);
  // "Total logs" may put its count in the volume's column.
  const [nearest] = claimsOf(
    totals.filter(one => one.volume !== logs.count * ONE_M3 || matches(one) || totals.length > 2),
    rows,
  ).sort((a, b) => gapOf(a) - gapOf(b));
  const total = nearest && {...nearest, matches: matches(nearest)};

  const ending = rows[totals.filter(({index}) => index !== undefined).at(-1)?.index ?? -1];
  const goesOn = ending?.reason === 'carried-row' && !rows.slice(ending.index).some(isLog);
  const doubts = [
    ...Object.entries(CAUSES).map(
      ([cause, applies]) => ({cause, rows: unusual.filter(applies)}) as Doubt,
    ),
    {cause: 'carried' as const, rows: goesOn ? [ending] : []},
    ...more,
  ].filter(doubt => doubt.rows.length > 0);
  const isDoubt = doubts.length > 0 || total?.matches === false;
  return {result: isDoubt ? 'doubt' : total ? 'agrees' : 'unchecked', logs, total, doubts};
};
