import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

type Props = {
  label: string;
  /** For screen readers, where the label is too terse. */
  spokenLabel?: string;
  icon?: IconName;
  /** Makes it one choice among several. */
  chosen?: boolean;
  onPress: () => void;
};

function OutlineButton({
  label,
  spokenLabel = label,
  icon,
  chosen,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();

  return (
    <Control
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      label={spokenLabel}
      onPress={onPress}
      style={[
        styles.button,
        chosen
          ? { backgroundColor: palette.tile, borderColor: palette.tint }
          : { backgroundColor: palette.card, borderColor: palette.outline },
      ]}
    >
      {chosen && <Glyph icon="done" />}
      {icon && !isTextLarge && <Glyph icon={icon} />}
      <AppText variant="strong" ink="tint" centered style={styles.label}>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
});

export default OutlineButton;
