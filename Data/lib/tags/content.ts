import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { baseLanguage, closestLanguage, normalizeLanguage } from '../languages';
import { type AppLink, parseLink } from '../links';
import { parseMessage, TNF } from './ndef';
import type { NdefRecord } from './tag';
import { languageToSpeak } from './textLanguage';
import { URI_PREFIXES } from './uriPrefixes';

export type ContentKind =
  | 'tapekoLink'
  | 'text'
  | 'webLink'
  | 'phoneNumber'
  | 'contact'
  | 'wifi'
  | 'app'
  | 'other';

/** `lang` is as written on the tag, so it may be empty or meaningless. */
export type TagText = { lang: string; text: string };

export type TagContent = {
  texts: TagText[];
  uris: string[];
  others: ContentKind[];
};

const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_BITS = 0x3f;
const UNDECODABLE = '\uFFFD';
/** ISO 639's codes for undetermined, several, uncoded and no language. */
const NO_ONE_LANGUAGE = ['und', 'mul', 'mis', 'zxx'];
/** Country codes that people type in place of the language's code. */
const LANGUAGES_BY_COUNTRY = new Map([
  ['cn', 'zh'],
  ['cz', 'cs'],
  ['dk', 'da'],
  ['gr', 'el'],
  ['jp', 'ja'],
]);

const KINDS_BY_TYPE = new Map<string, ContentKind>([
  ['text/vcard', 'contact'],
  ['text/x-vcard', 'contact'],
  ['application/vnd.wfa.wsc', 'wifi'],
  ['android.com:pkg', 'app'],
]);

function decode(bytes: number[], encoding = 'utf-8'): string {
  return legacyHookDecode(Uint8Array.from(bytes), encoding);
}

function isWellKnown(record: NdefRecord, type: string): boolean {
  return record.tnf === TNF.wellKnown && record.type === type;
}

function uriOf(record: NdefRecord): string | null {
  if (record.tnf === TNF.absoluteUri) return record.type;
  if (!isWellKnown(record, 'U')) return null;
  const prefix = URI_PREFIXES[record.payload[0] ?? 0] ?? '';
  return prefix + decode(record.payload.slice(1));
}

function textOf(record: NdefRecord): TagText | null {
  const { tnf, type, payload } = record;
  if (tnf === TNF.mime && /^text\/plain\b/i.test(type)) {
    return { lang: '', text: decode(payload) };
  }
  if (!isWellKnown(record, 'T')) return null;

  const status = payload[0] ?? 0;
  const textStart = 1 + (status & LANGUAGE_LENGTH_BITS);
  if (textStart > payload.length) return null;
  const encoding = status & UTF16_FLAG ? 'utf-16be' : 'utf-8';
  return {
    lang: decode(payload.slice(1, textStart)),
    text: decode(payload.slice(textStart), encoding),
  };
}

/** A damaged Smart Poster stays as it is, so that its tag does not pass for blank. */
function unwrapPoster(record: NdefRecord): NdefRecord[] {
  const inside = isWellKnown(record, 'Sp') ? parseMessage(record.payload) : [];
  return inside.length > 0 ? inside : [record];
}

/** Sorts a tag's records, those inside a Smart Poster too, by what they hold. */
export function readContent(records: NdefRecord[]): TagContent {
  const content: TagContent = { texts: [], uris: [], others: [] };

  for (const record of records.flatMap(unwrapPoster)) {
    if (record.tnf === TNF.empty || isWellKnown(record, 'act')) continue;
    const uri = uriOf(record);
    const text = textOf(record);
    if (uri !== null) {
      content.uris.push(uri);
    } else if (!text) {
      content.others.push(
        KINDS_BY_TYPE.get(record.type.toLowerCase()) ?? 'other',
      );
    } else if (text.text.includes(UNDECODABLE)) {
      // Speaking the rest could turn "½ tablet" into "tablet".
      content.others.push('other');
    } else if (text.text.trim()) {
      content.texts.push(text);
    }
  }
  return content;
}

export function appLinkIn(content: TagContent, origin: string): AppLink | null {
  return content.uris.map(uri => parseLink(uri, origin)).find(Boolean) ?? null;
}

function kindOfUri(uri: string, origin: string): ContentKind {
  if (parseLink(uri, origin)) return 'tapekoLink';
  if (/^https?:/i.test(uri)) return 'webLink';
  if (/^tel:/i.test(uri)) return 'phoneNumber';
  return 'other';
}

/** What writing to the tag would erase, each kind once. */
export function kindsIn(content: TagContent, origin: string): ContentKind[] {
  return [
    ...new Set<ContentKind>([
      ...content.texts.map(() => 'text' as const),
      ...content.uris.map(uri => kindOfUri(uri, origin)),
      ...content.others,
    ]),
  ];
}

function namedLanguage(code: string): string | null {
  const base = baseLanguage(code);
  if (NO_ONE_LANGUAGE.includes(base)) return null;
  return LANGUAGES_BY_COUNTRY.get(base) ?? normalizeLanguage(code);
}

/** Joins the texts in the app's language, or else in the tag's first one. */
export function textToSpeak(
  texts: TagText[],
  appLanguage: string,
): TagText | null {
  const known = texts.map(({ lang, text }) => ({
    lang: namedLanguage(lang) ?? appLanguage,
    text,
  }));
  const languages = known.map(({ lang }) => lang);
  const lang = closestLanguage(appLanguage, languages) ?? languages[0];
  if (lang === undefined) return null;

  const chosen = known.filter(candidate => candidate.lang === lang);
  const text = chosen.map(record => record.text).join('\n');
  return { lang: languageToSpeak(text, lang, appLanguage), text };
}
