import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {normaliseLogNumber} from '../../models/log-number';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {usePages} from '../app/use-pages';
import {useRead} from '../app/use-read';
import {MatchRow} from '../entries/MatchRow';
import {TotalsLine} from '../entries/TotalsLine';
import {EmptyHint} from '../ui/EmptyHint';
import {Screen} from '../ui/Screen';
import {SearchField} from '../ui/SearchField';

export const LogsLeftScreen = () => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = normaliseLogNumber(search);
  const {
    data: found,
    loadMore,
    ...status
  } = usePages(useCallback(({logs}, limit) => logs.listLeft(limit, query), [query]));
  const totals = useRead(useCallback(({logs}) => logs.leftTotals(), []));

  const footer = totals.data ? (
    <TotalsLine totals={totals.data} countID="left-count" volumeID="left-volume" />
  ) : (
    totals.hasFailed && <ReadStatus {...totals} />
  );
  const empty = query ? (
    <EmptyHint title={t('logsLeft.notInList')} hint={t('logsLeft.noMatch')} />
  ) : (
    <EmptyHint title={t('logsLeft.allLoaded')} hint={t('logsLeft.allLoadedHint')} />
  );

  return (
    <Screen footer={footer}>
      <View style={layout.block}>
        <SearchField label={t('common.searchLog')} value={search} onChangeText={setSearch} />
      </View>
      {found ? (
        <FlatList
          // A new search starts at the top.
          key={query}
          data={found}
          keyExtractor={({logNumber}) => logNumber}
          renderItem={({item}) => <MatchRow match={item} query={query} />}
          onEndReached={loadMore}
          windowSize={5}
          tabIndex={0}
          ListEmptyComponent={status.isStale ? undefined : empty}
        />
      ) : (
        <ReadStatus {...status} />
      )}
    </Screen>
  );
};
