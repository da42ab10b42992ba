import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@app/theme/themes';

type Props = { index: number; count: number };

function PageDots({ index, count }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();

  return (
    <View
      accessible
      role="group"
      aria-label={t('onboarding.step', { step: index + 1, steps: count })}
      accessibilityLanguage={i18n.language}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dot) => (
        <View
          key={dot}
          style={[
            styles.dot,
            dot === index && styles.current,
            { backgroundColor: dot === index ? palette.tint : palette.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    marginTop: 'auto',
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  current: { width: 34 },
});

export default PageDots;
