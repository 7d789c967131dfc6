import {t} from 'i18next';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {LogRow} from '../../models/log-list/row-notes';
import {hasRow, mergeByRow} from '../../models/log-list/row-order';
import type {NamedSession} from '../../models/repositories';
import {showLogVolume, showVolume} from '../../translation/figures';
import {describeSession} from '../entries/describe-session';
import {shorten} from './column-labels';

/** One row of a section, in words. */
export type Note = {
  row?: number;
  logNumber?: string;
  /** In place of a log number: the whole row, or a unit's name. */
  text?: string;
  lines: string[];
  /** Set where the clerk may overrule the app. */
  isImported?: boolean;
};

export type NoteSection = {
  key: 'clashes' | 'sessions' | 'invalid' | 'warnings' | 'repeats' | 'otherVolumes' | 'notLogs';
  count: number;
  /** Words one row. Only those on screen are asked for, of what may be 50,000. */
  noteAt: (index: number) => Note;
};

const section = <Item>(key: NoteSection['key'], items: Item[], toNote: (item: Item) => Note) => ({
  key,
  count: items.length,
  noteAt: (index: number) => toNote(items[index] as Item),
});

type Reasoned =
  ImportPlan['invalid' | 'warnings'][number] | ImportPlan['checked']['notLogs'][number];

const wordReason = ({reason}: Reasoned) => t(`rowNote.${reason}`);

const faultNote = (note: Reasoned): Note => ({
  row: note.row,
  logNumber: shorten(note.logNumber),
  lines: [
    note.text && note.text !== note.logNumber
      ? `“${shorten(note.text)}”: ${wordReason(note)}`
      : wordReason(note),
  ],
});

const wholeSession = (session: NamedSession) => `${session.unit} · ${describeSession(session)}`;

const leftOutNote = ({row, logNumber, warnings}: LogRow): Note => ({
  row,
  logNumber,
  isImported: false,
  lines: [[t('import.isLeftOut'), ...warnings.map(wordReason)].join(' ')],
});

/** Every row of a plan that needs the clerk's eye, the gravest first. */
export const noteSections = (plan: ImportPlan): NoteSection[] => {
  const {checked, entries} = plan;
  const sections = [
    section('clashes', entries?.clashes ?? [], ({row, logNumber, session, storedSession}) => ({
      row,
      logNumber,
      lines: [
        t('ownExport.here', {session: wholeSession(storedSession)}),
        t('ownExport.inFile', {session: wholeSession(session)}),
      ],
    })),
    section('invalid', plan.invalid, faultNote),
    section('warnings', mergeByRow(plan.warnings, checked.leftOut), note => {
      if (!('reason' in note)) {
        return leftOutNote(note);
      }
      const isLog = !hasRow(plan.invalid, note.row) && !hasRow(checked.notLogs, note.row);
      return {...faultNote(note), isImported: isLog || undefined};
    }),
    section('sessions', entries?.sessions ?? [], ({session, count, volume}) => ({
      text: session.unit,
      lines: [describeSession(session), `${t('common.logs', {count})} · ${showVolume(volume)} m³`],
    })),
    section('repeats', checked.repeats, ({row, logNumber, keptRow, volume, keptVolume}) => ({
      row,
      logNumber,
      lines: [
        t(volume === keptVolume ? 'import.repeats' : 'import.repeatsOtherVolume', {
          row: keptRow,
          volume: showLogVolume(volume),
          kept: showLogVolume(keptVolume),
        }),
      ],
    })),
    section('otherVolumes', plan.otherVolumes, ({row, logNumber, volume, keptVolume}) => ({
      row,
      logNumber,
      lines: [
        t('import.otherVolumeReason', {
          volume: showLogVolume(volume),
          kept: showLogVolume(keptVolume),
        }),
      ],
    })),
    section('notLogs', checked.verdicts.notLogs, note => {
      const isImported = !hasRow(checked.notLogs, note.row);
      return {
        row: note.row,
        text: shorten(note.text),
        lines: [isImported ? t('import.isTakenIn') : wordReason(note)],
        isImported: note.log ? isImported : undefined,
      };
    }),
  ];
  return sections.filter(({count}) => count > 0);
};
