import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { formatDate } from '@app/i18n/formats';

import { lastUpdatedAt, type Membership } from '../familyStorage';

type Props = { membership: Membership };

/** For a phone that was removed, or was restored from a family phone's backup. */
function CutOffPage({ membership }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(lastUpdatedAt(membership), i18n);
  useAnnouncement(t('errors.notAMember'));

  return (
    <Page title={t('family.title')}>
      <Card>
        <Row
          icon="warning"
          label={t('family.cutOff.title')}
          detail={t('family.notUpdatedSince', { date })}
        />
      </Card>
      <AppText>{t('family.cutOff.explanation')}</AppText>
      <Card>
        <Row
          icon="link"
          label={t('family.cutOff.joinAgain')}
          detail={t('family.howToJoin')}
        />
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

export default CutOffPage;
