import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Logo from '@app/components/Logo';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import RadioCard from '@app/components/RadioCard';
import { formatPrice } from '@app/i18n/formats';

import useChoosePlan from '../hooks/useChoosePlan';
import { selectEntitlement } from '../slice';

function PaywallScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const hasEnded = useAppSelector(selectEntitlement)?.state === 'expired';
  const { prices, plan, status, error, reload, choose, buy, restore } =
    useChoosePlan();

  const pill = plan ? (
    <Pill icon="next" label={t('plans.continue')} onPress={() => buy(plan)} />
  ) : (
    reload && (
      <Pill icon="replay" label={t('common.tryAgain')} onPress={reload} />
    )
  );

  return (
    <Page
      title={t('plans.title')}
      titleIcon={<Logo />}
      exit="notNow"
      error={error}
      pill={pill}
      buttons={
        <Button variant="text" label={t('plans.restore')} onPress={restore} />
      }
    >
      <AppText>{hasEnded ? t('plans.ended') : t('plans.terms')}</AppText>

      {prices.map(price => (
        <RadioCard
          key={price.plan}

          label={t(`plans.${price.plan}.name`)}
          detail={t(`plans.${price.plan}.price`, {
            price: formatPrice(price.amount, price.currency, i18n),
          })}
          selected={price.plan === plan}
          onPress={() => choose(price.plan)}
        />
      ))}

      <Notice tone={reload ? 'warning' : 'info'} message={status} />
      <AppText variant="detail" color="secondary">
        {t('plans.alwaysFree')}
      </AppText>
    </Page>
  );
}

export default PaywallScreen;
