import { baseLanguage } from '../languages';

type Script = {
  letters: RegExp;
  /** The languages written in this script, the usual one first. */
  languages: [string, ...string[]];
};

const NON_LATIN_SCRIPTS: Script[] = [
  { letters: /\p{Script=Hangul}/gu, languages: ['ko'] },
  { letters: /\p{Script=Han}/gu, languages: ['zh', 'ja', 'ko', 'yue'] },
  // A lone Greek letter is a symbol, as in "5 μg".
  { letters: /\p{Script=Greek}{2,}/gu, languages: ['el'] },
  {
    letters: /\p{Script=Cyrillic}/gu,
    languages: ['ru', 'uk', 'be', 'bg', 'mk', 'sr', 'kk', 'ky', 'mn', 'tg'],
  },
  { letters: /\p{Script=Arabic}/gu, languages: ['ar', 'fa', 'ur', 'ps'] },
  { letters: /\p{Script=Hebrew}/gu, languages: ['he', 'yi'] },
  { letters: /\p{Script=Devanagari}/gu, languages: ['hi', 'mr', 'ne'] },
  { letters: /\p{Script=Bengali}/gu, languages: ['bn', 'as'] },
  { letters: /\p{Script=Tamil}/gu, languages: ['ta'] },
  { letters: /\p{Script=Thai}/gu, languages: ['th'] },
];

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const JAPANESE: Script = {
  letters: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/gu,
  languages: ['ja'],
};

const LATIN_LETTERS = /\p{Script=Latin}/gu;
/** Longer than a unit such as "mg", which any language writes in Latin letters. */
const LATIN_WORD = /\p{Script=Latin}{4}/u;
const ALSO_WRITTEN_IN_LATIN = ['sr', 'kk'];

/** Every voice can read a Latin brand name, so another script needs no majority. */
const NON_LATIN_WEIGHT = 4;

function countLetters(text: string, letters: RegExp): number {
  return (text.match(letters) ?? []).join('').length;
}

/** The script of most of the text, or null if that is Latin or there is none. */
function mainScript(text: string): Script | null {
  // Japanese shares the Han letters with Chinese, and only kana tell them apart.
  const scripts = KANA.test(text)
    ? [JAPANESE, ...NON_LATIN_SCRIPTS]
    : NON_LATIN_SCRIPTS;

  let main: Script | null = null;
  let highestScore = countLetters(text, LATIN_LETTERS);
  for (const script of scripts) {
    const score = countLetters(text, script.letters) * NON_LATIN_WEIGHT;
    if (score > highestScore) {
      main = script;
      highestScore = score;
    }
  }
  return main;
}

function isWrittenIn({ languages }: Script, lang: string): boolean {
  return languages.includes(baseLanguage(lang));
}

function isWrittenInLatin(lang: string): boolean {
  return (
    ALSO_WRITTEN_IN_LATIN.includes(baseLanguage(lang)) ||
    !NON_LATIN_SCRIPTS.some(script => isWrittenIn(script, lang))
  );
}

/**
 * Returns `lang` unless it cannot be written in the text's script, as when a tag
 * writer marked Japanese as English. The user's language comes next, and last
 * the script's usual one.
 */
export function languageToSpeak(
  text: string,
  lang: string,
  userLanguage = lang,
): string {
  const candidates = [lang, userLanguage];
  const script = mainScript(text);
  if (script) {
    const fitting = candidates.find(tag => isWrittenIn(script, tag));
    return fitting ?? script.languages[0];
  }
  if (LATIN_WORD.test(text)) return candidates.find(isWrittenInLatin) ?? 'en';
  return lang;
}
