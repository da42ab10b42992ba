import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { Ink } from '@app/theme/palettes';
import { usePalette } from '@app/theme/themes';
import { textStyle, type TextVariant } from '@app/theme/typography';

type Props = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
  /** For text that is not in the app's language. */
  lang?: string;
};

/** Scaled up in full, these would not leave room for one word on a line. */
const WHEN_TEXT_IS_LARGE: Partial<Record<TextVariant, TextVariant>> = {
  clock: 'title',
  title: 'strong',
  pill: 'strong',
};

function AppText({
  variant = 'body',
  ink = 'text',
  centered,
  lang,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const { i18n } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const language = lang ?? i18n.language;
  const shownVariant = (isTextLarge && WHEN_TEXT_IS_LARGE[variant]) || variant;

  return (
    <Text
      accessibilityLanguage={language}
      android_hyphenationFrequency={isTextLarge ? 'normal' : 'none'}
      style={[
        textStyle(shownVariant, language),
        { color: palette[ink] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default AppText;
