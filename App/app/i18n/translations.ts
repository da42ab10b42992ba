import type { UiLanguage } from '@tapeko/data/languages';

import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import ptBR from './locales/pt-BR.json';
import ptPT from './locales/pt-PT.json';

/** English is the source. The others are machine-made from it. */
export const TRANSLATIONS = {
  en,
  fr,
  de,
  es,
  it,
  el,
  nl,
  pl,
  ja,
  'pt-BR': ptBR,
  'pt-PT': ptPT,
} satisfies Record<UiLanguage, object>;
