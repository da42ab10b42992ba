import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { GAP, MARGIN, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Icon from '../Icon';
import KeepInView from '../KeepInView';

const TONES = {
  error: { icon: 'error', iconColor: 'onPast', color: 'onPast', fill: 'past' },
  warning: {
    icon: 'warning',
    iconColor: 'onSoon',
    color: 'onSoon',
    fill: 'soon',
  },
  info: { icon: 'info', iconColor: 'tint', color: 'text', fill: 'card' },
  done: {
    icon: 'checkCircle',
    iconColor: 'success',
    color: 'text',
    fill: 'card',
  },
} as const;

type Props = { message?: string | null; tone?: keyof typeof TONES };

/** A message that stays until its cause is gone. Without one it draws nothing. */
function Notice({ message, tone = 'warning' }: Props): ReactElement | null {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const [initialMessage] = useState(message);
  if (!message) return null;

  const { icon, iconColor, color, fill } = TONES[tone];
  return (
    <KeepInView
      key={message}
      // A new message may appear far from the button that caused it.
      enabled={tone === 'error' || message !== initialMessage}
      style={[styles.notice, { backgroundColor: palette[fill] }]}
    >
      {!isTextLarge && <Icon name={icon} size={26} color={iconColor} />}
      <AppText color={color} style={styles.message}>
        {message}
      </AppText>
    </KeepInView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: GAP,
    borderRadius: RADIUS,
  },
  message: { flex: 1 },
});

export default Notice;
