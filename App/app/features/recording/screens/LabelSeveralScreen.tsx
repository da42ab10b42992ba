import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameFields from '@app/features/memos/components/NameFields';
import AppText from '@app/components/AppText';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import RecordPill from '../components/RecordPill';
import SaveFallbacks from '../components/SaveFallbacks';
import TakeControls from '../components/TakeControls';
import TakeMeter from '../components/TakeMeter';
import TypedText from '../components/TypedText';
import useLabelSeveral from '../hooks/useLabelSeveral';

function LabelSeveralScreen({
  route,
}: ScreenProps<'LabelSeveral'>): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const { editor, savedCount, touchError, record, stopAndSave, save } =
    useLabelSeveral(route.params.draftId);
  const { action, draft } = editor;

  return (
    <Page
      title={t('several.title')}
      exit="done"
      error={action.error}
      initialFocus="pill"
      buttons={<TakeControls editor={editor} onRecordAgain={record} />}
      pill={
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
      <Notice message={touchError} />
      <TypedText editor={editor} />
      {draft.text === null && (
        <TakeMeter
          stage={editor.recorder.stage}
          durationMs={draft.durationMs}
        />
      )}
      <NameFields label={editor.details.label} onChange={editor.editDetails} />
      <SaveFallbacks editor={editor} />
    </Page>
  );
}

export default LabelSeveralScreen;
