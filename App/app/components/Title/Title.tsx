import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';

type Props = {
  ref?: Ref<View>;
  /** For a title that is not in the app's language. */
  lang?: string;
  centered?: boolean;
  children: string;
};

/**
 * A screen's heading. It is a view because VoiceOver's focus is sent to an
 * accessibility element, which a text is not. Among large text, where it cannot
 * stand out by size, it is ruled off.
 */
function Title({ ref, lang, centered, children }: Props): ReactElement {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      ref={ref}
      accessible
      role="heading"
      accessibilityLanguage={lang ?? i18n.language}
      style={isTextLarge && [styles.ruled, { borderColor: palette.text }]}
    >
      <AppText variant="title" lang={lang} centered={centered}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingBottom: 8, marginBottom: 4, borderBottomWidth: 4 },
});

export default Title;
