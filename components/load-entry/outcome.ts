import {t} from 'i18next';
import type {LoadEntry} from '../../models/entities';
import {alreadyLoaded, WriteError} from '../../models/errors';
import type {LogNumber} from '../../models/log-number';
import {wordError} from '../../translation/errors';
import {keepEnding, showLogVolume} from '../../translation/figures';

export type Refusal = {
  status: 'refused';
  logNumber: LogNumber;
  /** The screen's own reason, or the error of the write. */
  reason: 'unclear' | 'dateUnanswered' | 'picking' | {error: unknown};
};

/** How a submitted number, or an Undo, ended. */
export type Outcome = {status: 'added' | 'undone'; entry: LoadEntry} | Refusal;

export const faultOf = ({reason}: Refusal) =>
  typeof reason === 'object' && reason.error instanceof WriteError ? reason.error.fault : undefined;

/** The refusal as it stands beside its log's entry, or nothing once it is no longer true. */
export const whileTrue = (refusal: Refusal, entry: LoadEntry | undefined): Refusal[] => {
  const fault = faultOf(refusal);
  if (entry?.id !== (fault?.code === 'already-loaded' ? fault.entryId : undefined)) {
    return [];
  }
  return [entry ? {...refusal, reason: {error: alreadyLoaded(entry)}} : refusal];
};

export const wordOutcome = (outcome: Outcome): ReturnType<typeof wordError> => {
  if (outcome.status !== 'refused') {
    const {logNumber, volume} = outcome.entry;
    return {
      title: t(`loadEntry.${outcome.status}`, {
        logNumber: keepEnding(logNumber),
        volume: showLogVolume(volume),
      }),
    };
  }
  const {reason} = outcome;
  const fault = faultOf(outcome);
  if (fault?.code === 'log-not-found' && fault.hasMatches) {
    return {title: t('writeError.log-not-found'), hint: t('loadEntry.seeMatches')};
  }
  return typeof reason === 'string' ? {title: t(`loadEntry.${reason}`)} : wordError(reason.error);
};
