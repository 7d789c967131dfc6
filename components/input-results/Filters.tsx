import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {PARTY_KINDS, type EntryFilter} from '../../models/entities';
import {layout, useColors} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {DayFilter} from '../entries/DayFilter';
import {useSessionStore} from '../entries/store';
import {PartyFilter} from './PartyFilter';

const change = (changed: EntryFilter) =>
  useSessionStore.setState(({filter}) => ({filter: {...filter, ...changed}}));

export const Filters = () => {
  const {t} = useTranslation();
  const filter = useSessionStore(state => state.filter);
  return (
    <View style={layout.block}>
      <Searchbar
        icon="magnify"
        clearIcon="close"
        placeholder={t('results.search')}
        aria-label={t('results.search')}
        searchAccessibilityLabel={t('results.searchIcon')}
        clearAccessibilityLabel={t('results.clearSearch')}
        autoCapitalize="characters"
        autoCorrect={false}
        style={{backgroundColor: useColors().panel}}
        value={filter.search ?? ''}
        onChangeText={search => change({search})}
      />
      <View style={layout.wrap}>
        <DayFilter
          label={t('common.date')}
          day={filter.from}
          onChange={day => change({from: day, to: day})}
        />
        {PARTY_KINDS.map(kind => (
          <PartyFilter
            key={kind}
            kind={kind}
            party={filter[kind]}
            onChange={party => change({[kind]: party})}
          />
        ))}
        {Object.values(filter).some(Boolean) && (
          <ActionButton
            kind="plain"
            label={t('results.clearFilters')}
            onPress={() => useSessionStore.setState({filter: {}})}
          />
        )}
      </View>
    </View>
  );
};
