import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TYPED_MEMO_LENGTH } from '@tapeko/data/limits';

import NameFields from '@app/features/memos/components/NameFields';
import describeHeld from '@app/features/tags/describeHeld';
import Card from '@app/components/Card';
import FieldRow from '@app/components/FieldRow';
import Notice from '@app/components/Notice';
import OutlineButton from '@app/components/OutlineButton';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import SideBySide from '@app/components/SideBySide';
import type { ScreenProps } from '@app/routes';

import RecordPill from '../components/RecordPill';
import TakeMeter from '../components/TakeMeter';
import useRecordMemo from '../hooks/useRecordMemo';

function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation();
  const recorder = useRecordMemo(route.params.draftId);
  const { draft, stage, edit } = recorder;
  const content = describeHeld(draft.target, t);
  const replaceTitle =
    draft.text === null ? t('memo.replace') : t('memo.editText');

  return (
    <Page
      title={draft.replaces ? replaceTitle : t('record.title')}
      exit="cancel"
      error={recorder.error}
      pinned={<RecordPill {...recorder} stopLabel={t('common.stop')} />}
    >
      <Notice message={content && t('record.willErase', { content })} />
      {draft.text !== null && (
        <Card>
          <FieldRow
            multiline
            autoFocus
            label={t('record.text')}
            maxLength={MAX_TYPED_MEMO_LENGTH}
            value={draft.text}
            onChangeText={text => edit({ text })}
          />
        </Card>
      )}
      <NameFields title={draft.title} label={draft.label} onChange={edit} />
      {draft.text === null && (
        <TakeMeter stage={stage} durationMs={draft.durationMs} />
      )}
      {(stage === 'ready' || stage === 'denied') && (
        <OutlineButton
          icon="typed"
          label={t('record.typeInstead')}
          onPress={() => edit({ text: '' })}
        />
      )}
      {draft.text === '' && (
        <OutlineButton
          icon="microphone"
          label={t('record.speakInstead')}
          onPress={() => edit({ text: null })}
        />
      )}
      {stage === 'unsaved' && draft.audioPath !== null && (
        <SideBySide>
          <OutlineButton
            icon={recorder.isListening ? 'stop' : 'play'}
            label={
              recorder.isListening
                ? t('record.stopListening')
                : t('record.listen')
            }
            onPress={recorder.toggleListening}
          />
          <OutlineButton
            icon="microphone"
            label={t('record.again')}
            onPress={recorder.record}
          />
        </SideBySide>
      )}
      {recorder.isHeldUp && (
        <Card>
          {draft.target && (
            <Row
              icon="move"
              label={t('record.anotherTag')}
              onPress={recorder.saveElsewhere}
            />
          )}
          <Row
            icon="useBy"
            label={t('record.keepForLater')}
            onPress={recorder.keepForLater}
          />
        </Card>
      )}
    </Page>
  );
}

export default RecordScreen;
