import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NameFields from '@app/features/memos/components/NameFields';
import describeHeld from '@app/features/tags/describeHeld';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import type { ScreenProps } from '@app/routes';

import RecordPill from '../components/RecordPill';
import TakeControls from '../components/TakeControls';
import TypedText from '../components/TypedText';
import WaysOut from '../components/WaysOut';
import useRecordMemo from '../hooks/useRecordMemo';

function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation();
  const { editor, record, stop, save, saveToAnotherTag } = useRecordMemo(
    route.params.draftId,
  );
  const { action, draft, edit } = editor;
  const content = describeHeld(draft.target, t);
  const replaceTitle =
    draft.text === null ? t('memo.replace') : t('memo.editText');

  return (
    <Page
      title={draft.replaces ? replaceTitle : t('record.title')}
      exit="cancel"
      error={action.error}
      pinned={
        <RecordPill
          editor={editor}
          stopLabel={t('common.stop')}
          onRecord={record}
          onStop={stop}
          onSave={save}
        />
      }
    >
      <Notice message={content && t('record.willErase', { content })} />
      <TypedText editor={editor} />
      <NameFields title={draft.title} label={draft.label} onChange={edit} />
      <TakeControls editor={editor} onRecordAgain={record} />
      <WaysOut editor={editor} onUseAnotherTag={saveToAnotherTag} />
    </Page>
  );
}

export default RecordScreen;
