import Tts from 'react-native-tts';

import { baseLanguage, closestLanguage } from '@tapeko/data/languages';

const SCRIPT = /-[a-z]{4}(?=-|$)/i;

/** `fr-FR` for `fr`, so that the alphabet does not choose `fr-CA`. */
function homeRegionOf(lang: string): string {
  const base = baseLanguage(lang);
  return base === 'en' ? 'en-US' : `${base}-${base.toUpperCase()}`;
}

async function listCandidates(
  lang: string,
  phoneLanguages: string[],
): Promise<string[]> {
  const installed = (await Tts.voices()).filter(voice => !voice.notInstalled);
  const offline = installed.filter(voice => !voice.networkConnectionRequired);
  const familiar = [...phoneLanguages, homeRegionOf(lang)];

  const listed = [offline, installed].flatMap(voices => {
    const tags = voices.map(voice => voice.language);
    const familiarFirst = [
      ...familiar.filter(tag => tags.includes(tag)),
      ...tags,
    ];
    return closestLanguage(lang, familiarFirst) ?? [];
  });
  // Android's list can be incomplete, so the language itself is worth a try.
  return [...listed, lang];
}

/**
 * The tag under which the engine speaks `lang`, or null. Choosing a language
 * rather than a voice keeps the voice that the user picked for it. Asking
 * changes the engine's current language.
 */
export default async function findVoiceLanguage(
  lang: string,
  phoneLanguages: string[],
): Promise<string | null> {
  // Android would take the script of `zh-Hant-TW` for a country.
  const candidates = await listCandidates(
    lang.replace(SCRIPT, ''),
    phoneLanguages,
  );
  for (const candidate of new Set(candidates)) {
    const isAccepted = await Tts.setDefaultLanguage(candidate).then(
      () => true,
      () => false,
    );
    if (isAccepted) return candidate;
  }
  return null;
}
