import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '@app/theme/metrics';
import type { TabRoutes } from '@app/routes';

import AppText from '../AppText';
import Control from '../Control';
import Glyph from '../Glyph';

type Props = { kind: 'back' | 'cancel' | 'done' };

function tabUnderTopScreen(
  stack: NavigationState | undefined,
): keyof TabRoutes | null {
  const below = stack?.routes.at(-2);
  if (below?.name !== 'Tabs') return null;
  return (getFocusedRouteNameFromRoute(below) ?? 'Home') as keyof TabRoutes;
}

function ExitButton({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab] = useState(() => tabUnderTopScreen(navigation.getState()));
  const tabName = kind === 'back' && tab ? t(`tabs.${tab}`) : null;

  return (
    <Control
      label={
        tabName ? t('common.backTo', { screen: tabName }) : t(`common.${kind}`)
      }
      onPress={navigation.goBack}
      style={styles.exit}
    >
      {kind === 'back' && <Glyph icon="back" size={28} />}
      <AppText ink="tint" style={styles.label}>
        {tabName ?? t(`common.${kind}`)}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  exit: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 2,
    paddingRight: 8,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});

export default ExitButton;
