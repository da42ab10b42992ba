import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isHeading, withoutHeadingMark } from '@tapeko/data/paragraphs';

import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import KeepInView from '../KeepInView';

type Props = { text: string; lang?: string; isSpoken: boolean };

/** Each paragraph is a stop of its own for a screen reader or a braille display. */
function Paragraph({ text, lang, isSpoken }: Props): ReactElement {
  const palette = usePalette();
  const color = isSpoken ? 'tint' : 'text';

  return (
    <KeepInView
      enabled={isSpoken}
      style={[styles.paragraph, isSpoken && { backgroundColor: palette.tonal }]}
    >
      {isHeading(text) ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="strong"
          color={color}
          lang={lang}
        >
          {withoutHeadingMark(text)}
        </AppText>
      ) : (
        <AppText
          variant={isSpoken ? 'strong' : 'body'}
          color={color}
          lang={lang}
        >
          {text}
        </AppText>
      )}
    </KeepInView>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 8, paddingVertical: 5, borderRadius: 6 },
});

export default memo(Paragraph);
