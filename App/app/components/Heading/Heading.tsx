import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@app/theme/metrics';

import AppText from '../AppText';

type Props = {
  /** A few quiet words at the right. */
  note?: string | null;
  children: string;
};

/** The heading of a card or a list. */
function Heading({ note, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <AppText
        role="heading"
        aria-level={2}
        variant="strong"
        style={styles.text}
      >
        {children}
      </AppText>
      {note ? (
        <AppText variant="detail" color="secondary" style={styles.text}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: 4,
    paddingTop: 8,
  },
  text: { flexShrink: 1 },
});

export default Heading;
