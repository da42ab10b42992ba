import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH, MAX_TITLE_LENGTH } from '@tapeko/data/limits';

import { useAppSelector } from '@app/redux/hooks';
import Card from '@app/components/Card';
import FieldRow from '@app/components/FieldRow';
import OutlineButton from '@app/components/OutlineButton';
import SideBySide from '@app/components/SideBySide';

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
      <Card>
        {title !== undefined && (
          <FieldRow
            label={t('memo.titleField')}
            maxLength={MAX_TITLE_LENGTH}
            value={title}
            onChangeText={text => onChange({ title: text })}
          />
        )}
        <FieldRow
          label={t('memo.labelField')}
          maxLength={MAX_LABEL_LENGTH}
          value={label}
          onChangeText={text => onChange({ label: text })}
        />
      </Card>
      {recentLabels.length > 0 && (
        <SideBySide>
          {recentLabels.map(recent => (
            <OutlineButton
              key={recent}
              label={recent}
              chosen={recent === label}
              onPress={() =>
                onChange({ label: recent === label ? '' : recent })
              }
            />
          ))}
        </SideBySide>
      )}
    </>
  );
}

export default NameFields;
