import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@tapeko/data/entitlement';

import { useAppSelector } from '@app/redux/hooks';
import openPrivacyPolicy from '@app/features/settings/openPrivacyPolicy';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Logo from '@app/components/Logo';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Placeholder from '@app/components/Placeholder';
import RadioCard from '@app/components/RadioCard';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { formatPrice } from '@app/i18n/formats';
import { useServices } from '@app/services/context';

import PlanTerms from '../components/PlanTerms';
import useChoosePlan from '../hooks/useChoosePlan';
import { buyPlan, restorePurchases } from '../purchases';
import { selectEntitlement } from '../slice';

function PaywallScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { entitlements } = useServices();
  const action = useAction();
  // The words stay as they are while the screen closes after a purchase.
  const [entitlementOnOpening] = useState(useAppSelector(selectEntitlement));
  const isRenewal = entitlementOnOpening?.state === 'yearly';
  const { prices, plan, status, isLoading, hasLoadFailed, reload, choose } =
    useChoosePlan(entitlementOnOpening);

  async function buy(chosen: Plan): Promise<void> {
    await action.run(buyPlan(chosen));
    // The offer now has the order's reference and price.
    reload();
  }

  const pill = plan ? (
    <Pill
      icon="next"
      label={t('plans.continue')}
      busy={action.isRunning}
      onPress={() => buy(plan)}
    />
  ) : (
    hasLoadFailed && (
      <Pill icon="replay" label={t('common.tryAgain')} onPress={reload} />
    )
  );

  return (
    <Page
      title={isRenewal ? t('plans.yourPlan') : t('plans.title')}
      titleIcon={<Logo />}
      exit="notNow"
      error={action.error}
      pill={pill}
      buttons={
        <Button
          variant="text"
          label={t('plans.restore')}
          onPress={() => action.run(restorePurchases())}
        />
      }
    >
      <PlanTerms entitlement={entitlementOnOpening} />

      {isLoading && (
        <Placeholder loading icon="plan" message={t('common.loading')} />
      )}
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
      <Notice
        tone={hasLoadFailed ? 'warning' : 'info'}
        message={action.error ? null : status}
      />

      {isRenewal && (
        <Card>
          <Row
            opens
            icon="receipt"
            label={t('plans.details')}
            onPress={() => action.run(() => entitlements.openManagement())}
          />
        </Card>
      )}
      <AppText variant="detail" color="secondary">
        {t('plans.alwaysFree')}
      </AppText>
      <Button
        variant="text"
        label={t('settings.privacyPolicy')}
        onPress={() => action.run(openPrivacyPolicy())}
      />
    </Page>
  );
}

export default PaywallScreen;
