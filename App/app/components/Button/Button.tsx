import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import useIsCompact from '@app/hooks/useIsCompact';
import type { IconName } from '@app/theme/icons';
import { RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Icon from '../Icon';

type Props = {
  /** A `text` button has no fill, for an action that few people need. */
  variant?: 'tonal' | 'text';
  icon?: IconName;
  label: string;
  /** What screen readers say, where the label is too terse. */
  spokenLabel?: string;
  /** Lets quick taps through, for a button that steps through something. */
  repeatable?: boolean;
  onPress: () => void;
};

/** A secondary action. The main one is the `Pill`. */
function Button({
  variant = 'tonal',
  icon,
  label,
  spokenLabel = label,
  repeatable,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();

  return (
    <Control
      label={spokenLabel}
      repeatable={repeatable}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'tonal' && { backgroundColor: palette.tonal },
      ]}
    >
      {icon && !isCompact && <Icon name={icon} />}
      <AppText variant="button" color="tint" centered style={styles.label}>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    // Buttons side by side shrink from the same width, so they end up equal.
    width: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});

export default Button;
