import {useEffect, useMemo, useState} from 'react';
import type {ImportMode} from '../../models/entities';
import {checkRows} from '../../models/log-list/check-rows';
import {overrule, type CheckedRows} from '../../models/log-list/checked-rows';
import {planImport, type ImportPlan} from '../../models/log-list/import-plan';
import type {LogList} from '../../models/log-list/log-list';
import {isComplete, type Mapping} from '../../models/log-list/mapping';
import {hasRow} from '../../models/log-list/row-order';
import {checkExport, type ExportColumns} from '../../models/own-export/check-export';
import {planExport} from '../../models/own-export/plan-export';
import type {LogRepo} from '../../models/repositories';
import type {Task} from '../../models/task';
import {useServices} from '../app/services-context';
import type {Draft, Wishes} from './draft';

/** Only a wish that goes against the app's verdict counts, and that can change with the mapping. */
const withWishes = async <Checked extends CheckedRows>(
  checked: Checked,
  wishes: Wishes,
): Promise<Checked> => {
  if (wishes.size === 0) {
    return checked;
  }
  const overruled = [...wishes].filter(
    ([row, isWanted]) => isWanted === hasRow(checked.notLogs, row),
  );
  return {...checked, ...(await overrule(checked, new Set(overruled.map(([row]) => row))))};
};

/** Keeps the checked rows, since a change of mode or of one row needs no new check. */
const planner = <Checked extends CheckedRows>(
  check: (task: Task) => Promise<Checked>,
  plan: (checked: Checked, mode: ImportMode, logs: LogRepo, task: Task) => Promise<ImportPlan>,
) => {
  let checked: Checked | undefined;
  return async (wishes: Wishes, mode: ImportMode, logs: LogRepo, task: Task) => {
    checked ??= await check(task);
    return plan(await withWishes(checked, wishes), mode, logs, task);
  };
};

const plannerFor = (list: LogList, mapping: Mapping, asExport: ExportColumns | undefined) => {
  if (asExport) {
    return planner(task => checkExport(list, asExport, task), planExport);
  }
  return isComplete(mapping) ? planner(task => checkRows(list, mapping, task), planImport) : null;
};

/**
 * `plan` is for exactly this draft and these stored logs, so there is none while it is being
 * worked out. `lastPlan` keeps the rows on screen meanwhile, and must never be written.
 */
export const useImportPlan = ({list, mapping, mode, wishes}: Draft, asExport?: ExportColumns) => {
  const {until} = useServices();
  const [round, setRound] = useState(0);
  const makePlan = useMemo(() => plannerFor(list, mapping, asExport), [list, mapping, asExport]);
  const request = useMemo(() => ({makePlan, wishes, mode, round}), [makePlan, wishes, mode, round]);
  const [answer, setAnswer] = useState<{request?: object; plan?: ImportPlan; error?: unknown}>({});
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const signal = {aborted: false};
    setFraction(0);
    request
      .makePlan?.(request.wishes, request.mode, until(signal).logs, {
        signal,
        onProgress: setFraction,
      })
      .then(
        plan => signal.aborted || setAnswer({request, plan}),
        (error: unknown) => signal.aborted || setAnswer({request, error}),
      );
    return () => {
      signal.aborted = true;
    };
  }, [request, until]);

  const current = answer.request === request ? answer : {};
  return {
    canPlan: !!makePlan,
    plan: current.plan,
    lastPlan: makePlan ? answer.plan : undefined,
    error: current.error,
    fraction,
    replan: () => setRound(previous => previous + 1),
  };
};
