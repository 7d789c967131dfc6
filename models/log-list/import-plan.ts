import type {ImportMode} from '../entities';
import type {EntryPlan} from '../own-export/plan-export';
import type {SessionFault} from '../own-export/read-session';
import {forEachPaced} from '../paced';
import type {ImportBatch, LogRepo, NewVolume} from '../repositories';
import type {Task} from '../task';
import type {Volume} from '../volume';
import type {CheckedRows} from './checked-rows';
import type {InvalidReason, LogRow, RowNote, SkippedRow, WarningReason} from './row-notes';
import {mergeByRow} from './row-order';

/** What an import will do. The preview, the write and the summary all use this one result. */
export type ImportPlan = {
  mode: ImportMode;
  checked: CheckedRows;
  added: LogRow[];
  addedVolume: Volume;
  /** Logs that are in the list already, and the file's own repeats. */
  skipped: SkippedRow[];
  /** Logs that are in the list with another volume. Importing leaves them as they are. */
  otherVolumes: (SkippedRow & NewVolume)[];
  invalid: RowNote<InvalidReason | SessionFault>[];
  warnings: RowNote<WarningReason>[];
  /** Only for the app's own export. */
  entries?: EntryPlan;
};

export const planImport = async (
  checked: CheckedRows,
  mode: ImportMode,
  repo: Pick<LogRepo, 'hasLogs' | 'storedVolumes'>,
  {signal}: Task = {},
): Promise<ImportPlan> => {
  const stored =
    mode === 'add' && (await repo.hasLogs())
      ? await repo.storedVolumes(checked.logs.map(log => log.logNumber))
      : undefined;
  const added: LogRow[] = [];
  const known: SkippedRow[] = [];
  const otherVolumes: ImportPlan['otherVolumes'] = [];
  const warnings: ImportPlan['warnings'] = [];
  let addedVolume = 0;

  await forEachPaced(checked.logs, {signal}, log => {
    const keptVolume = stored?.get(log.logNumber);
    if (keptVolume === undefined) {
      added.push(log);
      addedVolume += log.volume;
    } else {
      const skipped = {row: log.row, logNumber: log.logNumber, volume: log.volume, keptVolume};
      known.push(skipped);
      if (keptVolume === log.volume) {
        return;
      }
      otherVolumes.push(skipped);
    }
    if (log.warnings.length > 0) {
      warnings.push(...log.warnings);
    }
  });
  return {
    mode,
    checked,
    added,
    addedVolume,
    otherVolumes,
    skipped: mergeByRow(known, checked.repeats),
    invalid: checked.invalid,
    warnings: mergeByRow(checked.warnings, warnings),
  };
};

/** A file with no valid row imports nothing, so it must delete nothing either. */
export const hasValidRows = (plan: ImportPlan) => plan.checked.logs.length > 0;

export const toBatch = (plan: ImportPlan, fileName: string): ImportBatch => ({
  fileName,
  mode: plan.mode,
  logs: plan.added,
  entries: plan.entries?.added,
  skipped: plan.skipped.length,
  invalid: plan.invalid.length,
});
