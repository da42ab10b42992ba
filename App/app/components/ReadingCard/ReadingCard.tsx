import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { paragraphsOf } from '@tapeko/data/paragraphs';

import { GAP, MARGIN } from '@app/theme/metrics';

import AppText from '../AppText';
import Card from '../Card';

type Props = {
  text: string;
  lang?: string;
  /** The paragraph being spoken. */
  spokenIndex?: number;
};

/** Each paragraph is a stop of its own for a screen reader or braille display. */
function ReadingCard({ text, lang, spokenIndex }: Props): ReactElement {
  const paragraphs = paragraphsOf(text);
  const markedIndex = paragraphs.length > 1 ? spokenIndex : undefined;

  return (
    <Card>
      <View style={styles.text}>
        {paragraphs.map((paragraph, index) => (
          <AppText
            key={index}
            variant="reading"
            lang={lang}
            ink={index === markedIndex ? 'tint' : 'text'}
          >
            {paragraph}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: GAP, padding: MARGIN } });

export default ReadingCard;
