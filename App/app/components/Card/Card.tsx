import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Heading from '../Heading';

type Props = {
  heading?: string;
  footnote?: string | null;
  /** Adds the padding that content other than rows needs. */
  padded?: boolean;
  /** Takes the page's spare height, with the content in the middle. */
  fill?: boolean;
  children: ReactNode;
};

/** A group of rows, or other content. Without any it draws nothing. */
function Card({
  heading,
  footnote,
  padded,
  fill,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  const content = Children.toArray(children).filter(Boolean);
  if (content.length === 0) return null;

  return (
    <View style={[styles.group, fill && styles.fill]}>
      {heading ? <Heading>{heading}</Heading> : null}
      <View
        style={[
          styles.card,
          padded && styles.padded,
          fill && styles.fill,
          { backgroundColor: palette.card },
        ]}
      >
        {content}
      </View>
      {footnote ? (
        <AppText variant="detail" color="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  padded: { gap: 8, padding: MARGIN },
  fill: { flexGrow: 1, justifyContent: 'center' },
  footnote: { paddingHorizontal: 4 },
});

export default Card;
