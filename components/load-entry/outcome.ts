import {t} from 'i18next';
import type {LoadEntry} from '../../models/entities';
import type {LogNumber} from '../../models/log-number';
import {showLogVolume} from '../../translation/figures';
import {wordError} from '../../translation/errors';

export type Refusal = {
  status: 'refused';
  logNumber: LogNumber;
  /** The screen's own reason, or the error of the write. */
  reason: 'unclear' | 'dateUnanswered' | {error: unknown};
  at: number;
};

/** How a submitted number, or an Undo, ended. */
export type Outcome = {status: 'added' | 'undone'; entry: LoadEntry} | Refusal;

export const wordOutcome = (outcome: Outcome): ReturnType<typeof wordError> => {
  if (outcome.status !== 'refused') {
    const {logNumber, volume} = outcome.entry;
    return {title: t(`loadEntry.${outcome.status}`, {logNumber, volume: showLogVolume(volume)})};
  }
  const {reason} = outcome;
  return typeof reason === 'string' ? {title: t(`loadEntry.${reason}`)} : wordError(reason.error);
};
