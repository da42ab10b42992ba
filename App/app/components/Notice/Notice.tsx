import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { GAP, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Glyph from '../Glyph';
import { ViewportContext } from '../Page/ViewportContext';

type Props = { message: string | null; tone?: 'warning' | 'info' | 'done' };

/** A message that stays until its cause is gone. Without one it draws nothing. */
function Notice({ message, tone = 'warning' }: Props): ReactElement | null {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const viewport = useContext(ViewportContext);
  const view = useRef<View>(null);
  const knownMessage = useRef(message);

  // News may appear far from the button that caused it.
  useEffect(() => {
    if (view.current && message !== knownMessage.current)
      viewport.scrollIntoView(view.current);
    knownMessage.current = message;
  }, [message, viewport]);

  if (!message) return null;

  const ink = tone === 'warning' ? 'destructive' : 'tint';
  return (
    <View
      ref={view}
      style={[
        styles.notice,
        isTextLarge && styles.tight,
        { backgroundColor: palette.card, borderColor: palette[ink] },
      ]}
    >
      {!isTextLarge && <Glyph icon={tone} size={26} ink={ink} />}
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS,
    borderLeftWidth: 6,
  },
  tight: { paddingHorizontal: 8 },
  message: { flex: 1 },
});

export default Notice;
