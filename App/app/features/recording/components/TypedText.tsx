import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TYPED_MEMO_LENGTH } from '@tapeko/data/limits';

import Card from '@app/components/Card';
import FieldRow from '@app/components/FieldRow';

import type { DraftEditor } from '../hooks/useDraftEditor';

type Props = { editor: DraftEditor };

/** The text of a typed memo. For a spoken one it draws nothing. */
function TypedText({ editor: { draft, edit } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (draft.text === null) return null;

  return (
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
  );
}

export default TypedText;
