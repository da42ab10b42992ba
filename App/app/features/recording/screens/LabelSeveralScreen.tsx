import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameFields from '@app/features/memos/components/NameFields';
import AppText from '@app/components/AppText';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import useTools from '@app/hooks/useTools';
import type { ScreenProps } from '@app/routes';

import RecordPill from '../components/RecordPill';
import TakeMeter from '../components/TakeMeter';
import useLabelSeveral from '../hooks/useLabelSeveral';

function LabelSeveralScreen({
  route,
}: ScreenProps<'LabelSeveral'>): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useTools();
  const labeller = useLabelSeveral(route.params.draftId);
  const { draft, stage, savedCount } = labeller;

  return (
    <Page
      title={t('several.title')}
      exit="done"
      error={labeller.error}
      pinned={<RecordPill {...labeller} stopLabel={t('several.stop')} />}
    >
      <AppText>{t(`several.steps.${nfc.reading}`)}</AppText>
      <NameFields label={draft.label} onChange={labeller.edit} />
      <TakeMeter stage={stage} durationMs={draft.durationMs} />
      {savedCount > 0 && (
        <Notice
          tone="done"
          message={t('several.count', { count: savedCount })}
        />
      )}
    </Page>
  );
}

export default LabelSeveralScreen;
