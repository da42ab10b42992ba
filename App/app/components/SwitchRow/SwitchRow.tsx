import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/theme/icons';
import { usePalette } from '@app/theme/themes';

import Row from '../Row';

type Props = {
  icon: IconName;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, because the system's own is too small a target. */
function SwitchRow({ value, onChange, ...words }: Props): ReactElement {
  const palette = usePalette();
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? palette.tint : palette.outline },
      ]}
    >
      <View
        style={[
          styles.thumb,
          value && styles.thumbOn,
          { backgroundColor: palette.card },
        ]}
      />
    </View>
  );
  return (
    <Row
      {...words}
      role="switch"
      aria-checked={value}
      accessory={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: 3, borderRadius: 17 },
  thumb: { width: 28, height: 28, borderRadius: 14 },
  thumbOn: { alignSelf: 'flex-end' },
});

export default SwitchRow;
