import {FIELDS} from '../log-list/column-words';
import type {LogList} from '../log-list/log-list';
import {assignColumn, suggestMapping, type Mapping} from '../log-list/mapping';
import {logNumberReader} from '../log-list/read-log';
import {readVolume} from '../log-list/volume-cell';
import {forEachPaced} from '../paced';
import type {ChosenHeadings, StoredList} from '../repositories';
import type {Task} from '../task';

/** Names each column by its heading, or by the one to its left, and tells equal ones apart. */
const headingIds = ({header: {headings}}: LogList) =>
  headings
    .map(({key, column}) => key || `after ${headings[column - 1]?.key}`)
    .map((id, column, ids) => `${id} ${ids.slice(0, column).filter(other => other === id).length}`);

/** `offered` is the mapping that the clerk was shown at first. */
export const chosenHeadings = (
  list: LogList,
  {columns}: Mapping,
  offered: Mapping,
): ChosenHeadings => {
  const others = [suggestMapping(list).columns, offered.columns];
  const ids = headingIds(list);
  const chosen = FIELDS.filter(field =>
    others.some(other => other[field] !== columns[field]),
  ).flatMap(field => (field.startsWith('log') ? (['logNumber', 'logPart'] as const) : field));
  return Object.fromEntries(chosen.map(field => [field, ids[columns[field] ?? -1]]));
};

const withHeadings = (list: LogList, headings: ChosenHeadings) => {
  const ids = headingIds(list);
  const columnOf = (field: keyof ChosenHeadings) => ids.indexOf(headings[field] ?? '');
  return FIELDS.filter(
    field => columnOf(field) >= 0 && (field !== 'logPart' || columnOf('logNumber') >= 0),
  ).reduce(
    (mapping, field) => assignColumn(list, mapping, field, columnOf(field)),
    suggestMapping(list),
  );
};

const FEWEST_STORED = 3;
// Lists overlap at their ends or throughout, so the middle of a long one is only sampled.
const isTried = (_: unknown, at: number, {length}: unknown[]) =>
  at < 2000 || at >= length - 1000 || at % 25 === 0;

/** How many stored logs these columns hold. None, unless most stand beside their stored volumes. */
const countStored = async (
  rows: LogList['rows'],
  {columns}: Mapping,
  {logs}: StoredList,
  task: Task,
) => {
  const readNumber = logNumberReader(columns);
  const found = new Set<object>();
  const confirmed = new Set<object>();
  await forEachPaced(rows, task, ({cells}) => {
    const log = logs.get(readNumber(cells));
    if (log) {
      const isItsVolume = (cell: (typeof cells)[number]) => readVolume(cell) === log.volume;
      found.add(log);
      if (isItsVolume(cells[columns.volume ?? -1]) || cells.some(isItsVolume)) {
        confirmed.add(log);
      }
    }
  });
  return found.size >= FEWEST_STORED && confirmed.size * 2 > found.size ? found.size : 0;
};

/** Reads a second list by the same columns as the first, or every log would be stored twice. */
export const mapLikeStored = async (list: LogList, stored: StoredList, task: Task = {}) => {
  const usual = withHeadings(list, stored.headings);
  if (stored.logs.size === 0) {
    return usual;
  }
  const hasPairs = [...stored.logs.keys()].some(logNumber => logNumber.includes(' '));
  const others = list.headers.flatMap((_, column) => {
    const single = assignColumn(list, usual, 'logNumber', column);
    return hasPairs ? [single, assignColumn(list, single, 'logPart', column + 1)] : single;
  });
  let best = {mapping: usual, count: 0};
  const rows = list.rows.filter(isTried);
  const keepsVolume = ({columns}: Mapping) => columns.volume === usual.columns.volume;
  for (const mapping of [usual, ...others.filter(keepsVolume)]) {
    const count = await countStored(rows, mapping, stored, task);
    best = count > best.count ? {mapping, count} : best;
  }
  return best.mapping;
};
