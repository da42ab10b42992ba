import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Control from '@app/components/Control';
import Icon from '@app/components/Icon';
import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

const TABS = [
  { name: 'Home', icon: 'tagOutline', selectedIcon: 'tag' },
  { name: 'Places', icon: 'placeOutline', selectedIcon: 'place' },
  { name: 'Settings', icon: 'settingsOutline', selectedIcon: 'settings' },
] as const;

/** VoiceOver has no tab role: it calls the buttons of a tab bar tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

/** The stock bar cuts large labels off. This one moves them to a second line. */
function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();

  return (
    <View
      accessibilityRole={ROLES.bar}
      // Keeps the tabs inside the bar in the native tree, where VoiceOver counts them.
      collapsable={false}
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.separator,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ name, icon, selectedIcon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'tint' : 'secondary';
        const highlight = isSelected && { backgroundColor: palette.tonal };
        // Bold is wider, and could send a large tab to another line when pressed.
        const isBold = isSelected && !isTextLarge;
        return (
          <Control
            key={name}
            role={ROLES.tab}
            aria-selected={isSelected}
            label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              isTextLarge ? [styles.wordsOnly, highlight] : styles.equalWidth,
            ]}
          >
            {!isTextLarge && (
              <View style={[styles.indicator, highlight]}>
                <Icon
                  name={isSelected ? selectedIcon : icon}
                  size={28}
                  color={color}
                />
              </View>
            )}
            <AppText
              variant={isBold ? 'strongDetail' : 'detail'}
              color={color}
              centered
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'column',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  // Widths are equal until a long word needs more than its share.
  equalWidth: { minWidth: '25%' },
  wordsOnly: { margin: 2, paddingHorizontal: 4 },
  indicator: { paddingHorizontal: 20, paddingVertical: 2, borderRadius: 16 },
});

export default TabBar;
