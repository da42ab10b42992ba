import en from './locales/en.json';

export const TRANSLATIONS = { en };
