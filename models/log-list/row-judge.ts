import {ONE_M3} from '../volume';
import {rowText} from './cell-shape';
import {looksLikeColumnNumbers, numbersTheColumns} from './column-numbers';
import {isAlike} from './likeness';
import type {Line} from './lines';
import {rowsAbove, type LogList} from './log-list';
import {secondBlockStart, type CompleteMapping} from './mapping';
import type {NotLogReason} from './row-notes';
import {traitsOf, type Place} from './row-traits';
import type {SheetRow} from './sheet';
import {createSums} from './sums';
import {isTotal, summaryLength} from './totals';
import {isMeantAsLog, isOdd, isSummary, isTitle} from './unlike-rows';

/** A `log` is meant as one, and may still be invalid. An `odd-log` is unlike the rest. */
type Verdict = 'log' | 'odd-log' | NotLogReason;

const NEIGHBOURS = 8;
const MAX_SERIES = 30;

// A page's title comes back with another page number.
const withoutNumbers = (row: SheetRow) => rowText(row).replace(/\d+/g, '0');

/** Tells a table's logs from its other rows. Ask it about each line, in order. */
export const createRowJudge = (list: LogList, mapping: CompleteMapping, lines: Line[]) => {
  const {logNumber: logColumn, volume: volumeColumn} = mapping.columns;
  const nextBlock = secondBlockStart(list) ?? 0;
  const otherColumns = [
    ...Array(logColumn < nextBlock ? nextBlock : list.columnCount).keys(),
  ].filter(column => column !== logColumn && column !== volumeColumn);
  const titlesAndHeader = new Set(rowsAbove(list).map(withoutNumbers));

  const sums = createSums();
  const {run} = sums;
  const logs: Line[] = [];
  /** The first log of each series, which may come back long after. */
  const series: Line[] = [];
  let hasTotals = false;
  let isUnderTotal = false;
  let summaryEnd = 0;

  /** Most rows are settled by this alone: a total would be as large as the run above it. */
  const isPlainLog = ({logNumber, isNumbered, volume = 0}: Line) => {
    const last = logs[logs.length - 1];
    return (
      volume > 0 &&
      volume <= run.largest &&
      volume < run.sum &&
      logNumber !== '' &&
      isNumbered === last?.isNumbered &&
      (logNumber.length === last.logNumber.length || !logNumber.includes(' ')) &&
      // It may be a row of column numbers.
      (logNumber.length > 3 || volume % ONE_M3 !== 0)
    );
  };

  const lookCloser = (line: Line, index: number): Verdict => {
    const {source, volume} = line;
    if (numbersTheColumns(source) || looksLikeColumnNumbers(source, logColumn, volumeColumn)) {
      return 'column-numbers';
    }
    const above = logs.slice(-NEIGHBOURS);
    if (/\D/.test(line.logNumber) && isAlike(line, above.concat(series.slice(-MAX_SERIES)))) {
      return 'log';
    }
    const below = lines.slice(index + 1, index + 1 + NEIGHBOURS * 2);
    const traits = traitsOf(line, above, below, otherColumns);
    const place: Place = {line, index, lines, sums, hasTotals, isUnderTotal};
    if (!(traits.isLikeOthers && line.isNumbered) && titlesAndHeader.has(withoutNumbers(source))) {
      return 'heading-row';
    }
    if (isTotal(place, traits)) {
      return 'total-row';
    }
    if (volume === undefined) {
      return isMeantAsLog(place, traits, mapping) ? 'log' : 'text-row';
    }
    summaryEnd = traits.countsOn ? 0 : index + summaryLength(place, above, otherColumns);
    if (index < summaryEnd || isSummary(place, traits)) {
      return 'summary-row';
    }
    if (line.logNumber.endsWith(':') || (list.headerRow === null && isTitle(place, traits))) {
      return 'text-row';
    }
    // Whatever is smaller than a log of its run is no total that went unnoticed.
    if (!traits.isLikeOthers && line.isNumbered && volume < run.largest) {
      series.push(line);
    }
    return isOdd(place, traits) ? 'odd-log' : 'log';
  };

  return (line: Line, index: number): Verdict => {
    let verdict: Verdict = 'summary-row';
    if (index >= summaryEnd) {
      verdict = isPlainLog(line) ? 'log' : lookCloser(line, index);
    }
    if (verdict === 'log' && line.logNumber !== '') {
      logs.push(line);
    }
    if (verdict === 'log' || verdict === 'odd-log') {
      sums.add(line, verdict === 'log');
      isUnderTotal = false;
    } else if (verdict === 'total-row') {
      sums.markTotal();
      hasTotals = true;
      isUnderTotal = logs.length > 0;
    } else {
      sums.markBreak();
    }
    return verdict;
  };
};
