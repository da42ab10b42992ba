import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/theme/icons';
import { MARGIN } from '@app/theme/metrics';

import AppText from '../AppText';
import Emblem from '../Emblem';

type Props = { icon: IconName; message: string };

/** Stands where content would be: empty, loading or out of reach. */
function Placeholder({ icon, message }: Props): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Emblem icon={icon} />
      <AppText centered>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: MARGIN,
    paddingVertical: MARGIN,
  },
});

export default Placeholder;
