import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectMemos } from '@app/features/memos/slice';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import IconCircle from '@app/components/IconCircle';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import ResultPage from '@app/components/ResultPage';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import type { ScreenProps } from '@app/routes';

import useUnsendableMemos from '../hooks/useUnsendableMemos';
import { leaveFamily } from '../membership';
import { selectMembership } from '../slice';

function LeaveFamilyScreen({
  navigation,
}: ScreenProps<'LeaveFamily'>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const membership = useAppSelector(selectMembership);
  const memoCount = useAppSelector(selectMemos).length;
  const unsendableCount = useUnsendableMemos().length;
  const [choice, setChoice] = useState<'keep' | 'delete'>('keep');
  useAnnouncement(action.isRunning ? t('family.leave.busy') : null);

  if (!membership) {
    // A phone that turned out to be the last one keeps its memos, whatever was chosen.
    const wereDeleted = choice === 'delete' && memoCount === 0;
    return (
      <ResultPage
        title={t('family.leave.done')}
        message={t(wereDeleted ? 'family.leave.deleted' : 'family.leave.kept')}
        onDone={() => navigation.popToTop()}
      />
    );
  }

  const isLastPhone = membership.phones.length === 1;
  return (
    <Page
      title={t('family.leave.question')}
      exit="cancel"
      hero={isLastPhone ? <IconCircle icon="leave" /> : undefined}
      error={action.error}
    >
      <AppText centered={isLastPhone}>
        {t(isLastPhone ? 'family.leave.lastPhone' : 'family.leave.intro')}
      </AppText>
      {!isLastPhone && (
        <>
          {unsendableCount > 0 && (
            <Notice
              message={t('family.unsendable.reminder', {
                count: unsendableCount,
              })}
            />
          )}
          <Card footnote={t('family.leave.othersKeep')}>
            <ChoiceRow
              icon="tag"
              label={t('family.leave.keep')}
              detail={t('family.leave.keepDetail')}
              selected={choice === 'keep'}
              onPress={() => setChoice('keep')}
            />
            <ChoiceRow
              icon="delete"
              label={t('family.leave.delete')}
              detail={t('family.leave.deleteDetail')}
              selected={choice === 'delete'}
              onPress={() => setChoice('delete')}
            />
          </Card>
        </>
      )}
      <Card>
        <Row
          destructive
          label={t(
            action.isRunning ? 'family.leave.busy' : 'family.leave.confirm',
          )}
          onPress={() => action.run(leaveFamily(isLastPhone ? 'keep' : choice))}
        />
      </Card>
    </Page>
  );
}

export default LeaveFamilyScreen;
