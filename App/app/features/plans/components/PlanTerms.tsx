import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Entitlement } from '@tapeko/data/entitlement';

import AppText from '@app/components/AppText';
import Icon from '@app/components/Icon';
import { formatFullDate } from '@app/i18n/formats';
import { GAP } from '@app/theme/metrics';

type Props = { entitlement: Entitlement | null };

const BENEFITS = ['record', 'change'] as const;

/** Where the user's trial or plan stands, and what a plan gives. */
function PlanTerms({ entitlement }: Props): ReactElement {
  const { t, i18n } = useTranslation();

  if (entitlement?.state === 'yearly' && entitlement.expiresAt) {
    const date = formatFullDate(entitlement.expiresAt, i18n);
    return <AppText>{t('plans.renewal', { date })}</AppText>;
  }

  const ended = entitlement?.expiresAt ? 'plans.yearEnded' : 'plans.trialEnded';
  return (
    <>
      <AppText>
        {entitlement?.state === 'expired' ? t(ended) : t('plans.terms')}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="checkCircle" size={28} color="success" />
            <AppText style={styles.words}>
              {t(`plans.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1 },
});

export default PlanTerms;
