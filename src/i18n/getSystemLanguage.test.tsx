import { getLocales } from 'expo-localization';

import { getSystemLanguage } from './getSystemLanguage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['pl', 'pl'],
  ['en', 'en'],
  ['de', 'en'],
  [null, 'en'],
])('system language %s gives %s', (languageCode, expectedLanguage) => {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode }]);

  expect(getSystemLanguage()).toBe(expectedLanguage);
});
