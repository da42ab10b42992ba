import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import type { ScreenProps } from '@app/routes';

import NameFields from '../components/NameFields';
import useEditDetails from '../hooks/useEditDetails';

function EditMemoScreen({ route }: ScreenProps<'EditMemo'>): ReactElement {
  const { t } = useTranslation();
  const { details, error, change, save } = useEditDetails(route.params.memoId);

  return (
    <Page
      title={t('memo.editTitle')}
      exit="cancel"
      error={error}
      pinned={
        <Pill icon="done" label={t('common.save')} onPress={() => save()} />
      }
    >
      <NameFields
        title={details.title}
        label={details.label}
        onChange={change}
      />
    </Page>
  );
}

export default EditMemoScreen;
