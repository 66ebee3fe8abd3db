// Hermes has no Intl.PluralRules, and without it i18next applies English rules to Hindi.
import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {BUNDLES} from './bundles';

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  // The texts are never HTML.
  interpolation: {escapeValue: false},
});

for (const bundle of BUNDLES) {
  for (const [language, texts] of Object.entries(bundle)) {
    i18next.addResourceBundle(language, 'translation', texts, true);
  }
}
