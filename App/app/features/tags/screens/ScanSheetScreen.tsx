import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import IconCircle from '@app/components/IconCircle';
import usePageFocus from '@app/components/Page/usePageFocus';
import Title from '@app/components/Title';
import { MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/themes';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

function ScanSheetScreen({
  navigation,
  route,
}: ScreenProps<'ScanSheet'>): ReactElement {
  const { t } = useTranslation();
  const { nfc, speaker } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { titleRef } = usePageFocus(t('scanSheet.title'));

  useEffect(
    () => navigation.addListener('beforeRemove', () => nfc.cancel()),
    [navigation, nfc],
  );

  function cancel(): void {
    navigation.goBack();
    speaker.announce(t('errors.cancelled'));
  }

  return (
    <View
      style={[
        styles.scrim,
        { backgroundColor: palette.scrim, paddingTop: insets.top },
      ]}
    >
      <View
        role="dialog"
        aria-label={t('scanSheet.title')}
        style={[styles.sheet, { backgroundColor: palette.card }]}
      >
        <ScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: MARGIN + insets.bottom },
          ]}
        >
          <Title ref={titleRef} centered>
            {t('scanSheet.title')}
          </Title>
          <IconCircle icon="phone" />
          <AppText centered>{t(`scanSheet.${route.params.purpose}`)}</AppText>
          <Button
            label={t('common.cancel')}
            spokenLabel={t('scanSheet.cancel')}
            onPress={cancel}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  content: { gap: 20, padding: MARGIN, paddingTop: 28 },
});

export default ScanSheetScreen;
