// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';
// React Native's own URL accepts junk and can report the wrong host.
import 'react-native-url-polyfill/auto';
// Hermes has no Intl.PluralRules, and i18next would pick wrong plurals.
import 'intl-pluralrules';
