import {useCallback, useEffect, useState} from 'react';
import type {ImportMode} from '../../models/entities';
import {CancelledError} from '../../models/errors';
import {checkRows} from '../../models/log-list/check-rows';
import type {CheckedRows} from '../../models/log-list/checked-rows';
import {planImport} from '../../models/log-list/import-plan';
import type {LogList} from '../../models/log-list/log-list';
import {isComplete, type Mapping} from '../../models/log-list/mapping';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';

type Check = {mapping: Mapping; rows?: CheckedRows};

/** The plan for exactly this mapping and mode, or none while it is being worked out. */
export const useImportPlan = (list: LogList, mapping: Mapping, mode: ImportMode) => {
  const {logs} = useServices();
  const [check, setCheck] = useState<Check>();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    if (isComplete(mapping)) {
      setFraction(0);
      checkRows(list, mapping, {signal: controller.signal, onProgress: setFraction}).then(
        rows => setCheck({mapping, rows}),
        error => error instanceof CancelledError || setCheck({mapping}),
      );
    }
    return () => controller.abort();
  }, [list, mapping]);

  const {data, hasFailed, reload} = useRead(
    useCallback(
      async () => check?.rows && {check, plan: await planImport(check.rows, mode, logs)},
      [check, mode, logs],
    ),
  );
  const isCurrent = data?.check.mapping === mapping && data.plan.mode === mode;
  return {
    plan: isCurrent ? data.plan : undefined,
    fraction: check?.mapping === mapping ? 1 : fraction,
    hasFailed: hasFailed || (check?.mapping === mapping && !check.rows),
    reload,
  };
};
