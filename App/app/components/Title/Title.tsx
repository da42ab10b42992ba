import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '../AppText';

type Props = {
  ref?: Ref<View>;
  /** The title's language, if it is not the app's. */
  lang?: string;
  centered?: boolean;
  /** Draws the title small and grey. */
  quiet?: boolean;
  children: string;
};

/** A screen's heading. It is a view, because a text cannot be given VoiceOver's focus. */
function Title({ ref, lang, centered, quiet, children }: Props): ReactElement {
  const { i18n } = useTranslation();

  return (
    <View
      ref={ref}
      accessible
      role="heading"
      accessibilityLanguage={lang ?? i18n.language}
      style={styles.title}
    >
      <AppText
        variant={quiet ? 'strong' : 'title'}
        color={quiet ? 'secondary' : 'text'}
        lang={lang}
        centered={centered}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

export default Title;
