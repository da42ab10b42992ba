import type { UiLanguage } from '@tapeko/data/languages';

import de from './de.json';
import el from './el.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import nl from './nl.json';
import pl from './pl.json';
import ptBR from './pt-BR.json';
import ptPT from './pt-PT.json';

type Strings = typeof en;

export type Notice = keyof Strings['notices'];

/** The translations are machine-made. */
export const STRINGS: Record<UiLanguage, Strings> = {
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
};
