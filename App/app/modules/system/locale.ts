import { getLocales } from 'react-native-localize';

import type { LocaleService } from '@app/services/system';

/** The app picks the best language itself, because the library finds no match for `pt-AO`. */
const locale: LocaleService = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
};

export default locale;
