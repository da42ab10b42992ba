import Tts from 'react-native-tts';

import { baseLanguage, closestLanguage } from '@tapeko/data/languages';

const SCRIPT_SUBTAG = /-[a-z]{4}(?=-|$)/i;

/** Gives `fr-FR` for `fr`. Otherwise `fr-CA` would win by coming first in the list. */
function withDefaultRegion(lang: string): string {
  const base = baseLanguage(lang);
  return base === 'en' ? 'en-US' : `${base}-${base.toUpperCase()}`;
}

async function listCandidates(
  lang: string,
  phoneLanguages: string[],
): Promise<string[]> {
  const installed = (await Tts.voices()).filter(voice => !voice.notInstalled);
  const offline = installed.filter(voice => !voice.networkConnectionRequired);
  const preferred = [...phoneLanguages, withDefaultRegion(lang)];

  const listed = [offline, installed].flatMap(voices => {
    const tags = voices.map(voice => voice.language);
    const preferredFirst = [
      ...preferred.filter(tag => tags.includes(tag)),
      ...tags,
    ];
    return closestLanguage(lang, preferredFirst) ?? [];
  });
  // Android's list can be incomplete, so the language itself is worth a try.
  return [...listed, lang];
}

/**
 * Resolves the language tag under which the engine speaks `lang`, or null. The
 * app sets a language rather than a voice, to keep the voice that the user chose
 * for it. As a side effect, this changes the engine's current language.
 */
export default async function findVoiceLanguage(
  lang: string,
  phoneLanguages: string[],
): Promise<string | null> {
  // Android would mistake the script in `zh-Hant-TW` for a country.
  const candidates = await listCandidates(
    lang.replace(SCRIPT_SUBTAG, ''),
    phoneLanguages,
  );
  for (const candidate of new Set(candidates)) {
    try {
      await Tts.setDefaultLanguage(candidate);
      return candidate;
    } catch {
      // Rejecting is how the engine says that it lacks this language.
    }
  }
  return null;
}
