import type { TextStyle } from 'react-native';

import { baseLanguage } from '@tapeko/data/languages';

const VARIANTS = {
  clock: { fontSize: 64, lineHeight: 76, bold: true },
  title: { fontSize: 34, lineHeight: 40, bold: true },
  pill: { fontSize: 28, lineHeight: 34, bold: true },
  reading: { fontSize: 22, lineHeight: 32, bold: false },
  strong: { fontSize: 20, lineHeight: 26, bold: true },
  body: { fontSize: 20, lineHeight: 26, bold: false },
  detail: { fontSize: 17, lineHeight: 22, bold: false },
  strongDetail: { fontSize: 17, lineHeight: 22, bold: true },
};

export type TextVariant = keyof typeof VARIANTS;

/** Atkinson Hyperlegible lacks their letters. */
const SYSTEM_FONT_LANGUAGES = ['el', 'ja'];

export function textStyle(variant: TextVariant, lang: string): TextStyle {
  const { bold, ...size } = VARIANTS[variant];
  if (SYSTEM_FONT_LANGUAGES.includes(baseLanguage(lang))) {
    return { ...size, fontWeight: bold ? '700' : '400' };
  }
  const face = bold ? 'Bold' : 'Regular';
  return { ...size, fontFamily: `AtkinsonHyperlegibleNext-${face}` };
}
