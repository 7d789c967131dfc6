import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {PARTY_KINDS} from '../../models/entities';
import {layout} from '../../stylesheets';
import {AppText} from '../common/AppText';
import {Heading} from '../common/Heading';
import {ReadStatus} from '../common/ReadStatus';
import {Screen} from '../common/Screen';
import {useServices} from '../common/services-context';
import {resetSessionStore} from '../common/store';
import {useRead} from '../common/use-read';
import {ClearAllData} from './ClearAllData';
import {PartyRow} from './PartyRow';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const {data: usage, ...status} = useRead(useServices().parties.listUsage);
  const sections = usage
    ? PARTY_KINDS.map(key => ({key, data: usage.filter(({kind}) => kind === key)}))
    : [];

  const onChanged = () => {
    // The header and the filters in the store may hold the old name.
    resetSessionStore();
    status.reload();
  };

  return (
    <Screen>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        renderSectionHeader={({section}) => <Heading title={t(`settings.lists.${section.key}`)} />}
        renderItem={({item}) => <PartyRow party={item} onChanged={onChanged} />}
        renderSectionFooter={({section}) =>
          section.data.length > 0 ? null : (
            <AppText tone="muted" style={layout.gutters}>
              {t('settings.emptyList')}
            </AppText>
          )
        }
        ListEmptyComponent={<ReadStatus {...status} />}
        ListFooterComponent={
          <>
            <Heading title={t('settings.data')} />
            <ClearAllData onCleared={onChanged} />
            <Heading title={t('settings.about')} />
            <View style={layout.block}>
              <AppText>{t('settings.aboutBody')}</AppText>
              <AppText size="bold">{t('settings.aboutData')}</AppText>
              <AppText size="small" tone="muted">
                {t('settings.aboutCredits')}
              </AppText>
            </View>
          </>
        }
      />
    </Screen>
  );
};
