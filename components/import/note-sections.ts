import {groupBy} from '../../models/group-by';
import {unitsAfter, type VolumeSource} from '../../models/import/batches';
import {hasOtherVolume, type ImportPlan, type PlanRow} from '../../models/import/plan';
import {describeWithUnit} from '../entries/describe-session';
import {unitChanges, type Change, type LogNote} from './BeforeAfter';

/** A row of the file, a change of a total, or a log that the file lacks. */
export type Note = PlanRow | Change | LogNote;

const ORDER = [
  'clash',
  'recorded',
  'dismissed',
  'lacking',
  'totals',
  'invalid',
  'outside',
  'warnings',
  'repeats',
  'withdrawn',
  'hidden',
  'struck',
  'leftOut',
  'otherVolumes',
  'imported',
  'notLogs',
] as const;

export type NoteSection = {key: (typeof ORDER)[number]; notes: Note[]};

/** By what the app made of the row, so that one which the clerk overrides stays in its place. */
const sectionOf = (row: PlanRow): NoteSection['key'] | undefined => {
  const {status, reason} = row;
  if (reason === 'outside' || reason === 'struck-out') {
    return reason === 'outside' ? reason : 'struck';
  }
  if (reason || row.group) {
    return row.group ?? (status === 'invalid' ? status : 'notLogs');
  }
  if (row.repeats || row.source.isFilteredOut) {
    return row.repeats ? 'repeats' : 'hidden';
  }
  if (row.warnings.length > 0) {
    return 'warnings';
  }
  return status === 'left-out' ? 'leftOut' : hasOtherVolume(row) ? 'otherVolumes' : undefined;
};

/** All of a plan that needs the clerk's eye, the gravest first. */
export const noteSections = (plan: ImportPlan, volumes?: VolumeSource): NoteSection[] => {
  const notes = new Map<unknown, Note[]>(groupBy(plan.rows, sectionOf))
    .set('totals', plan.hasEntries ? unitChanges(plan.before.units, unitsAfter(plan, volumes)) : [])
    .set(
      'lacking',
      plan.lacking.map(({logNumber, session}) => ({logNumber, detail: describeWithUnit(session)})),
    )
    .set('withdrawn', plan.withdrawn);
  return ORDER.map(key => ({key, notes: notes.get(key) ?? []})).filter(
    section => section.notes.length > 0,
  );
};
