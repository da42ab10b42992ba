import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import useIsTextLarge from '@app/hooks/useIsTextLarge';
import { BUTTON_GAP, MARGIN, MIN_TARGET, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';

import AppText from '../AppText';
import Control from '../Control';
import Icon from '../Icon';
import Separator from '../Row/Separator';

type Props = {
  label: string;
  value: string;
  onStep: (step: 1 | -1) => void;
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A value that − and + change. Screen readers adjust it by swiping up or down. */
function StepperRow({ label, value, onStep }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const isTextLarge = useIsTextLarge();
  const buttonStyle = [styles.button, { backgroundColor: palette.tonal }];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onStep(1);
    if (nativeEvent.actionName === 'decrement') onStep(-1);
  }

  return (
    <View style={styles.row}>
      <Separator />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={value}
        accessibilityLanguage={i18n.language}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={handleAction}
        style={isTextLarge ? styles.largeWords : styles.words}
      >
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <AppText variant="strong">{value}</AppText>
      </View>
      {/* Screen readers skip the buttons, so that the row is a single stop. */}
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        style={styles.buttons}
      >
        <Control
          repeatable
          label={t('common.decrease', { name: label })}
          onPress={() => onStep(-1)}
          style={buttonStyle}
        >
          <Icon name="minus" size={32} />
        </Control>
        <Control
          repeatable
          label={t('common.increase', { name: label })}
          onPress={() => onStep(1)}
          style={buttonStyle}
        >
          <Icon name="plus" size={32} />
        </Control>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    padding: 8,
    paddingLeft: MARGIN,
  },
  words: { flex: 1, minHeight: MIN_TARGET, justifyContent: 'center' },
  largeWords: { width: '100%' },
  buttons: { flexDirection: 'row', gap: BUTTON_GAP },
  button: { justifyContent: 'center', borderRadius: RADIUS },
});

export default StepperRow;
