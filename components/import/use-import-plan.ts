import {useCallback, useMemo, useState} from 'react';
import type {ImportMode} from '../../models/entities';
import {createPlanner} from '../../models/import/planner';
import {useRead} from '../app/use-read';
import type {Draft} from './use-draft';

/**
 * `plan` is for exactly this draft and these stored logs, so there is none while it is being
 * worked out. `lastPlan` keeps the rows on screen meanwhile, and must never be written.
 */
export const useImportPlan = ({list, mapping, overrides, isLogsOnly}: Draft, mode: ImportMode) => {
  const [fraction, setFraction] = useState(0);
  const planner = useMemo(() => createPlanner(list), [list]);
  const {data, error, isStale, reload} = useRead(
    useCallback(
      ({logs}, signal) =>
        planner.plan(
          logs,
          {mode, mapping, overrides, isLogsOnly},
          {signal, onProgress: setFraction},
        ),
      [planner, mode, mapping, overrides, isLogsOnly],
    ),
  );
  return {
    plan: isStale ? undefined : data?.plan,
    lastPlan: data?.plan,
    mapping: data?.mapping,
    isExport: planner.isExport,
    needsColumns: !isStale && !!data && !data.plan,
    error: isStale ? undefined : error,
    fraction,
    replan: () => {
      planner.forgetStored();
      reload();
    },
  };
};
