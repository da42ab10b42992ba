import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/features/settings/slice';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import type { ScreenProps } from '@app/routes';

import NameFields from '../components/NameFields';
import useEditDetails from '../hooks/useEditDetails';

function EditMemoScreen({ route }: ScreenProps<'EditMemo'>): ReactElement {
  const { t } = useTranslation();
  const { details, error, change, save } = useEditDetails(route.params.memoId);
  const { titlesOnTags } = useAppSelector(selectSettings);

  return (
    <Page
      title={t('memo.editTitle')}
      exit="cancel"
      error={error}
      pill={
        <Pill icon="done" label={t('common.save')} onPress={() => save()} />
      }
    >
      {titlesOnTags && (
        <Notice tone="info" message={t('memo.titleStaysOnTag')} />
      )}
      <NameFields
        title={details.title}
        label={details.label}
        onChange={change}
      />
    </Page>
  );
}

export default EditMemoScreen;
