import { getLocales } from 'react-native-localize';

import locale from './locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

test('the phone’s languages keep their order and regions', () => {
  getLocales.mockReturnValue([
    { languageTag: 'pt-AO', languageCode: 'pt' },
    { languageTag: 'en-GB', languageCode: 'en' },
  ]);

  expect(locale.preferredLanguages()).toEqual(['pt-AO', 'en-GB']);
});
