import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { GAP, MARGIN, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

type Props = AccessibilityProps & {
  icon?: IconName;
  label: string;
  /** The label's language, if not the app's. */
  lang?: string;
  detail?: string;
  warning?: string | null;
  /** For screen readers, in place of the visible words. */
  spokenLabel?: string;
  destructive?: boolean;
  /** Drawn after the words. */
  accessory?: ReactNode;
  /** Shows that the row leads to another screen. */
  opens?: boolean;
  onPress?: () => void;
};

function Row({
  icon,
  label,
  lang,
  detail,
  warning,
  spokenLabel = [label, warning, detail].filter(Boolean).join(', '),
  destructive,
  accessory,
  opens,
  onPress,
  ...accessibility
}: Props): ReactElement {
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();

  const content = (
    <>
      {icon && !isTextLarge && (
        <View style={[styles.tile, { backgroundColor: palette.tile }]}>
          <Glyph icon={icon} ink={destructive ? 'destructive' : 'tint'} />
        </View>
      )}
      <View style={isTextLarge ? styles.wordsOnOwnLine : styles.words}>
        <AppText lang={lang} ink={destructive ? 'destructive' : 'text'}>
          {label}
        </AppText>
        {warning ? (
          <AppText variant="strongDetail" ink="destructive">
            {warning}
          </AppText>
        ) : null}
        {detail ? (
          <AppText variant="detail" ink="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {opens && !isTextLarge && <Glyph icon="chevron" ink="secondary" />}
    </>
  );

  return onPress ? (
    <Control
      label={spokenLabel}
      onPress={onPress}
      style={styles.row}
      {...(lang && { accessibilityLanguage: lang })}
      {...accessibility}
    >
      {content}
    </Control>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: GAP,
    paddingLeft: MARGIN,
    paddingRight: GAP,
    paddingVertical: 10,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  wordsOnOwnLine: { flexGrow: 1, maxWidth: '100%' },
});

export default Row;
