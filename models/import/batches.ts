import type {NewLog} from '../entities';
import {groupBy} from '../group-by';
import {isLog} from '../log-list/row';
import {partyNameKey} from '../party-name';
import type {FileEntry, ImportBatch, Tally} from '../repositories';
import {sumTotals, totalsOf} from '../totals';
import {hasOtherVolume, withStatus, type ImportPlan, type PlanRow} from './plan';

/** Whose volume an export's new entry takes, where the two differ. */
export type VolumeSource = 'file' | 'list';

type FileFacts = {fileName: string; batchId?: string; volumes?: VolumeSource};

const isEntry = (row: PlanRow): row is PlanRow & FileEntry => !!row.session;

/** An export's new entries on whose volumes the file and the list differ. */
export const volumeConflicts = (plan: ImportPlan) =>
  plan.hasEntries ? withStatus(plan, 'added').filter(hasOtherVolume) : [];

/** Skipped logs whose volumes an update would change. */
export const otherVolumes = (plan: ImportPlan) =>
  withStatus(plan, 'skipped').filter(hasOtherVolume);

/** Loaded logs stay, whatever a revision says. */
export const removableLogs = (plan: ImportPlan) => plan.withdrawn.filter(log => !log.unit);

/** Whichever step comes first records the stored logs that the file lists. */
const toStep = (plan: ImportPlan, file: FileFacts): ImportBatch => ({
  id: file.batchId,
  fileName: file.fileName,
  isExport: plan.isExport,
  headings: plan.headings,
  mode: plan.mode,
  skipped: withStatus(plan, 'skipped').length,
  invalid: withStatus(plan, 'invalid').length,
  relisted: plan.rows.filter(row => row.stored && isLog(row)) as NewLog[],
});

export const toImport = (plan: ImportPlan, file: FileFacts): ImportBatch => {
  const added = withStatus(plan, 'added') as (PlanRow & NewLog)[];
  if (!plan.hasEntries) {
    return {...toStep(plan, file), logs: added};
  }
  // The export's own order is by group.
  const days = groupBy(added.filter(isEntry) as FileEntry[], ({session}) => session.date);
  return {
    ...toStep(plan, file),
    logs: added.filter(row => !row.stored),
    updated: file.volumes === 'file' ? volumeConflicts(plan) : [],
    entries: [...days.keys()].sort().flatMap(day => days.get(day) ?? []),
    otherEntries: plan.rows.filter(isEntry).flatMap(({logNumber, session, note, status, group}) =>
      group && status !== 'added'
        ? {
            logNumber,
            session,
            note,
            state: group === 'dismissed' || group === 'clash' ? group : ('held' as const),
          }
        : [],
    ),
  };
};

/** It covers equal volumes too, which may differ once an earlier file is taken back. */
export const toUpdate = (plan: ImportPlan, file: FileFacts): ImportBatch => ({
  ...toStep(plan, file),
  updated: (plan.hasEntries ? withStatus(plan, 'skipped') : plan.rows).filter(isLog),
});

export const toRemoval = (plan: ImportPlan, file: FileFacts): ImportBatch => ({
  ...toStep(plan, file),
  removed: removableLogs(plan),
});

/** Each unit's total once the plan is imported. */
export const unitsAfter = (plan: ImportPlan, volumes?: VolumeSource): Tally['units'] => {
  const sessions = groupBy(withStatus(plan, 'added').filter(isEntry), row => row.session);
  const incoming = [...sessions].map(([{unit}, rows]) => ({
    name: unit,
    ...addedTotals(rows, volumes),
  }));
  const all = [...(plan.mode === 'add' ? plan.before.units : []), ...incoming];
  return [...groupBy(all, ({name}) => partyNameKey(name)).values()].map(same => ({
    name: same[0]?.name ?? '',
    ...sumTotals(same),
  }));
};

export const addedTotals = (rows: PlanRow[], volumes?: VolumeSource) =>
  totalsOf(volumes === 'list' ? rows.map(row => row.stored ?? row) : rows);
