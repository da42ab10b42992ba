import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../AppText';

type Props = { children: string };

function Heading({ children }: Props): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="strong"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 8 },
});

export default Heading;
