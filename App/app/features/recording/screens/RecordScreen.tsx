import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isReplacement, memoIdOf } from '@tapeko/data/memos/draft';

import { useAppDispatch } from '@app/redux/hooks';
import NameFields from '@app/features/memos/components/NameFields';
import { memoName } from '@app/features/memos/describeMemo';
import { storeDraft } from '@app/features/memos/drafts';
import describeTagContent from '@app/features/tags/describeTagContent';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import announceSaved from '../announceSaved';
import RecordPill from '../components/RecordPill';
import TakeButtons, { hasTakeButtons } from '../components/TakeButtons';
import TakeCard from '../components/TakeCard';
import UseByRow from '../components/UseByRow';
import useDraftEditor from '../hooks/useDraftEditor';
import useTouchToSave from '../hooks/useTouchToSave';
import { saveDraft } from '../saveDraft';
import saveOnTouch from '../saveOnTouch';

function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { draftId } = route.params;
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const editor = useDraftEditor(draftId);
  const { action, details, draft, memo } = editor;
  const [wasResumed] = useState(editor.hasTake);
  const isReadyToSave = editor.hasTake && !editor.isRecording;
  // A resumed draft may be here because an earlier Save failed.
  const showsFallbacks =
    wasResumed || editor.failedSaves > 0 || action.error !== null;

  useTouchToSave(editor, {
    isEnabled: isReadyToSave,
    waitAndSave: signal => saveOnTouch(draftId, signal),
    onSaved: showMemo,
  });

  function showMemo(memoId: string): void {
    editor.leave();
    services.router.showScanResult('MemoDetail', { memoId });
    dispatch(announceSaved(memoId));
  }

  async function stop(): Promise<void> {
    const take = await editor.recorder.stopAndAnnounce();
    const savesOnTouch = draft.scannedTag && services.nfc.reading === 'always';
    if (take && !take.isSilent && savesOnTouch)
      services.speaker.announce(t('record.touchToSave'));
  }

  async function save({ toAnotherTag = false } = {}): Promise<void> {
    if (await editor.save(saveDraft(draftId, { toAnotherTag })))
      showMemo(memoIdOf(draft));
  }

  function keepForLater(): void {
    void action.run(async () => {
      await dispatch(storeDraft(draftId));
      editor.leave();
    });
  }

  function getWarning(): string | null {
    if (action.error || editor.isRecording) return null;
    if (draft.isSilent) return t('errors.silentTake');
    const content =
      draft.scannedTag && describeTagContent(services, draft.scannedTag);
    return content && t('record.willErase', { content });
  }

  const isEditingText =
    draft.kind === 'replace' &&
    Boolean(memo?.text) &&
    editor.stage === 'typing';

  return (
    <Page
      title={t(`record.title.${isEditingText ? 'editText' : draft.kind}`)}
      overline={memo && isReplacement(draft) ? memoName(memo, i18n) : undefined}
      exit="cancel"
      error={action.error}
      initialFocus="pill"
      buttons={hasTakeButtons(editor) && <TakeButtons editor={editor} />}
      pill={
        <RecordPill
          editor={editor}
          stopLabel={t('common.stop')}
          onStop={stop}
          onSave={save}
        />
      }
    >
      <Notice message={getWarning()} />
      <TakeCard editor={editor} />

      {isReadyToSave && showsFallbacks && (
        <Card>
          {draft.scannedTag && (
            <Row
              icon="move"
              label={t('record.anotherTag')}
              onPress={() => save({ toAnotherTag: true })}
            />
          )}
          <Row
            icon="draft"
            label={t('record.keepForLater')}
            onPress={keepForLater}
          />
        </Card>
      )}

      {!editor.isRecording && editor.stage !== 'denied' && (
        <>
          <NameFields
            title={details.title}
            label={details.label}
            onChange={editor.editDetails}
            onFocusChange={editor.setIsFieldFocused}
          />
          <Card>
            <UseByRow draftId={draftId} useBy={details.useBy} />
          </Card>
        </>
      )}
    </Page>
  );
}

export default RecordScreen;
