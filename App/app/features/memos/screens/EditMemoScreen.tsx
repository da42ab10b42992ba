import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemoDetails } from '@tapeko/data/memos/memo';

import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/features/settings/slice';
import AppText from '@app/components/AppText';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';
import useLeaveGuard from '@app/hooks/useLeaveGuard';
import askUser from '@app/utils/askUser';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import NameFields from '../components/NameFields';
import editDetails from '../editDetails';
import { getMemo } from '../slice';

function EditMemoScreen({ route }: ScreenProps<'EditMemo'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction();
  const memo = useAppSelector(state => getMemo(state, route.params.memoId));
  const { titlesOnTags } = useAppSelector(selectSettings);
  // Only the edits are held and saved, so Save never undoes a change made meanwhile.
  const [edits, setEdits] = useState<Partial<MemoDetails>>({});
  const { title = memo.title, label = memo.label } = edits;

  const changes: Partial<MemoDetails> = {};
  if (title.trim() !== memo.title) changes.title = title.trim();
  if (label.trim() !== memo.label) changes.label = label.trim();
  const hasChanges = Object.keys(changes).length > 0;
  const leave = useLeaveGuard(hasChanges, () =>
    askUser(services, 'discardChanges'),
  );

  function save(): void {
    void action.run(async dispatch => {
      if (hasChanges) await dispatch(editDetails(memo.id, changes));
      leave();
    });
  }

  return (
    <Page
      title={t('memo.editTitle')}
      exit="cancel"
      error={action.error}
      pill={<Pill icon="done" label={t('common.save')} onPress={save} />}
    >
      <NameFields
        title={title}
        label={label}
        onChange={edit => setEdits(earlier => ({ ...earlier, ...edit }))}
      />
      {titlesOnTags && (
        <AppText variant="detail" color="secondary">
          {t('memo.titleStaysOnTag')}
        </AppText>
      )}
    </Page>
  );
}

export default EditMemoScreen;
