import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import ja from './locales/ja.json';

export const TRANSLATIONS = { en, de, el, ja };
