import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import useLastBackup from '@app/features/backup/hooks/useLastBackup';
import FamilyRow from '@app/features/family/components/FamilyRow';
import usePlanStatus from '@app/features/plans/hooks/usePlanStatus';
import managePlan from '@app/features/plans/managePlan';
import SettingSwitch from '@app/features/settings/components/SettingSwitch';
import useSettingsError from '@app/features/settings/hooks/useSettingsError';
import openPrivacyPolicy from '@app/features/settings/openPrivacyPolicy';
import { selectSettings } from '@app/features/settings/slice';
import { nameOfRate } from '@app/features/settings/speechRates';
import Card from '@app/components/Card';
import Icon from '@app/components/Icon';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { languageName } from '@app/i18n/languageNames';
import { useServices } from '@app/services/context';

function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { build } = useServices();
  const navigation = useNavigation();
  const action = useAction();
  const { uiLang, speechRate } = useAppSelector(selectSettings);
  const settingsError = useSettingsError();
  const lastBackup = useLastBackup();
  const planStatus = usePlanStatus();

  return (
    <Page
      title={t('tabs.Settings')}
      exit="tabs"
      error={action.error ?? settingsError}
    >
      <Card heading={t('settings.speechHeading')}>
        <Row
          opens
          icon="language"
          label={t('settings.language')}
          value={
            uiLang === 'system' ? t('settings.system') : languageName(uiLang)
          }
          onPress={() => navigation.navigate('Language')}
        />
        <Row
          opens
          icon="speed"
          label={t('settings.speechRate')}
          value={t(`settings.rates.${nameOfRate(speechRate)}`)}
          onPress={() => navigation.navigate('SpeechRate')}
        />
        <SettingSwitch
          setting="autoPlay"
          icon="play"
          label={t('settings.autoPlay')}
        />
      </Card>
      <Card heading={t('settings.memosHeading')}>
        <FamilyRow />
        <Row
          opens
          icon="backup"
          label={t('backup.title')}
          detail={lastBackup}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          opens
          icon="restore"
          label={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          opens
          icon="delete"
          label={t('deleted.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Card>
      <Card heading={t('settings.privacyHeading')}>
        <SettingSwitch
          setting="titlesOnTags"
          icon="tag"
          label={t('settings.titlesOnTags')}
          detail={t('settings.titlesOnTagsDetail')}
        />
        <SettingSwitch
          setting="analyticsOn"
          icon="analytics"
          label={t('settings.analytics')}
          detail={t('settings.analyticsDetail')}
        />
        <Row
          role="link"
          icon="privacy"
          label={t('settings.privacyPolicy')}
          accessory={<Icon name="external" color="secondary" />}
          onPress={() => action.run(openPrivacyPolicy())}
        />
      </Card>
      <Card
        heading="Tapeko"
        footnote={t('settings.version', { version: build.version })}
      >
        <Row
          opens
          icon="features"
          label={t('features.title')}
          onPress={() => navigation.navigate('Features')}
        />
        <Row
          opens
          icon="plan"
          label={t('plans.manage')}
          detail={planStatus}
          onPress={() => action.run(managePlan())}
        />
      </Card>
    </Page>
  );
}

export default SettingsScreen;
