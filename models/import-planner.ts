import type {ImportMode} from './entities';
import {checkRows} from './log-list/check-rows';
import {overrule, type CheckedRows, type Wishes} from './log-list/checked-rows';
import {planImport, type ImportPlan} from './log-list/import-plan';
import type {LogList} from './log-list/log-list';
import {isComplete, type Mapping} from './log-list/mapping';
import {checkExport, type ExportColumns} from './own-export/check-export';
import {planExport} from './own-export/plan-export';
import type {LogRepo} from './repositories';
import type {Task} from './task';

/** Keeps the checked rows, since a change of mode or of one row needs no new check. */
const planner = <Checked extends CheckedRows>(
  check: (task: Task) => Promise<Checked>,
  plan: (checked: Checked, mode: ImportMode, logs: LogRepo, task: Task) => Promise<ImportPlan>,
) => {
  let checked: Checked | undefined;
  return async (mode: ImportMode, logs: LogRepo, wishes?: Wishes, task: Task = {}) => {
    checked ??= await check(task);
    const overruled = wishes?.size ? await overrule(checked.verdicts, wishes, task) : undefined;
    return plan({...checked, ...overruled}, mode, logs, task);
  };
};

/** Plans the import of a list, or of the app's own export. Null until its columns are chosen. */
export const createPlanner = (list: LogList, mapping: Mapping, asExport?: ExportColumns) => {
  if (asExport) {
    return planner(task => checkExport(list, asExport, task), planExport);
  }
  return isComplete(mapping) ? planner(task => checkRows(list, mapping, task), planImport) : null;
};
