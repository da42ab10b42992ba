import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  type TextProps,
  useWindowDimensions,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { TextColor } from '@app/theme/palettes';
import { usePalette } from '@app/theme/themes';
import { textStyle, type TextVariant } from '@app/theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  centered?: boolean;
  /** The text's language, if it is not the app's. */
  lang?: string;
};

function AppText({
  variant = 'body',
  color = 'text',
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
      // `textStyle` has already applied the phone's text size.
      allowFontScaling={false}
      style={[
        textStyle(variant, language, fontScale),
        { color: palette[color] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default AppText;
