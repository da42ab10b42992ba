import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { MARGIN } from '@app/theme/metrics';

function Separator(): ReactElement {
  return <Divider bold style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { marginLeft: MARGIN } });

export default Separator;
