import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import {en} from './resources/en';
import {id} from './resources/id';

const resources = {en: {translation: en}, id: {translation: id}};

// Older Android versions call Indonesian "in".
const phoneLanguages = getLocales().map(({languageCode}) =>
  languageCode === 'in' ? 'id' : languageCode,
);

void i18next.use(initReactI18next).init({
  resources,
  lng: phoneLanguages.find(language => language in resources) ?? 'en',
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: {escapeValue: false},
});
