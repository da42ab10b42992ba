import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { MARGIN } from '@app/theme/metrics';

type Props = { inset?: number };

/** The line just above a row. A card clips the one above its first row. */
function Separator({ inset = MARGIN }: Props): ReactElement {
  return <Divider bold style={[styles.separator, { left: inset }]} />;
}

const styles = StyleSheet.create({
  separator: { position: 'absolute', top: -1, right: 0 },
});

export default Separator;
