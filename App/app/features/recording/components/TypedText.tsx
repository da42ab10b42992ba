import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TYPED_MEMO_LENGTH } from '@tapeko/data/limits';

import TextField from '@app/components/TextField';

import type { DraftEditor } from '../hooks/useDraftEditor';

type Props = { editor: DraftEditor };

/** The text of a typed memo. For a spoken one it draws nothing. */
function TypedText({ editor: { draft, edit } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (draft.text === null) return null;

  return (
    <TextField
      multiline
      autoFocus
      label={t('record.text')}
      hint={t('record.textHint')}
      maxLength={MAX_TYPED_MEMO_LENGTH}
      value={draft.text}
      onChangeText={text => edit({ text })}
    />
  );
}

export default TypedText;
