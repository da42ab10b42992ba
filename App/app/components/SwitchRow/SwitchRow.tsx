import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '@app/theme/themes';

import Row, { type RowProps } from '../Row';

type Props = Pick<RowProps, 'icon' | 'label' | 'detail'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control, because a switch alone is too small a target. */
function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const palette = usePalette();
  const stateColor = value ? palette.tint : palette.outline;
  // The larger part shows the state: the thumb on Android, the track on iOS.
  const { thumb, track } =
    Platform.OS === 'android'
      ? { thumb: stateColor, track: palette.separator }
      : { thumb: palette.card, track: stateColor };

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            focusable={false}
            thumbColor={thumb}
            trackColor={{ true: track, false: track }}
            ios_backgroundColor={track}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { padding: 4, pointerEvents: 'none' },
});

export default SwitchRow;
