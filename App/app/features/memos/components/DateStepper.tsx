import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Control from '@app/components/Control';
import Glyph from '@app/components/Glyph';

type Props = {
  unit: 'days' | 'months' | 'years';
  onStep: (amount: number) => void;
};

function DateStepper({ unit, onStep }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      <Control
        label={t(`useBy.${unit}.earlier`)}
        onPress={() => onStep(-1)}
        style={styles.step}
      >
        <Glyph icon="less" size={36} />
      </Control>
      <AppText aria-hidden centered style={styles.unit}>
        {t(`useBy.${unit}.name`)}
      </AppText>
      <Control
        label={t(`useBy.${unit}.later`)}
        onPress={() => onStep(1)}
        style={styles.step}
      >
        <Glyph icon="more" size={36} />
      </Control>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  step: { flex: 1, justifyContent: 'center' },
  unit: { flex: 2 },
});

export default DateStepper;
