import {t} from 'i18next';
import {WriteError} from '../../models/errors';
import {formatLogVolume} from '../../models/volume';
import {wordError} from '../../translation/errors';
import type {Outcome} from './attempts';

export const wordOutcome = (outcome: Outcome) => {
  if (outcome.status !== 'refused') {
    const {logNumber, volume} = outcome.entry;
    return outcome.status === 'added'
      ? t('loadEntry.added', {logNumber, volume: formatLogVolume(volume)})
      : t('loadEntry.undone', {logNumber});
  }
  const {refusal} = outcome;
  return refusal.code === 'unclear' || refusal.code === 'dateUnanswered'
    ? t(`loadEntry.${refusal.code}`)
    : wordError(new WriteError(refusal)).title;
};
