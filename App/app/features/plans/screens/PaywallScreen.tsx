import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Notice from '@app/components/Notice';
import OutlineButton from '@app/components/OutlineButton';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import { formatPrice } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';

import useChoosePlan from '../hooks/useChoosePlan';
import { selectEntitlement } from '../slice';

function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t, i18n } = useTranslation();
  const hasEnded = useAppSelector(selectEntitlement)?.state === 'expired';
  const { prices, plan, status, error, reload, choose, buy, restore } =
    useChoosePlan();

  const actions = (
    <>
      {plan && (
        <Pill
          icon="done"
          label={t('plans.continue')}
          onPress={() => buy(plan)}
        />
      )}
      {!plan && reload && (
        <Pill icon="replay" label={t('common.tryAgain')} onPress={reload} />
      )}
      <OutlineButton label={t('plans.restore')} onPress={restore} />
      <OutlineButton label={t('plans.notNow')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Page title={t('plans.title')} exit="none" error={error} footer={actions}>
      <AppText>{hasEnded ? t('plans.ended') : t('plans.terms')}</AppText>
      <Card>
        {prices.map(price => (
          <ChoiceRow
            key={price.plan}
            icon={price.plan}
            label={t(`plans.${price.plan}.name`)}
            detail={t(`plans.${price.plan}.price`, {
              price: formatPrice(price.amount, price.currency, i18n),
            })}
            chosen={price.plan === plan}
            onPress={() => choose(price.plan)}
          />
        ))}
      </Card>
      <Notice tone={reload ? 'warning' : 'info'} message={status} />
      <AppText variant="detail" ink="secondary">
        {t('plans.alwaysFree')}
      </AppText>
    </Page>
  );
}

export default PaywallScreen;
