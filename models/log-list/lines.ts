import type {Volume} from '../volume';
import {hasDigit} from './cell-shape';
import type {LogList} from './log-list';
import type {CompleteMapping} from './mapping';
import {createLogReader, type Reading} from './read-log';
import type {SheetRow} from './sheet';
import {readVolume} from './volume-cell';

/** A row under the header, read as if it were a log. */
export type Line = {
  source: SheetRow;
  reading: Reading;
  /** Whatever stands in that column. */
  logNumber: string;
  /** It has a digit. */
  isNumbered: boolean;
  /** Undefined if it cannot be read. */
  volume: Volume | undefined;
};

export const createLineReader = (list: LogList, mapping: CompleteMapping) => {
  const readLog = createLogReader(list, mapping);
  return (source: SheetRow): Line => {
    const reading = readLog(source);
    const {logNumber} = reading;
    let volume: Volume | undefined;
    if ('volume' in reading) {
      volume = reading.volume;
    } else if (reading.reason !== 'extra-cells') {
      volume = readVolume(source.cells[mapping.columns.volume]);
    }
    return {source, reading, logNumber, isNumbered: hasDigit(logNumber), volume};
  };
};
