import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import useLastBackup from '@app/features/backup/hooks/useLastBackup';
import usePlanStatus from '@app/features/plans/hooks/usePlanStatus';
import managePlan from '@app/features/plans/managePlan';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useAppSelector } from '@app/hooks/store';
import useAction from '@app/hooks/useAction';
import useTools from '@app/hooks/useTools';
import { languageName } from '@app/i18n/languageNames';

import SettingSwitch from '../components/SettingSwitch';
import { selectSettings } from '../slice';
import { nameOfRate } from '../speechRates';

function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { build, screens } = useTools();
  const action = useAction();
  const { uiLang, speechRate } = useAppSelector(selectSettings);
  const lastBackup = useLastBackup();
  const planStatus = usePlanStatus();

  return (
    <Page title={t('tabs.Settings')} exit="tabs" error={action.error}>
      <Card heading={t('settings.speechHeading')}>
        <Row
          opens
          icon="language"
          label={t('settings.language')}
          detail={
            uiLang === 'system' ? t('settings.system') : languageName(uiLang)
          }
          onPress={() => screens.open('Language')}
        />
        <Row
          opens
          icon="speed"
          label={t('settings.speechRate')}
          detail={t(`settings.rates.${nameOfRate(speechRate)}`)}
          onPress={() => screens.open('SpeechRate')}
        />
        <SettingSwitch
          setting="autoPlay"
          icon="play"
          label={t('settings.autoPlay')}
        />
      </Card>
      <Card heading={t('settings.memosHeading')}>
        <Row
          opens
          icon="backup"
          label={t('backup.title')}
          detail={lastBackup}
          onPress={() => screens.open('Backup')}
        />
        <Row
          opens
          icon="restore"
          label={t('restore.title')}
          onPress={() => screens.open('Restore')}
        />
        <Row
          opens
          icon="delete"
          label={t('deleted.title')}
          onPress={() => screens.open('RecentlyDeleted')}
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
      </Card>
      <Card
        heading="Tapeko"
        footnote={t('settings.version', { version: build.version })}
      >
        <Row
          opens
          icon="features"
          label={t('features.title')}
          onPress={() => screens.open('Features')}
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
