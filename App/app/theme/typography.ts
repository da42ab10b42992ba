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

/**
 * Scaled up in full, these would not leave room for one word on a line. So they
 * stop growing until the text around them catches up, then grow from this size.
 */
const SIZES_AMONG_LARGE_TEXT: Partial<Record<TextVariant, number>> = {
  clock: 34,
  title: 22,
  pill: 20,
  reading: 20,
};
const SCALE_WHERE_GROWTH_STOPS = 1.25;

/** Atkinson Hyperlegible lacks their letters. */
const SYSTEM_FONT_LANGUAGES = ['el', 'ja'];

function sizeOf(variant: TextVariant, fontScale: number): TextStyle {
  const usual = VARIANTS[variant];
  const least = SIZES_AMONG_LARGE_TEXT[variant] ?? usual.fontSize;
  const heldBack = Math.min(1, SCALE_WHERE_GROWTH_STOPS / fontScale);
  const fontSize = Math.max(least, usual.fontSize * heldBack);
  return {
    fontSize,
    lineHeight: (usual.lineHeight * fontSize) / usual.fontSize,
  };
}

/** The phone multiplies the sizes by `fontScale` itself. */
export function textStyle(
  variant: TextVariant,
  lang: string,
  fontScale = 1,
): TextStyle {
  const { bold } = VARIANTS[variant];
  const size = sizeOf(variant, fontScale);
  if (SYSTEM_FONT_LANGUAGES.includes(baseLanguage(lang))) {
    return { ...size, fontWeight: bold ? '700' : '400' };
  }
  const face = bold ? 'Bold' : 'Regular';
  return { ...size, fontFamily: `AtkinsonHyperlegibleNext-${face}` };
}
