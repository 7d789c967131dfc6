import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {LogMatch} from '../../models/entities';
import type {LogNumber} from '../../models/log-number';
import {matchedSpan} from '../../models/log-search';
import {showNumber} from '../../translation/figures';
import {LogRow} from './LogRow';

type Props = Pick<ComponentProps<typeof LogRow>, 'isCompact' | 'onPress' | 'action'> & {
  match: LogMatch;
  query: LogNumber;
};

/** A log of the list, with the typed part marked, and what the clerk can know it by. */
export const MatchRow = ({match, query, ...row}: Props) => {
  const {t} = useTranslation();
  const {logNumber, volume, species, lengthCm, diameterCm, unit} = match;
  const looks = [
    unit !== null && t('common.loadedOn', {unit}),
    species,
    lengthCm && `${showNumber(Math.round(lengthCm) / 100)}\u00A0m`,
    diameterCm && `Ø\u00A0${showNumber(diameterCm)}\u00A0cm`,
  ];
  return (
    <LogRow
      {...row}
      logNumber={logNumber}
      marked={matchedSpan(logNumber, query)}
      volume={volume}
      detail={looks.filter(Boolean).join(' · ')}
      tone={unit === null ? 'muted' : 'error'}
    />
  );
};
