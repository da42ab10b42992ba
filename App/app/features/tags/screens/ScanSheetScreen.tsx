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

import needsLiftFirst from '../needsLiftFirst';

function ScanSheetScreen({
  navigation,
  route,
}: ScreenProps<'ScanSheet'>): ReactElement {
  const { t } = useTranslation();
  const { nfc, speaker } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { purpose } = route.params;
  const title = t(`scanSheet.titles.${purpose}`);
  const { titleRef } = usePageFocus(title);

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
        aria-label={title}
        style={[styles.sheet, { backgroundColor: palette.card }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Title ref={titleRef} centered>
            {title}
          </Title>
          <IconCircle icon="phone" />
          <View>
            {needsLiftFirst(purpose) && (
              <AppText variant="strong" centered>
                {t('scanSheet.liftFirst')}
              </AppText>
            )}
            <AppText centered>{t(`scanSheet.${purpose}`)}</AppText>
          </View>
        </ScrollView>
        <View style={[styles.bar, { paddingBottom: MARGIN + insets.bottom }]}>
          <Button
            label={t('common.cancel')}
            spokenLabel={t('scanSheet.cancel')}
            onPress={cancel}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  content: { gap: 20, padding: MARGIN, paddingTop: 28 },
  bar: { paddingHorizontal: MARGIN, paddingTop: 8 },
});

export default ScanSheetScreen;
