import { getLocales } from 'react-native-localize';

import type { LocaleService } from '@app/services/system';

/** The app matches these itself, as the library finds nothing for `pt-AO`. */
const locale: LocaleService = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
};

export default locale;
