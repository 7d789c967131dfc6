import {FileError} from '../../../models/file-error';
import {isRecord} from '../../../models/log-list/cell-shape';
import {hasKnownHeader} from '../../../models/log-list/header';
import type {Sheet} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {createSheetBuilder} from '../sheet-builder';
import {splitRows} from './rows';

// The comma comes last, because it also turns up in titles and decimals.
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=([^\r\n"])"?[,;\t]*(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 16_384;

const trialRows = (sample: string, separator: string) => {
  const sheet = createSheetBuilder();
  try {
    Array.from(splitRows(sample, separator, sheet));
  } catch (error) {
    // The sample may end inside a quoted cell. The rows before it will do.
    if (!(error instanceof FileError)) {
      throw error;
    }
  }
  return sheet.finish().rows;
};

/** The separator that brings out a header, or else the first that brings out a table's numbers. */
function* chooseSeparator(text: string): Steps<string> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const present = SEPARATORS.filter(separator => sample.includes(separator));
  if (present.length <= 1) {
    return present[0] ?? ',';
  }
  const trials = present.map(separator => {
    const rows = trialRows(sample, separator);
    return {separator, rows, records: rows.filter(isRecord).length};
  });
  const likely = trials.filter(
    ({records}) => records > 0 && trials.every(other => records * 3 > other.records),
  );
  for (const {separator, rows} of new Set([...likely, ...trials])) {
    yield 0;
    if (hasKnownHeader(rows)) {
      return separator;
    }
  }
  return likely[0]?.separator ?? ',';
}

export function* readCsv(fileText: string): Steps<Sheet> {
  const declared = SEPARATOR_LINE.exec(fileText);
  const text = fileText.slice(declared?.[0].length);
  const separator = declared?.[1] ?? (yield* chooseSeparator(text));
  const sheet = createSheetBuilder();
  yield* splitRows(text, separator, sheet);
  return sheet.finish({separator});
}
