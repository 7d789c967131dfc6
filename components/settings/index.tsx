import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {PARTY_KINDS} from '../../models/entities';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {ReadStatus} from '../app/ReadStatus';
import {Screen} from '../ui/Screen';
import {useServices} from '../app/services-context';
import {resetSessionStore} from '../entries/store';
import {useRead} from '../app/use-read';
import {ClearAllData} from './ClearAllData';
import {PartyRow} from './PartyRow';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const {data: usage, ...status} = useRead(useServices().parties.listUsage);
  const sections = usage
    ? PARTY_KINDS.map(key => ({key, data: usage.filter(({kind}) => kind === key)}))
    : [];

  const onChanged = () => {
    // The session and the filters in the store may hold the old name.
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
