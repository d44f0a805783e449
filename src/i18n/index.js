import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import i18n from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', fr: 'Français', es: 'Español' };
export const NAMESPACES = Object.keys(en);
const DEFAULT_LANGUAGE = 'en';

i18n.use(initReactI18next).init({
  resources: { en, de, fr, es },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export const findSupportedLanguage = languageCodes =>
  languageCodes.find(code => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;

/** English uses the 12-hour clock and month-first dates only in the United States. */
export const applyLanguage = (language, country) => {
  moment.locale(language === 'en' && country !== 'US' ? 'en-gb' : language);
  return i18n.changeLanguage(language);
};

export default i18n;
