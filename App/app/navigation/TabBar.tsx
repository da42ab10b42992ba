import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Control from '@app/components/Control';
import Glyph from '@app/components/Glyph';
import useIsTextLarge from '@app/hooks/useIsTextLarge';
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

  function cellColors(isSelected: boolean): ViewStyle {
    return {
      backgroundColor: isSelected ? palette.tile : palette.card,
      borderRightColor: palette.separator,
      borderTopColor: isSelected ? palette.tint : palette.separator,
    };
  }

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
        const ink = isSelected ? 'tint' : 'secondary';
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
              isTextLarge
                ? [styles.cell, cellColors(isSelected)]
                : styles.equalShare,
            ]}
          >
            {!isTextLarge && (
              <Glyph
                icon={isSelected ? selectedIcon : icon}
                size={30}
                ink={ink}
              />
            )}
            <AppText
              variant={isBold ? 'strongDetail' : 'detail'}
              ink={ink}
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
    gap: 0,
    padding: 8,
  },
  cell: { borderTopWidth: 4, borderRightWidth: 1, paddingHorizontal: 6 },
  // Equal widths, until a long word needs more than its share.
  equalShare: { minWidth: '23%', paddingHorizontal: 0 },
});

export default TabBar;
