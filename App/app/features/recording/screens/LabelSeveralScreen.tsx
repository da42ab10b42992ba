import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameFields from '@app/features/memos/components/NameFields';
import AppText from '@app/components/AppText';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import RecordPill from '../components/RecordPill';
import TakeControls from '../components/TakeControls';
import TypedText from '../components/TypedText';
import WaysOut from '../components/WaysOut';
import useLabelSeveral from '../hooks/useLabelSeveral';

function LabelSeveralScreen({
  route,
}: ScreenProps<'LabelSeveral'>): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const { editor, savedCount, skipNotice, record, stopAndSave, save } =
    useLabelSeveral(route.params.draftId);
  const { action, draft, edit } = editor;

  return (
    <Page
      title={t('several.title')}
      exit="done"
      error={action.error}
      pinned={
        <RecordPill
          editor={editor}
          stopLabel={t('several.stop')}
          onRecord={record}
          onStop={stopAndSave}
          onSave={save}
        />
      }
    >
      {draft.text === null && (
        <AppText>{t(`several.steps.${nfc.reading}`)}</AppText>
      )}
      {savedCount > 0 && (
        <Notice
          tone="done"
          message={t('several.count', { count: savedCount })}
        />
      )}
      <Notice message={skipNotice} />
      <TypedText editor={editor} />
      <NameFields label={draft.label} onChange={edit} />
      <TakeControls editor={editor} onRecordAgain={record} />
      <WaysOut editor={editor} />
    </Page>
  );
}

export default LabelSeveralScreen;
