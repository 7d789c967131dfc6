import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LogNumber} from '../../models/log-number';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {MatchRow} from '../entries/MatchRow';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {useLoadEntry} from './use-load-entry';

const MAX_SUGGESTIONS = 10;

type Props = {
  query: LogNumber;
  onPick: (logNumber: LogNumber) => void;
  onAdd: (logNumber: LogNumber) => void;
};

export const Suggestions = ({query, onPick, onAdd}: Props) => {
  const {t} = useTranslation();
  const figures = useLoadEntry(state => state.figures);
  const {data: found, ...status} = useRead(
    useCallback(
      // Read again with the figures, since an Undo frees a log.
      async ({logs}) => ({query, figures, ...(await logs.suggest(query, MAX_SUGGESTIONS))}),
      [query, figures],
    ),
  );

  return (
    <View testID="suggestions">
      {status.hasFailed && <ReadStatus {...status} />}
      {found?.matches.length === 0 && (
        <AppText tone="muted" style={layout.block}>
          {t('loadEntry.noMatch')}
        </AppText>
      )}
      {found?.matches.map(match => {
        const {logNumber, unit} = match;
        const add = (
          <IconButton
            icon="plus-circle"
            label={t('loadEntry.addLog', {logNumber})}
            onPress={() => onAdd(logNumber)}
          />
        );
        return (
          // By number, so that a row never turns into another log under the thumb.
          <MatchRow
            key={logNumber}
            isCompact
            match={match}
            query={found.query}
            action={unit === null && add}
            onPress={() => onPick(logNumber)}
          />
        );
      })}
      {found?.hasMore && (
        <AppText tone="muted" style={layout.block}>
          {t('loadEntry.moreMatches')}
        </AppText>
      )}
    </View>
  );
};
