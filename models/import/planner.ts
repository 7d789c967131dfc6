import type {ImportMode} from '../entities';
import {checkRows, type CheckedRows} from '../log-list/check-rows';
import type {LogList} from '../log-list/log-list';
import {isComplete, type Mapping} from '../log-list/mapping';
import {checkExport, findExportColumns} from '../own-export/check-export';
import type {LogRepo} from '../repositories';
import type {Task} from '../task';
import {chosenHeadings, mapLikeStored} from './known-columns';
import {planImport, type Overrides} from './plan';

type Choices = {mode: ImportMode; mapping?: Mapping; overrides?: Overrides; isLogsOnly?: boolean};

/** Plans a file's import. It keeps what it has read and checked for the clerk's next choice. */
export const createPlanner = (list: LogList) => {
  const exportColumns = findExportColumns(list);
  const readStored = async (logs: LogRepo, task: Task) => {
    const stored = await logs.storedList();
    const knownEntries = exportColumns && (await logs.knownEntries());
    const usual = exportColumns?.mapping ?? (await mapLikeStored(list, stored, task));
    return {stored, knownEntries, usual};
  };
  let known: Awaited<ReturnType<typeof readStored>> | undefined;
  const checks = new WeakMap<object, CheckedRows>();

  /** There is no plan until the columns are chosen. */
  const plan = async (logs: LogRepo, choices: Choices, task: Task = {}) => {
    const {signal} = task;
    const {usual, ...stored} = (known ??= await readStored(logs, {signal}));
    const asExport = choices.isLogsOnly ? undefined : exportColumns;
    const mapping = asExport?.mapping ?? choices.mapping ?? usual;
    if (!isComplete(mapping)) {
      return {mapping};
    }
    const checked =
      checks.get(asExport ?? mapping) ??
      (await (asExport ? checkExport(list, asExport, task) : checkRows(list, mapping, task)));
    checks.set(asExport ?? mapping, checked);
    const headings = chosenHeadings(list, mapping, usual);
    const input = {...choices, ...stored, headings, sheet: list.sheet};
    const planned = await planImport(checked, input, {signal});
    const loaded = await logs.entriesOf(planned.withdrawn.map(log => log.logNumber));
    const units = new Map(loaded.map(entry => [entry.logNumber, entry.unit.name]));
    const withdrawn = planned.withdrawn.map(log => ({...log, unit: units.get(log.logNumber)}));
    return {mapping, plan: {...planned, withdrawn}};
  };
  return {plan, isExport: !!exportColumns, forgetStored: () => (known = undefined)};
};
