import { getCountry, getCurrencies, getLocales, getTimeZone } from 'react-native-localize';

export default {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getCurrency: () => getCurrencies()[0],
  getCountry,
  getTimeZone,
};
