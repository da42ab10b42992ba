import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import WaitingPage from '@app/components/WaitingPage';
import { type ErrorCode, getErrorCode } from '@app/errors';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import PhoneNameField from '../components/PhoneNameField';
import WhatIsSharedCard from '../components/WhatIsSharedCard';
import useEnterFamily from '../hooks/useEnterFamily';
import useInvitation from '../hooks/useInvitation';

const RETRYABLE_ERRORS: ErrorCode[] = [
  'familyOutOfReach',
  'familyServerFailed',
  'tooManyPhones',
  'unexpected',
];

function JoinFamilyScreen({
  navigation,
  route,
}: ScreenProps<'JoinFamily'>): ReactElement {
  const { t } = useTranslation();
  const { router, speaker } = useServices();
  const { data: invitation, error, refetch } = useInvitation(route.params.url);
  const { nameField, action, submit } = useEnterFamily(
    handleJoined,
    invitation?.link,
  );

  function handleJoined(): void {
    speaker.announceSuccess(t('family.join.done'));
    // A scan may have opened a memo meanwhile, and that must stay in front.
    if (navigation.isFocused()) navigation.popTo('Family');
    else router.close('JoinFamily');
  }

  if (!invitation) {
    return (
      <WaitingPage
        title={t('family.join.title')}
        icon="family"
        error={error}
        pill={
          RETRYABLE_ERRORS.includes(getErrorCode(error)) ? (
            <Pill
              icon="replay"
              label={t('common.tryAgain')}
              onPress={() => refetch()}
            />
          ) : (
            <Pill
              icon="done"
              label={t('common.done')}
              onPress={navigation.goBack}
            />
          )
        }
      />
    );
  }

  return (
    <Page
      title={t('family.join.question')}
      exit="cancel"
      error={action.error}
      pill={
        <Pill
          icon="family"
          label={t(
            action.isRunning ? 'family.join.busy' : 'family.join.button',
          )}
          busy={action.isRunning}
          onPress={submit}
        />
      }
    >
      <Card footnote={t('family.join.caution')}>
        <Row
          icon="person"
          label={invitation.names.join(', ')}
          detail={t('family.phones', { count: invitation.names.length })}
        />
      </Card>
      <WhatIsSharedCard audience={t('family.join.audience')} />
      <PhoneNameField {...nameField} />
    </Page>
  );
}

export default JoinFamilyScreen;
