import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Heading from '../Heading';
import Separator from './Separator';

type Props = { heading?: string; footnote?: string; children: ReactNode };

/** A group of rows. Without rows it draws nothing. */
function Card({ heading, footnote, children }: Props): ReactElement | null {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.group}>
      {heading && <Heading>{heading}</Heading>}
      <View style={[styles.card, { backgroundColor: palette.card }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="detail" ink="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  footnote: { paddingHorizontal: 4 },
});

export default Card;
