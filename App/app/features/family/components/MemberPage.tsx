import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FamilyPhone } from '@tapeko/data/api/family';

import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import type { Membership } from '../familyStorage';
import { createInvitationUrl, removePhone } from '../membership';
import OtherPhoneRow from './OtherPhoneRow';
import SyncStatusCard from './SyncStatusCard';
import UnsendableMemosCard from './UnsendableMemosCard';

type Props = { membership: Membership };

/** The Family screen of a phone that is in one. */
function MemberPage({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const action = useAction();
  const [hasInvited, setHasInvited] = useState(false);
  const otherPhones = membership.phones.filter(
    phone => phone.id !== membership.phoneId,
  );

  function handleInvite(): void {
    void action.run(async () => {
      const url = await createInvitationUrl(services);
      if (!(await services.shareSheet.sendText(url))) return;
      setHasInvited(true);
      services.speaker.announce(t('family.invitationTerms'));
    });
  }

  function handleRemove({ id, name }: FamilyPhone): void {
    void action.run(async dispatch => {
      if (!(await askUser(services, 'removePhone', { name }))) return;
      await dispatch(removePhone(id));
      setHasInvited(false);
      services.speaker.announceSuccess(t('family.removed', { name }));
    });
  }

  return (
    <Page
      title={t('family.title')}
      error={action.error}
      pill={
        <Pill
          icon="invite"
          label={t(action.isRunning ? 'family.busy' : 'family.invite')}
          busy={action.isRunning}
          onPress={handleInvite}
        />
      }
    >
      <AppText>
        {t(otherPhones.length > 0 ? 'family.intro' : 'family.introAlone')}
      </AppText>
      <SyncStatusCard membership={membership} />
      <UnsendableMemosCard />
      <Card
        heading={t('family.phones', { count: otherPhones.length + 1 })}
        footnote={hasInvited ? t('family.invitationTerms') : null}
      >
        <Row
          icon="person"
          label={membership.phoneName}
          detail={t('family.thisPhone')}
        />
        {otherPhones.map((phone, index) => (
          <OtherPhoneRow
            key={phone.id}
            phone={phone}
            index={index}
            onRemove={() => handleRemove(phone)}
          />
        ))}
      </Card>
      <Card>
        <Row
          destructive
          label={t('family.leave.button')}
          onPress={() => navigation.navigate('LeaveFamily')}
        />
      </Card>
    </Page>
  );
}

export default MemberPage;
