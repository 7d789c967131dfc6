import {forEachPaced} from '../paced';
import {partOf, type Task} from '../task';
import {rowText} from './cell-shape';
import {createRowCollector, noVerdicts} from './checked-rows';
import {createLineReader, type Line} from './lines';
import type {LogList} from './log-list';
import type {CompleteMapping} from './mapping';
import {printedTotals, type TotalLine} from './printed-totals';
import {withWarning} from './read-log';
import {createRowJudge} from './row-judge';
import {isUnusedRow} from './unused-rows';

/** Reading takes about this share of the time, and judging the rest. */
const READING = 0.7;

/** Reads each row under the header as a log, then judges it beside the rows around it. */
export const checkRows = async (list: LogList, mapping: CompleteMapping, task: Task = {}) => {
  const {logNumber: logColumn, volume: volumeColumn} = mapping.columns;
  const readLine = createLineReader(list, mapping);
  const lines: Line[] = [];
  await forEachPaced(
    list.rows,
    partOf(task, 0, READING),
    row => isUnusedRow(row, logColumn, volumeColumn) || lines.push(readLine(row)),
  );

  const judge = createRowJudge(list, mapping, lines);
  const verdicts = noVerdicts();
  const rows = createRowCollector(verdicts);
  const totals: TotalLine[] = [];
  const logCount = () => verdicts.valid.length + verdicts.invalid.length;

  const fileLine = (line: Line, index: number) => {
    const {source, reading, logNumber} = line;
    const row = source.number;
    const verdict = judge(line, index);
    if (source.isFilteredOut) {
      verdicts.filteredOut.add(row);
    }
    if (source.mayHideRows) {
      verdicts.warnings.push({row, logNumber, reason: 'may-hide-rows', text: rowText(source)});
    }
    if (verdict === 'total-row') {
      totals.push({line, logsAbove: logCount()});
    }
    if (verdict !== 'log' && verdict !== 'odd-log') {
      const log = 'reason' in reading ? null : reading;
      verdicts.notLogs.push({row, logNumber, reason: verdict, text: rowText(source), log});
    } else if ('reason' in reading) {
      verdicts.invalid.push(reading);
    } else {
      const oddity = line.isNumbered ? 'log-unlike-others' : 'log-without-digit';
      const log = verdict === 'log' ? reading : withWarning(reading, oddity, logNumber);
      verdicts.valid.push(log);
      rows.add(log);
    }
  };
  await forEachPaced(lines, partOf(task, READING, 1), fileLine);

  verdicts.totals = printedTotals(totals, logCount(), volumeColumn);
  return rows.finish();
};
