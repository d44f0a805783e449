import deviceLocale from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'it', languageTag: 'it-CH' },
    { languageCode: 'de', languageTag: 'de-CH' },
  ],
}));

test('lists language codes in the order of preference', () => {
  expect(deviceLocale.getLanguageCodes()).toEqual(['it', 'de']);
});
