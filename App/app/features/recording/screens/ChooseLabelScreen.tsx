import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH } from '@tapeko/data/limits';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { draftEdited, selectDraft } from '@app/features/memos/draftsSlice';
import useMatchingLabels from '@app/features/memos/hooks/useMatchingLabels';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import ListPage from '@app/components/ListPage';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { tileColorForLabel } from '@app/theme/tileColors';
import type { ScreenProps } from '@app/routes';

/** The tag label for a batch: one that is in use, in one press, or a new one. */
function ChooseLabelScreen({
  navigation,
  route,
}: ScreenProps<'ChooseLabel'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const details = useAppSelector(state => selectDraft(state, draftId)?.details);
  const [typed, setTyped] = useState('');
  const newLabel = typed.trim();
  const labels = useMatchingLabels(typed);

  function choose(label: string): void {
    dispatch(
      draftEdited({ id: draftId, changes: { details: { ...details, label } } }),
    );
    navigation.goBack();
  }

  return (
    <ListPage
      title={t('several.label')}
      exit="cancel"
      pill={
        newLabel !== '' && (
          <Pill
            icon="done"
            label={t('common.save')}
            onPress={() => choose(newLabel)}
          />
        )
      }
      items={labels}
      keyOf={label => label}
      renderRow={label => (
        <ChoiceRow
          icon="label"
          tileColor={tileColorForLabel(label)}
          label={label}
          selected={label === details?.label}
          onPress={() => choose(label)}
        />
      )}
      footer={
        details?.label ? (
          <Card>
            <Row
              destructive
              label={t('several.removeLabel')}
              onPress={() => choose('')}
            />
          </Card>
        ) : null
      }
    >
      <TextField
        label={t('several.newLabel')}
        hint={t('memo.labelHint')}
        maxLength={MAX_LABEL_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={newLabel ? () => choose(newLabel) : undefined}
      />
    </ListPage>
  );
}

export default ChooseLabelScreen;
