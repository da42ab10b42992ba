import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { paragraphsOf } from '@tapeko/data/paragraphs';

import useIsCompact from '@app/hooks/useIsCompact';

import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import KeepInView from '../KeepInView';
import Paragraph from './Paragraph';

type Props = {
  text: string;
  lang?: string;
  /** A few quiet words under the text, such as its language. */
  caption?: string;
  /** The paragraph being spoken, as an index into `paragraphsOf(text)`. */
  spokenIndex?: number;
};

const MAX_QUOTE_LENGTH = 40;

/** A text that is read aloud. One of a few words is drawn as a large quotation. */
function ReadingCard({
  text,
  lang,
  caption,
  spokenIndex,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const paragraphs = paragraphsOf(text);

  if (paragraphs.length === 1 && text.length <= MAX_QUOTE_LENGTH) {
    return (
      <Card padded>
        <View style={[styles.quote, !isCompact && styles.tallQuote]}>
          {!isCompact && <Icon name="quote" size={48} />}
          <KeepInView enabled={spokenIndex === 0}>
            <AppText variant={isCompact ? 'pill' : 'quote'} lang={lang}>
              {paragraphs[0]}
            </AppText>
          </KeepInView>
          {caption ? (
            <AppText variant="detail" color="secondary">
              {caption}
            </AppText>
          ) : null}
        </View>
      </Card>
    );
  }

  return (
    <Card footnote={caption}>
      <View style={styles.paragraphs}>
        {paragraphs.map((paragraph, index) => (
          <Paragraph
            key={index}
            text={paragraph}
            lang={lang}
            isSpoken={index === spokenIndex}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: { justifyContent: 'center', gap: 6 },
  tallQuote: { minHeight: 208 },
  paragraphs: { paddingHorizontal: 8, paddingVertical: 10 },
});

export default ReadingCard;
