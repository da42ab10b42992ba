import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import { useServices } from '@app/services/context';

import useEnterFamily from '../hooks/useEnterFamily';
import PhoneNameField from './PhoneNameField';
import WhatIsSharedCard from './WhatIsSharedCard';

function StartFamilyPage(): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const { nameField, action, submit } = useEnterFamily(() =>
    speaker.announceSuccess(t('family.start.done')),
  );

  return (
    <Page
      title={t('family.title')}
      error={action.error}
      pill={
        <Pill
          icon="family"
          label={t(
            action.isRunning ? 'family.start.busy' : 'family.start.button',
          )}
          busy={action.isRunning}
          onPress={submit}
        />
      }
    >
      <AppText>{t('family.start.intro')}</AppText>
      <WhatIsSharedCard audience={t('family.start.audience')} />
      <PhoneNameField {...nameField} />
      <Card>
        <Row
          icon="link"
          label={t('family.start.joinInstead')}
          detail={t('family.howToJoin')}
        />
      </Card>
    </Page>
  );
}

export default StartFamilyPage;
