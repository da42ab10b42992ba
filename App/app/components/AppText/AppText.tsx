import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  Text,
  type TextProps,
  useWindowDimensions,
} from 'react-native';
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
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const language = lang ?? i18n.language;

  return (
    <Text
      accessibilityLanguage={language}
      android_hyphenationFrequency={isTextLarge ? 'normal' : 'none'}
      style={[
        textStyle(variant, language, fontScale),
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
