import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GAP, RADIUS } from '@app/theme/metrics';
import type { TabRoutes } from '@app/routes';

import AppText from '../AppText';
import Control from '../Control';
import Icon from '../Icon';

type Props = { kind: 'back' | 'cancel' | 'done' | 'notNow' };

/** The tab that going back leads to, or null if it leads to another screen. */
function previousTab(
  stack: NavigationState | undefined,
): keyof TabRoutes | null {
  const previous = stack?.routes.at(-2);
  if (previous?.name !== 'Tabs') return null;
  return (getFocusedRouteNameFromRoute(previous) ?? 'Home') as keyof TabRoutes;
}

function ExitButton({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab] = useState(() => previousTab(navigation.getState()));
  const tabName = kind === 'back' && tab ? t(`tabs.${tab}`) : null;

  return (
    <Control
      label={
        tabName ? t('common.backTo', { screen: tabName }) : t(`common.${kind}`)
      }
      onPress={navigation.goBack}
      style={[styles.exit, kind === 'back' && styles.withChevron]}
    >
      {kind === 'back' && <Icon name="back" size={30} />}
      <AppText color="tint" style={styles.label}>
        {tabName ?? t(`common.${kind}`)}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  exit: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    // The target is larger than its words, which line up with the title.
    marginLeft: -8,
    marginBottom: -GAP,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
  withChevron: { paddingLeft: 0 },
  label: { flexShrink: 1 },
});

export default ExitButton;
