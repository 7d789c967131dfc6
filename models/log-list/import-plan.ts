import type {ImportMode} from '../entities';
import type {ImportBatch, LogRepo} from '../repositories';
import type {Volume} from '../volume';
import type {CheckedRows} from './checked-rows';
import type {InvalidReason, LogRow, RowNote, SkippedRow, WarningReason} from './row-notes';

/** What an import will do. The preview, the write and the summary all use this one result. */
export type ImportPlan = {
  mode: ImportMode;
  added: LogRow[];
  addedVolume: Volume;
  skipped: SkippedRow[];
  invalid: RowNote<InvalidReason>[];
  warnings: RowNote<WarningReason>[];
};

const byRow = (a: {row: number}, b: {row: number}) => a.row - b.row;

export const planImport = async (
  checked: CheckedRows,
  mode: ImportMode,
  repo: Pick<LogRepo, 'storedVolumes'>,
): Promise<ImportPlan> => {
  const stored = await repo.storedVolumes(
    mode === 'add' ? checked.logs.map(log => log.logNumber) : [],
  );
  const added: LogRow[] = [];
  const warnings = [...checked.warnings];
  const skipped: SkippedRow[] = checked.repeats.map(repeat => ({
    ...repeat,
    keptVolume: stored.get(repeat.logNumber) ?? repeat.keptVolume,
  }));
  let addedVolume = 0;

  for (const log of checked.logs) {
    const keptVolume = stored.get(log.logNumber);
    if (keptVolume !== undefined) {
      skipped.push({row: log.row, logNumber: log.logNumber, volume: log.volume, keptVolume});
      continue;
    }
    added.push(log);
    addedVolume += log.volume;
    if (log.warnings.length > 0) {
      warnings.push(...log.warnings);
    }
  }
  return {
    mode,
    added,
    addedVolume,
    skipped: skipped.sort(byRow),
    invalid: checked.invalid,
    warnings: warnings.sort(byRow),
  };
};

/** A file with no valid row imports nothing, so it must delete nothing either. */
export const hasValidRows = (plan: ImportPlan) => plan.added.length + plan.skipped.length > 0;

export const toBatch = (plan: ImportPlan, fileName: string): ImportBatch => ({
  fileName,
  mode: plan.mode,
  logs: plan.added,
  skipped: plan.skipped.length,
  invalid: plan.invalid.length,
});
