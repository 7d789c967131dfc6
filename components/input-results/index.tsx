import {useIsFocused} from '@react-navigation/native';
import {memo, useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {shorten, tidyText} from '../../models/text';
import {ReadStatus} from '../app/ReadStatus';
import type {ScreenProps} from '../app/routes';
import {usePages} from '../app/use-pages';
import {describeWithUnit} from '../entries/describe-session';
import {LogRow} from '../entries/LogRow';
import {changeFilter, setLastEdit, useResultsStore} from '../entries/results-store';
import {EmptyHint} from '../ui/EmptyHint';
import {Screen} from '../ui/Screen';
import {Filters} from './Filters';
import {ResultsFooter} from './ResultsFooter';

const EntryRow = memo(({entry, onOpen}: {entry: LoadEntry; onOpen: (entry: LoadEntry) => void}) => (
  <LogRow
    logNumber={entry.logNumber}
    volume={entry.volume}
    detail={[describeWithUnit(entry), shorten(tidyText(entry.note ?? ''), 60)]
      .filter(Boolean)
      .join('\n')}
    onPress={() => onOpen(entry)}
  />
));

export const InputResultsScreen = ({navigation}: ScreenProps<'InputResults'>) => {
  const {t} = useTranslation();
  const filter = useResultsStore(state => state.filter);
  const isFocused = useIsFocused();
  const {
    data: entries,
    loadMore,
    ...status
  } = usePages(
    useCallback(({logs}, limit) => logs.listEntries(filter, {limit}), [filter]),
    isFocused,
  );
  const open = useCallback(
    (entry: LoadEntry) => {
      setLastEdit();
      navigation.navigate('EditEntry', {entry});
    },
    [navigation],
  );
  // A search is for one log. Kept, it would hide the entries that are made next.
  useEffect(() => () => changeFilter({search: undefined}), []);

  return (
    <Screen footer={entries && <ResultsFooter filter={filter} isActive={isFocused} />}>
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
        ListFooterComponent={!entries ? <ReadStatus {...status} /> : undefined}
      />
    </Screen>
  );
};
