import {ONE_M3} from '../volume';
import {rowText} from './cell-shape';
import type {PrintedTotal} from './checked-rows';
import {labelIn} from './label-words';
import type {Line} from './lines';
import {readTotalVolume} from './volume-cell';

/** A total row, and how many of the list's logs stand above it. */
export type TotalLine = {line: Line; logsAbove: number};

/** The figures that the list may mean as the sum of all its `logCount` logs. */
export const printedTotals = (
  lines: TotalLine[],
  logCount: number,
  volumeColumn: number,
): PrintedTotal[] => {
  const all = lines.flatMap(({line: {source, reading, volume: plain}, logsAbove}) => {
    const isShifted = 'reason' in reading && reading.reason === 'extra-cells';
    const volume =
      plain ?? (isShifted ? 0 : readTotalVolume(source.cells[volumeColumn], rowText(source)));
    return volume ? [{row: source.number, volume, logsAbove, source}] : [];
  });
  const brought = all.find(
    ({logsAbove, source}) => logsAbove === 0 && labelIn(rowText(source)) === 'carried',
  );
  // "Total logs: 3" may put its count in the volume's column.
  const isCount = ({volume, source}: (typeof all)[number]) =>
    volume === logCount * ONE_M3 &&
    all.some(
      other => other.source !== source && other.logsAbove === logCount && other.volume !== volume,
    );
  const totals = all.filter(total => total !== brought && !isCount(total));

  const opening = totals.filter(({logsAbove}) => logsAbove === 0);
  const closing = totals.filter(({logsAbove}) => logsAbove === logCount);
  const subtotals = totals.filter(({logsAbove}, at) => logsAbove !== totals[at - 1]?.logsAbove);
  const hasSections = subtotals.length > 1;
  const hasGrandTotal = hasSections && closing.length > 1;
  const figures = hasGrandTotal ? closing.slice(1) : [...closing, ...opening];
  const [first] = figures;
  if (first && hasSections && !hasGrandTotal) {
    figures.push({...first, volume: subtotals.reduce((sum, {volume}) => sum + volume, 0)});
  }
  return figures.flatMap(({row, volume}) =>
    brought && volume > brought.volume
      ? [
          {row, volume},
          {row, volume: volume - brought.volume},
        ]
      : [{row, volume}],
  );
};
