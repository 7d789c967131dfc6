import {useIsFocused} from '@react-navigation/native';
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
import {Row} from '../ui/Row';
import {Screen} from '../ui/Screen';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {ListProgress} from './ListProgress';

const LINKS = [
  {route: 'Import', title: 'screens.import', icon: 'tray-arrow-down'},
  {route: 'LoadEntry', title: 'screens.loadEntry', icon: 'plus'},
  {route: 'InputResults', title: 'screens.inputResults', icon: 'format-list-bulleted'},
  {route: 'Recap', title: 'screens.recap', icon: 'sigma'},
  {route: 'Settings', title: 'screens.settings', icon: 'cog-outline'},
] as const;

const styles = StyleSheet.create({tall: {minHeight: 64}, link: {minHeight: 60, gap: 14}});

export const HomeScreen = ({navigation}: ScreenProps<'Home'>) => {
  const {t} = useTranslation();
  const {data: overview, ...status} = useRead(useServices().logs.overview, useIsFocused());
  if (!overview) {
    return <ReadStatus {...status} />;
  }
  const mainRoute = overview.logCount > 0 ? 'LoadEntry' : 'Import';

  return (
    <Screen>
      <ScrollView>
        <ListProgress overview={overview} />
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
          <Row
            key={route}
            aria-label={t(title)}
            style={styles.link}
            onPress={() => navigation.navigate(route)}>
            <Icon name={icon} />
            <AppText size="large" style={layout.fill}>
              {t(title)}
            </AppText>
            {route === 'InputResults' && overview.loaded.count > 0 && (
              <CountPill count={overview.loaded.count} />
            )}
            <Icon name="chevron-right" tone="muted" />
          </Row>
        ))}
      </ScrollView>
    </Screen>
  );
};
