import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { memoName } from '@app/features/memos/describeMemo';
import { selectMemo } from '@app/features/memos/slice';
import PlayingMemoCard from '@app/features/recording/components/PlayingMemoCard';
import RecordPill from '@app/features/recording/components/RecordPill';
import SavedRow from '@app/features/recording/components/SavedRow';
import TakeButtons, {
  hasTakeButtons,
} from '@app/features/recording/components/TakeButtons';
import TakeCard from '@app/features/recording/components/TakeCard';
import UseByRow from '@app/features/recording/components/UseByRow';
import useLabelSeveral from '@app/features/recording/hooks/useLabelSeveral';
import { selectRefillOffer } from '@app/features/recording/slice';
import { scanTag } from '@app/features/scan/scanTag';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

const SAVED_ROWS = 3;

function LabelSeveralScreen({
  navigation,
  route,
}: ScreenProps<'LabelSeveral'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { nfc } = useServices();
  const { editor, savedIds, ...batch } = useLabelSeveral(route.params.draftId);
  const { action, details, draft, memo, stage } = editor;
  const memoToRefill = useAppSelector(state =>
    selectMemo(state, selectRefillOffer(state)?.memoId ?? ''),
  );
  const [lastSavedId] = savedIds;

  function getWarning(): string | null {
    if (action.error || editor.isRecording) return null;
    if (draft.isSilent) return t('errors.silentTake');
    if (!memoToRefill) return null;
    return t(`several.refill.${nfc.reading}`, {
      name: memoName(memoToRefill, i18n),
    });
  }

  function renderButtons(): ReactNode {
    if (stage !== 'ready')
      return hasTakeButtons(editor) && <TakeButtons editor={editor} />;

    return (
      <>
        {/* Android reads any tag that is touched, so it needs no button for that. */}
        {nfc.reading === 'systemSheet' && (
          <Button
            icon="scan"
            label={t('several.check')}
            onPress={() => action.run(scanTag())}
          />
        )}
        {lastSavedId ? (
          <Button
            icon="microphone"
            label={t('several.redo')}
            onPress={() => batch.redo(lastSavedId)}
          />
        ) : (
          <TakeButtons editor={editor} />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('several.title')}
      overline={memo && t('several.replacing', { name: memoName(memo, i18n) })}
      exit="done"
      error={action.error}
      initialFocus="pill"
      buttons={renderButtons()}
      pill={
        <RecordPill
          editor={editor}
          stopLabel={t('several.stop')}
          onStop={batch.stopAndSave}
          onSave={batch.save}
        />
      }
    >
      <Notice message={getWarning()} />
      {stage === 'ready' ? (
        <AppText>{t(`several.steps.${nfc.reading}`)}</AppText>
      ) : (
        <TakeCard
          editor={editor}
          recordingHint={
            nfc.reading === 'always' ? t('several.touchToFinish') : undefined
          }
        />
      )}

      {!editor.isRecording && (
        <>
          {editor.hasTake && (
            <Card>
              <Row
                icon="draft"
                label={t('record.keepForLater')}
                onPress={batch.keepForLater}
              />
            </Card>
          )}
          <Card>
            <Row
              opens
              icon="label"
              label={t('several.label')}
              value={details.label || t('record.none')}
              onPress={() =>
                navigation.navigate('ChooseLabel', { draftId: draft.id })
              }
            />
            <UseByRow draftId={draft.id} useBy={details.useBy} />
          </Card>
          <Card heading={t('several.count', { count: savedIds.length })}>
            {savedIds.slice(0, SAVED_ROWS).map(id => (
              <SavedRow key={id} memoId={id} run={action.run} />
            ))}
          </Card>
          <PlayingMemoCard onFailure={action.showError} />
        </>
      )}
    </Page>
  );
}

export default LabelSeveralScreen;
