import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import type { IconName } from '@app/theme/icons';
import { MARGIN, MIN_TARGET, TILE_SIZE } from '@app/theme/metrics';
import type { TileColor } from '@app/theme/tileColors';

import AppText from '../AppText';
import Badge, { type BadgeProps } from '../Badge';
import Control from '../Control';
import Icon from '../Icon';
import IconTile from './IconTile';
import Separator from './Separator';

export type RowProps = AccessibilityProps & {
  icon?: IconName;
  /** Replaces the icon's own tile colour. */
  tileColor?: TileColor;
  label: string;
  /** The label's language, if it is not the app's. */
  lang?: string;
  bold?: boolean;
  destructive?: boolean;
  /** The line under the label, which starts with the badge. */
  detail?: string | null;
  badge?: BadgeProps | null;
  value?: string | null;
  /** Drawn after the value, such as a lock or a switch. */
  accessory?: ReactNode;
  /** Adds a chevron, to show that the row leads to another screen. */
  opens?: boolean;
  /** Adds a round play icon, to show that the row plays a memo. */
  plays?: boolean;
  /** Adds a tick if true, and keeps room for one if false. */
  ticked?: boolean;
  /** What screen readers say, in place of the visible words. */
  spokenLabel?: string;
  onPress?: () => void;
};

const TILE_GAP = 14;

function Row({
  icon,
  tileColor,
  label,
  lang,
  bold,
  destructive,
  detail,
  badge,
  value,
  accessory,
  opens,
  plays,
  ticked,
  spokenLabel = [label, value, badge?.label, detail].filter(Boolean).join(', '),
  onPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const { i18n } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const hasTile = icon !== undefined && !isTextLarge;

  const content = (
    <>
      {hasTile && (
        <View style={styles.tile}>
          <IconTile icon={icon} color={destructive ? 'red' : tileColor} />
        </View>
      )}
      <View style={[styles.middle, isTextLarge && styles.wrap]}>
        <View style={isTextLarge ? styles.largeWords : styles.words}>
          <AppText
            lang={lang}
            variant={bold ? 'strong' : 'body'}
            color={destructive ? 'destructive' : 'text'}
          >
            {label}
          </AppText>
          <View style={styles.detailLine}>
            {badge && <Badge dense {...badge} />}
            {detail ? (
              <AppText variant="detail" color="secondary" style={styles.shrink}>
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
        {value ? (
          <AppText
            variant="detail"
            color="secondary"
            style={isTextLarge ? styles.shrink : styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {accessory}
      </View>
      {ticked !== undefined && (
        <View style={styles.tick}>{ticked && <Icon name="tick" />}</View>
      )}
      {plays && <Icon name="playCircle" size={34} />}
      {opens && (
        <Icon name="chevron" size={isTextLarge ? 18 : 24} color="secondary" />
      )}
    </>
  );
  const sharedProps = {
    accessibilityLanguage: lang ?? i18n.language,
    style: styles.row,
    ...accessibilityProps,
  };

  return (
    <View>
      <Separator inset={hasTile ? MARGIN + TILE_SIZE + TILE_GAP : MARGIN} />
      {onPress ? (
        <Control label={spokenLabel} onPress={onPress} {...sharedProps}>
          {content}
        </Control>
      ) : (
        <View accessible role="group" aria-label={spokenLabel} {...sharedProps}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: MARGIN,
    paddingRight: 10,
    paddingVertical: 9,
  },
  tile: { marginRight: TILE_GAP },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 8,
    paddingRight: 2,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  // With large text, a value or accessory that does not fit goes under the words.
  wrap: { flexWrap: 'wrap' },
  largeWords: { flexGrow: 1, maxWidth: '100%' },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  tick: { minWidth: 24, marginLeft: 6 },
  shrink: { flexShrink: 1 },
});

export default Row;
