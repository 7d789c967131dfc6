import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {LogRow} from '../entries/LogRow';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';

const MAX_SUGGESTIONS = 10;

export const Suggestions = ({
  query,
  onPick,
}: {
  query: string;
  onPick: (logNumber: string) => void;
}) => {
  const {t} = useTranslation();
  const {logs} = useServices();
  const {data: matches, ...status} = useRead(
    useCallback(() => logs.suggest(query, MAX_SUGGESTIONS), [logs, query]),
  );

  return (
    <View testID="suggestions">
      {status.hasFailed && <ReadStatus {...status} />}
      {matches?.length === 0 && (
        <AppText tone="muted" style={layout.block}>
          {t('loadEntry.noMatch')}
        </AppText>
      )}
      {matches?.map(({logNumber, volume, species, unit}, index) => (
        // By position: changing a row's text is cheaper than making a new row at each key.
        <LogRow
          key={index}
          isCompact
          logNumber={logNumber}
          volume={volume}
          detail={unit === null ? species : t('loadEntry.loadedOn', {unit})}
          tone={unit === null ? 'muted' : 'error'}
          onPress={() => onPick(logNumber)}
        />
      ))}
    </View>
  );
};
