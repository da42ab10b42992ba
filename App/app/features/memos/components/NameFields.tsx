import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH, MAX_TITLE_LENGTH } from '@tapeko/data/limits';

import { useAppSelector } from '@app/redux/hooks';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import TextField from '@app/components/TextField';

import { selectLabels } from '../slice';

type Props = {
  /** Without it, only the tag label is asked for. */
  title?: string;
  label: string;
  onChange: (names: { title: string } | { label: string }) => void;
};

const RECENT_LABELS = 3;

function NameFields({ title, label, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const recentLabels = useAppSelector(selectLabels).slice(0, RECENT_LABELS);

  return (
    <>
      {title !== undefined && (
        <TextField
          label={t('memo.titleField')}
          hint={t('memo.titleHint')}
          maxLength={MAX_TITLE_LENGTH}
          value={title}
          onChangeText={text => onChange({ title: text })}
        />
      )}
      <TextField
        label={t('memo.labelField')}
        hint={t('memo.labelHint')}
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        onChangeText={text => onChange({ label: text })}
      />

      <Card>
        {recentLabels.map(recent => (
          <ChoiceRow
            key={recent}
            label={recent}
            selected={recent === label}
            onPress={() => onChange({ label: recent === label ? '' : recent })}
          />
        ))}
      </Card>
    </>
  );
}

export default NameFields;
