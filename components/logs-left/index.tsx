import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {normaliseLogNumber} from '../../models/log-number';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {MatchRow} from '../entries/MatchRow';
import {TotalsLine} from '../entries/TotalsLine';
import {EmptyHint} from '../ui/EmptyHint';
import {Screen} from '../ui/Screen';
import {SearchField} from '../ui/SearchField';
import {useLogsLeft} from './use-logs-left';

export const LogsLeftScreen = () => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const {found, loadMore, ...status} = useLogsLeft(normaliseLogNumber(search));
  const totals = useRead(useCallback(({logs}) => logs.leftTotals(), []));

  const footer = totals.data ? (
    <TotalsLine totals={totals.data} countID="left-count" volumeID="left-volume" />
  ) : (
    totals.hasFailed && <ReadStatus {...totals} />
  );
  const empty = found?.query ? (
    <EmptyHint title={t('logsLeft.notInList')} hint={t('loadEntry.noMatch')} />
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
          key={found.query}
          data={found.matches}
          keyExtractor={({logNumber}) => logNumber}
          renderItem={({item}) => <MatchRow match={item} query={found.query} />}
          onEndReached={loadMore}
          windowSize={5}
          tabIndex={0}
          ListEmptyComponent={empty}
        />
      ) : (
        <ReadStatus {...status} />
      )}
    </Screen>
  );
};
