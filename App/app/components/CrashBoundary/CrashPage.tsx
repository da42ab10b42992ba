import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GAP, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import { useServices } from '@app/services/context';

import AppText from '../AppText';
import IconCircle from '../IconCircle';
import Pill from '../Pill';
import Title from '../Title';

type Props = { onRestart: () => void };

/** This is not a `Page`, which needs the navigator that may have crashed. */
function CrashPage({ onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const palette = usePalette();
  const hasAnnounced = useRef(false);

  useEffect(() => {
    if (hasAnnounced.current) return;
    hasAnnounced.current = true;
    speaker.silence();
    speaker.announceError(`${t('crash.title')}. ${t('crash.message')}`);
  }, [speaker, t]);

  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconCircle icon="warning" color="orange" />
        <Title centered>{t('crash.title')}</Title>
        <AppText centered>{t('crash.message')}</AppText>
      </ScrollView>
      <View style={styles.bar}>
        <Pill icon="replay" label={t('crash.restart')} onPress={onRestart} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP, padding: MARGIN },
  bar: { paddingHorizontal: MARGIN, paddingVertical: GAP },
});

export default CrashPage;
