import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/theme/icons';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Icon from '../Icon';

export type BadgeProps = {
  icon: IconName;
  label: string;
  /** Grey, amber or red. */
  tone?: 'plain' | 'soon' | 'past';
  /** Makes the badge as low as a line of text, for use in a row. */
  dense?: boolean;
};

const TEXT_COLORS = { plain: 'text', soon: 'onSoon', past: 'onPast' } as const;

/** A state, as an icon and a word or two. */
function Badge({
  icon,
  label,
  tone = 'plain',
  dense,
}: BadgeProps): ReactElement {
  const palette = usePalette();
  const color = TEXT_COLORS[tone];

  return (
    <View
      style={[
        styles.badge,
        dense && styles.dense,
        { backgroundColor: palette[tone] },
      ]}
    >
      <Icon name={icon} size={19} color={color} />
      <AppText variant="strongDetail" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 7,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: 8,
  },
  dense: { paddingVertical: 0 },
  label: { flexShrink: 1 },
});

export default Badge;
