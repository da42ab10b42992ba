import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@app/theme/icons';
import { MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import IconCircle from '../IconCircle';

type Props = {
  icon: IconName;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  message: string;
};

/** Stands where content would be, while that is empty, loading or out of reach. */
function Placeholder({ icon, loading, message }: Props): ReactElement {
  const palette = usePalette();

  return (
    <View style={styles.placeholder}>
      {loading ? (
        <ActivityIndicator aria-hidden size="large" color={palette.tint} />
      ) : (
        <IconCircle icon={icon} />
      )}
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
