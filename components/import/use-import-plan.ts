import {useEffect, useMemo, useState} from 'react';
import {createPlanner} from '../../models/import-planner';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {ExportColumns} from '../../models/own-export/check-export';
import {useServices} from '../app/services-context';
import type {Draft} from './draft';

/**
 * `plan` is for exactly this draft and these stored logs, so there is none while it is being
 * worked out. `lastPlan` keeps the rows on screen meanwhile, and must never be written.
 */
export const useImportPlan = ({list, mapping, mode, wishes}: Draft, asExport?: ExportColumns) => {
  const {until} = useServices();
  const [round, setRound] = useState(0);
  const makePlan = useMemo(() => createPlanner(list, mapping, asExport), [list, mapping, asExport]);
  const request = useMemo(() => ({makePlan, wishes, mode, round}), [makePlan, wishes, mode, round]);
  const [answer, setAnswer] = useState<{request?: object; plan?: ImportPlan; error?: unknown}>({});
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    setFraction(0);
    request
      .makePlan?.(request.mode, until(signal).logs, request.wishes, {
        signal,
        onProgress: setFraction,
      })
      .then(
        plan => signal.aborted || setAnswer({request, plan}),
        (error: unknown) => signal.aborted || setAnswer({request, error}),
      );
    return () => {
      controller.abort();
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
