import type { TextStyle } from 'react-native';

import { baseLanguage } from '@tapeko/data/languages';

/**
 * Sizes at the phone's default text size, and at 200%. Text that is already
 * large grows less, so that a word still fits on a line.
 */
const VARIANTS = {
  clock: { size: 64, sizeAt200: 84, leading: 1.15, bold: true },
  quote: { size: 46, sizeAt200: 60, leading: 1.15, bold: true },
  title: { size: 34, sizeAt200: 56, leading: 1.18, bold: true },
  pill: { size: 28, sizeAt200: 44, leading: 1.15, bold: true },
  strong: { size: 20, sizeAt200: 40, leading: 1.3, bold: true },
  body: { size: 20, sizeAt200: 40, leading: 1.3, bold: false },
  button: { size: 19, sizeAt200: 36, leading: 1.25, bold: true },
  detail: { size: 17, sizeAt200: 34, leading: 1.3, bold: false },
  strongDetail: { size: 17, sizeAt200: 34, leading: 1.3, bold: true },
};

export type TextVariant = keyof typeof VARIANTS;

/** Atkinson Hyperlegible lacks the letters of these languages. */
const SYSTEM_FONT_LANGUAGES = ['el', 'ja'];

/**
 * The style for text at the phone's text size, which has no upper limit. The
 * scale is applied here and not by the system, because Android 14 hardly
 * enlarges large sizes: at 200% it draws a title much like body text.
 */
export function textStyle(
  variant: TextVariant,
  lang: string,
  fontScale: number,
): TextStyle {
  const { size, sizeAt200, leading, bold } = VARIANTS[variant];
  const fontSize = size + (sizeAt200 - size) * (fontScale - 1);
  const lineHeight = Math.round(fontSize * leading);

  if (SYSTEM_FONT_LANGUAGES.includes(baseLanguage(lang))) {
    return { fontSize, lineHeight, fontWeight: bold ? '700' : '400' };
  }
  const fontFamily = `AtkinsonHyperlegibleNext-${bold ? 'Bold' : 'Regular'}`;
  return { fontSize, lineHeight, fontFamily };
}
