import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {describeHeader} from '../common/describe-header';
import {EmptyHint} from '../common/EmptyHint';
import {LogRow} from '../common/LogRow';
import {ReadStatus} from '../common/ReadStatus';
import type {ScreenProps} from '../common/routes';
import {Screen} from '../common/Screen';
import {useSessionStore} from '../common/store';
import {TotalsLine} from '../common/TotalsLine';
import {Filters} from './Filters';
import {useEntries} from './use-entries';

const EntryRow = memo(({entry, onOpen}: {entry: LoadEntry; onOpen: (entry: LoadEntry) => void}) => (
  <LogRow
    logNumber={entry.logNumber}
    volume={entry.volume}
    detail={[`${entry.unit.name} · ${describeHeader(entry)}`, entry.note]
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
