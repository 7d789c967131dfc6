import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PARTY_KINDS} from '../../models/entities';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {SearchField} from '../ui/SearchField';
import {DayFilter} from '../entries/DayFilter';
import {changeFilter, resetResultsStore, useResultsStore} from '../entries/results-store';
import {PartyFilter} from './PartyFilter';

export const Filters = () => {
  const {t} = useTranslation();
  const filter = useResultsStore(state => state.filter);
  return (
    <View style={layout.block}>
      <SearchField
        label={t('common.searchLog')}
        value={filter.search ?? ''}
        onChangeText={search => changeFilter({search})}
      />
      <View style={layout.wrap}>
        {PARTY_KINDS.map(kind => (
          <PartyFilter
            key={kind}
            kind={kind}
            party={filter[kind]}
            onChange={party => changeFilter({[kind]: party})}
          />
        ))}
      </View>
      <View style={layout.wrap}>
        <DayFilter
          label={t('common.date')}
          day={filter.from}
          onChange={day => changeFilter({from: day, to: day})}
        />
        {Object.values(filter).some(Boolean) && (
          <ActionButton
            kind="plain"
            label={t('results.clearFilters')}
            onPress={resetResultsStore}
          />
        )}
      </View>
    </View>
  );
};
