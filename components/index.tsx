import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {fonts} from '../stylesheets';
import type {Routes} from './app/routes';
import {HomeScreen} from './home';
import {HomeTitle} from './home/HomeTitle';
import {ImportScreen} from './import';
import {InputResultsScreen} from './input-results';
import {EditEntryScreen} from './input-results/EditEntryScreen';
import {LoadEntryScreen} from './load-entry';
import {LogsLeftScreen} from './logs-left';
import {RecapScreen} from './recap';
import {SettingsScreen} from './settings';

const Stack = createNativeStackNavigator<Routes>();

const screenOptions: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: {fontFamily: fonts.bold, fontSize: 20},
  headerBackButtonDisplayMode: 'minimal',
  // Its menu could leave a screen that is asking about unsaved changes.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  // The header is sky blue in both themes.
  statusBarStyle: 'dark',
};

const homeTitle = () => <HomeTitle />;

export const Screens = () => {
  const {t} = useTranslation();
  const titled = (name: Uncapitalize<Exclude<keyof Routes, 'Home'>>) => ({
    options: {title: t(`screens.${name}`)},
  });
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{title: t('appName'), headerTitle: homeTitle}}
      />
      <Stack.Screen name="Import" component={ImportScreen} {...titled('import')} />
      <Stack.Screen name="LoadEntry" component={LoadEntryScreen} {...titled('loadEntry')} />
      <Stack.Screen name="LogsLeft" component={LogsLeftScreen} {...titled('logsLeft')} />
      <Stack.Screen
        name="InputResults"
        component={InputResultsScreen}
        {...titled('inputResults')}
      />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} {...titled('editEntry')} />
      <Stack.Screen name="Recap" component={RecapScreen} {...titled('recap')} />
      <Stack.Screen name="Settings" component={SettingsScreen} {...titled('settings')} />
    </Stack.Navigator>
  );
};
