import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { memoIdOf } from '@tapeko/data/memos/draft';

import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/store';
import NameFields from '@app/features/memos/components/NameFields';
import { memoName } from '@app/features/memos/describeMemo';
import { getMemo } from '@app/features/memos/slice';
import describeTagContent from '@app/features/tags/describeTagContent';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import RecordPill from '../components/RecordPill';
import SaveFallbacks from '../components/SaveFallbacks';
import TakeControls from '../components/TakeControls';
import TakeMeter from '../components/TakeMeter';
import TypedText from '../components/TypedText';
import useDraftEditor from '../hooks/useDraftEditor';

function showSavedMemo(memoId: string): AppThunk<void> {
  return (_dispatch, getState, { i18n, router, speaker }) => {
    const name = memoName(getMemo(getState(), memoId), i18n);
    router.showScanResult('MemoDetail', { memoId });
    speaker.announceSuccess(i18n.t('record.saved', { name }));
  };
}

function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const editor = useDraftEditor(route.params.draftId);
  const { action, draft, recorder } = editor;
  const content =
    draft.scannedTag && describeTagContent(services, draft.scannedTag);
  const replaceTitle =
    draft.text === null ? t('memo.replace') : t('memo.editText');

  async function save(toAnotherTag = false): Promise<void> {
    if (!(await editor.save({ toAnotherTag }))) return;
    editor.leave();
    dispatch(showSavedMemo(memoIdOf(draft)));
  }

  return (
    <Page
      title={draft.kind === 'replace' ? replaceTitle : t('record.title')}
      exit="cancel"
      error={action.error}
      initialFocus="pill"
      buttons={<TakeControls editor={editor} onRecordAgain={recorder.start} />}
      pill={
        <RecordPill
          editor={editor}
          stopLabel={t('common.stop')}
          onRecord={recorder.start}
          onStop={recorder.stopAndAnnounce}
          onSave={save}
        />
      }
    >
      <Notice message={content && t('record.willErase', { content })} />
      <TypedText editor={editor} />
      {draft.text === null && (
        <TakeMeter
          stage={editor.recorder.stage}
          durationMs={draft.durationMs}
        />
      )}
      <NameFields
        title={editor.details.title}
        label={editor.details.label}
        onChange={editor.editDetails}
      />
      <SaveFallbacks editor={editor} onUseAnotherTag={() => save(true)} />
    </Page>
  );
}

export default RecordScreen;
