import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';
import {Icon} from '../ui/Icon';
import {NoList} from '../entries/NoList';
import {ReadStatus} from '../app/ReadStatus';
import type {ScreenProps} from '../app/routes';
import {ListRow} from '../ui/ListRow';
import {Screen} from '../ui/Screen';
import {useRead} from '../app/use-read';
import {ListProgress} from './ListProgress';

const LINKS = [
  {route: 'Import', title: 'screens.import', icon: 'tray-arrow-down'},
  {route: 'LoadEntry', title: 'screens.loadEntry', icon: 'plus'},
  {route: 'InputResults', title: 'screens.inputResults', icon: 'format-list-bulleted'},
  {route: 'Recap', title: 'screens.recap', icon: 'sigma'},
  {route: 'Settings', title: 'screens.settings', icon: 'cog-outline'},
] as const;

const styles = StyleSheet.create({tall: {minHeight: 64}, link: {minHeight: 60}});

export const HomeScreen = ({navigation}: ScreenProps<'Home'>) => {
  const {t} = useTranslation();
  const {data: overview, ...status} = useRead(
    useCallback(({logs}) => logs.overview(), []),
    useIsFocused(),
  );
  if (!overview) {
    return <ReadStatus {...status} />;
  }
  const mainRoute = overview.logCount > 0 ? 'LoadEntry' : 'Import';

  return (
    <Screen>
      <ScrollView>
        <ListProgress overview={overview} onOpenLeft={() => navigation.navigate('LogsLeft')} />
        {mainRoute === 'Import' ? (
          <NoList onImport={() => navigation.navigate('Import')} />
        ) : (
          <View style={layout.block}>
            <ActionButton
              label={t('screens.loadEntry')}
              icon="plus"
              style={styles.tall}
              onPress={() => navigation.navigate('LoadEntry')}
            />
          </View>
        )}
        {LINKS.filter(({route}) => route !== mainRoute).map(({route, title, icon}) => (
          <ListRow
            key={route}
            aria-label={t(title)}
            style={styles.link}
            left={<Icon name={icon} />}
            title={<AppText size="large">{t(title)}</AppText>}
            right={
              <>
                {route === 'InputResults' && overview.loaded.count > 0 && (
                  <CountPill count={overview.loaded.count} />
                )}
                <Icon name="chevron-right" tone="muted" />
              </>
            }
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
};
