import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {describeSession} from '../entries/describe-session';
import {EmptyHint} from '../ui/EmptyHint';
import {LogRow} from '../entries/LogRow';
import {ReadStatus} from '../app/ReadStatus';
import type {ScreenProps} from '../app/routes';
import {Screen} from '../ui/Screen';
import {useSessionStore} from '../entries/store';
import {TotalsLine} from '../entries/TotalsLine';
import {Filters} from './Filters';
import {useEntries} from './use-entries';

const EntryRow = memo(({entry, onOpen}: {entry: LoadEntry; onOpen: (entry: LoadEntry) => void}) => (
  <LogRow
    logNumber={entry.logNumber}
    volume={entry.volume}
    detail={[`${entry.unit.name} · ${describeSession(entry)}`, entry.note]
      .filter(Boolean)
      .join('\n')}
    onPress={() => onOpen(entry)}
  />
));

export const InputResultsScreen = ({navigation}: ScreenProps<'InputResults'>) => {
  const {t} = useTranslation();
  const {entries, totals, loadMore, ...status} = useEntries(useSessionStore(state => state.filter));
  const open = useCallback(
    (entry: LoadEntry) => navigation.navigate('EditEntry', {entry}),
    [navigation],
  );

  return (
    <Screen
      footer={
        totals && <TotalsLine totals={totals} countID="results-count" volumeID="results-volume" />
      }>
      <FlatList
        data={entries}
        renderItem={({item}) => <EntryRow entry={item} onOpen={open} />}
        onEndReached={loadMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        // Clipping would take the focus from the search field.
        removeClippedSubviews={false}
        ListHeaderComponent={Filters}
        ListEmptyComponent={
          entries && <EmptyHint title={t('common.noEntries')} hint={t('common.noEntriesHint')} />
        }
        ListFooterComponent={!entries || status.hasFailed ? <ReadStatus {...status} /> : undefined}
      />
    </Screen>
  );
};
