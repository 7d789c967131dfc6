import type {Row} from '../log-list/row';
import type {Sheet} from '../log-list/sheet';
import {forEachPaced} from '../paced';
import type {StoredList, StoredLog} from '../repositories';
import type {Task} from '../task';

const NOT_A_NUMBER = /[^\d.,]/;

/** What a file lacks of each earlier list that it holds over half of. */
export const withdrawnLogs = async (rows: Row[], sheet: Sheet, stored: StoredList, task: Task) => {
  const isInFile = new Map<string, boolean>();
  await forEachPaced(rows, task, ({logNumber, reason, status}) => {
    const isStruck = reason === 'struck-out' && status === 'left-out';
    isInFile.set(logNumber, !isStruck || !!isInFile.get(logNumber));
  });
  const withdrawn = new Map<string, StoredLog>();
  await forEachPaced(stored.lists, task, list => {
    const lacking = list.filter(log => !isInFile.get(log.logNumber));
    if (lacking.filter(log => !isInFile.has(log.logNumber)).length * 2 < list.length) {
      lacking.forEach(log => withdrawn.set(log.logNumber, log));
    }
  });
  // It may stand in a cell that was not read. There, a bare number is more likely a measurement.
  await forEachPaced(withdrawn.size > 0 ? sheet.rows : [], task, ({cells, struck}) =>
    cells.forEach((cell, column) => {
      const text = typeof cell === 'string' ? cell.trim().toUpperCase() : '';
      if (withdrawn.has(text) && NOT_A_NUMBER.test(text) && !struck?.includes(column)) {
        withdrawn.delete(text);
      }
    }),
  );
  return [...withdrawn.values()];
};

const FEWEST_TO_ASK = 10;

/** The next shipment may start its numbers again: then most of the stored ones differ. */
export const mayBeOtherLogs = (rows: (Row & {stored?: StoredLog})[]) => {
  const known = rows.filter(row => row.stored);
  const differing = known.filter(
    ({stored, volume, species}) =>
      stored?.volume !== volume ||
      (species && stored?.species && species.toLowerCase() !== stored.species.toLowerCase()),
  );
  return known.length >= FEWEST_TO_ASK && differing.length * 2 > known.length;
};
