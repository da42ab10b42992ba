import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { useServices } from '@app/services/context';

import usePageMargin from '../Page/usePageMargin';
import Pill from '../Pill';
import Placeholder from '../Placeholder';
import Title from '../Title';

type Props = { onRestart: () => void };

/** Needs no navigator, which may be what crashed. */
function CrashPage({ onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const palette = usePalette();
  const margin = usePageMargin();

  useEffect(() => {
    speaker.silence();
    speaker.announceError(`${t('crash.title')}. ${t('crash.message')}`);
  }, [speaker, t]);

  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      >
        <Title>{t('crash.title')}</Title>
        <Placeholder icon="warning" message={t('crash.message')} />
        <Pill icon="replay" label={t('crash.restart')} onPress={onRestart} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: MARGIN },
});

export default CrashPage;
