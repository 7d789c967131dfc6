import {filledTexts} from './cell-shape';
import {patternOf, seriesOf, type Likeness} from './likeness';
import {warn} from './read-log';
import type {NotLogReason, Row} from './row';
import * as rules from './row-rules';
import type {SheetRow} from './sheet';
import {createSums, runOf} from './sums';
import type {Table} from './tables';

const LONGEST_SUMMARY = 40;

// A page's title comes back with another page number.
const withoutNumbers = ({cells}: SheetRow) =>
  filledTexts(cells)
    .join()
    .replace(/[\d.,]+/g, '');

// Some tags count in letters too: AB123CD, AB123CE.
const withoutLetters = ({logNumber}: Row) =>
  /^(?=.*\d)\w+$/.test(logNumber) ? logNumber.replace(/\D/g, 'a').replace(/\d/g, '9') : logNumber;

/** Tells logs from other rows. Hand it each row, in order. `top` are the titles and the header. */
export const createRowJudge = (
  rows: Row[],
  {traitsOf, series, model}: Likeness,
  top: SheetRow[],
) => {
  const titles = new Set(top.map(withoutNumbers).filter(Boolean));
  const sums = createSums();
  const {above} = sums;
  const patterns = new Set<string>();
  let summaryEnd = 0;
  /** The rest of its rows stand under a header that could not be mapped. */
  let endedTable: Table | undefined;

  /** How many rows from here on split the whole list's volume by species, grade or size. */
  const summaryLength = ({index}: Row) => {
    let counted = 0;
    const length = runOf(above.volume, rows, index, row => {
      const {look, count, isAlike, isFull} = traitsOf(row, above.count);
      const isUnlike = count ? above.run === 0 : !isAlike && (!isFull || look === 'words');
      const belongs = isUnlike && !sums.summedBy(row.volume ?? 0)?.isWhole;
      counted += belongs ? count : 0;
      return belongs && row.index < index + LONGEST_SUMMARY;
    });
    return length > 1 && length <= above.count && [0, above.count].includes(counted) ? length : 0;
  };

  const whyNoLog = (row: Row): NotLogReason | undefined => {
    const it = {...traitsOf(row, above.count), row, rows, sums};
    const {volume, look, count, hasNumber, isAlike, isSparse, isFull, firstText} = it;
    const label = rules.labelOf(it);
    if (rules.isColumnNumbers(it)) {
      return 'column-numbers';
    }
    if (label && label !== 'band') {
      return `${label}-row`;
    }
    if (!(isAlike && (row.isValid || isFull)) && titles.has(withoutNumbers(row.source))) {
      return 'heading-row';
    }
    if (rules.isOtherHeader(it)) {
      endedTable = above.table;
      return 'heading-row';
    }
    if (volume === undefined || (volume === 0 && look === 'empty')) {
      return !label && rules.isMeantAsLog(it) ? undefined : 'text-row';
    }
    summaryEnd = row.index < summaryEnd ? summaryEnd : row.index + summaryLength(row);
    if (row.index < summaryEnd || row.table === endedTable) {
      const mayBeLog = isAlike || (!isSparse && rules.SHORT_TAG.test(row.logNumber));
      return mayBeLog && !count ? 'outside' : 'summary-row';
    }
    if (rules.isTotal(it)) {
      return 'total-row';
    }
    if (!hasNumber && above.total) {
      return isFull && row.species ? 'outside' : 'summary-row';
    }
    if (firstText.endsWith(':') && !isFull) {
      return 'text-row';
    }
    const warning = rules.warningOf(it, model);
    if (warning) {
      warn(row, warning);
    } else if (row.isValid) {
      patterns.add(patternOf(row)).add(withoutLetters(row));
      series.add(seriesOf(row.logNumber));
    }
    return undefined;
  };

  return (row: Row) => {
    const {volume = 0} = row;
    // Most rows are settled by this alone: a total would be as large as the logs above it.
    const isPlain =
      volume > 0 &&
      volume < above.run * 0.7 &&
      row.logNumber !== '0' &&
      (patterns.has(patternOf(row)) || patterns.has(withoutLetters(row)));
    const reason = row.status === 'not-log' ? 'heading-row' : isPlain ? undefined : whyNoLog(row);
    if (reason) {
      Object.assign(row, {status: 'not-log', reason});
      return sums.addBreak(row);
    }
    sums.addLog(row);
  };
};
