import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {AppState} from 'react-native';
import {getLocales} from 'react-native-localize';
import {en} from './resources/en';
import {id} from './resources/id';

const resources = {en: {translation: en}, id: {translation: id}};

const phoneLanguage = () =>
  getLocales()
    // Older Android versions call Indonesian "in".
    .map(({languageCode}) => (languageCode === 'in' ? 'id' : languageCode))
    .find(language => language in resources) ?? 'en';

void i18next.use(initReactI18next).init({
  resources,
  lng: phoneLanguage(),
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: {escapeValue: false},
});

// On Android this module outlives the app's window, and with it a change of the phone's language.
AppState.addEventListener('change', state => {
  if (state === 'active' && phoneLanguage() !== i18next.language) {
    void i18next.changeLanguage(phoneLanguage());
  }
});
