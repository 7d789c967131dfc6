import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PARTY_KINDS, type Party, type PartyKind} from '../../models/entities';
import {layout} from '../../stylesheets';
import {DayFilter} from '../entries/DayFilter';
import {PartyPicker} from '../entries/PartyPicker';
import {changeFilter, resetResultsStore, useResultsStore} from '../entries/results-store';
import {ActionButton} from '../ui/ActionButton';
import {Chip} from '../ui/Chip';
import {SearchField} from '../ui/SearchField';

export const Filters = () => {
  const {t} = useTranslation();
  const filter = useResultsStore(state => state.filter);
  const [picking, setPicking] = useState<PartyKind>();
  const pick = (party?: Party) => {
    changeFilter(picking ? {[picking]: party} : {});
    setPicking(undefined);
  };
  return (
    <View style={layout.block}>
      <SearchField
        label={t('common.searchLog')}
        value={filter.search ?? ''}
        onChangeText={search => changeFilter({search})}
      />
      <View style={layout.wrap}>
        {PARTY_KINDS.map(kind => (
          <Chip
            key={kind}
            label={[t(`party.${kind}`), filter[kind]?.name].filter(Boolean).join(': ')}
            isOn={!!filter[kind]}
            onPress={() => setPicking(kind)}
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
      {picking && (
        <PartyPicker
          kind={picking}
          current={filter[picking]}
          onPick={pick}
          onClear={() => pick()}
          onDismiss={() => setPicking(undefined)}
        />
      )}
    </View>
  );
};
