import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {LogMatch} from '../../models/entities';
import type {LogNumber} from '../../models/log-number';
import {matchedSpan} from '../../models/log-search';
import {LogRow} from './LogRow';

type Props = Pick<ComponentProps<typeof LogRow>, 'isCompact' | 'onPress' | 'action'> & {
  match: LogMatch;
  query: LogNumber;
};

/** A log of the list, with the typed part marked, and its unit if it is loaded. */
export const MatchRow = ({match: {logNumber, volume, species, unit}, query, ...row}: Props) => {
  const {t} = useTranslation();
  return (
    <LogRow
      {...row}
      logNumber={logNumber}
      marked={matchedSpan(logNumber, query)}
      volume={volume}
      detail={unit === null ? species : t('common.loadedOn', {unit})}
      tone={unit === null ? 'muted' : 'error'}
    />
  );
};
