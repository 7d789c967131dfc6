import {t} from 'i18next';
import {formatLogVolume} from '../../models/volume';
import {wordWriteFault} from '../../translation/errors';
import type {Outcome} from './attempts';

export const wordOutcome = (outcome: Outcome) => {
  if (outcome.status !== 'refused') {
    const {logNumber, volume} = outcome.entry;
    return outcome.status === 'added'
      ? t('loading.added', {logNumber, volume: formatLogVolume(volume)})
      : t('loading.undone', {logNumber});
  }
  const {refusal} = outcome;
  return refusal.code === 'unclear' || refusal.code === 'dateUnanswered'
    ? t(`loading.${refusal.code}`)
    : wordWriteFault(refusal);
};
