import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TYPED_MEMO_LENGTH } from '@tapeko/data/limits';
import { textOf } from '@tapeko/data/memos/draft';

import TextField from '@app/components/TextField';

import type { DraftEditor } from '../hooks/useDraftEditor';

type Props = { editor: DraftEditor };

function TypedText({ editor }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      multiline
      autoFocus
      label={t('record.text')}
      hint={t('record.textHint')}
      maxLength={MAX_TYPED_MEMO_LENGTH}
      value={textOf(editor.draft, editor.memo) ?? ''}
      onChangeText={editor.editText}
      onFocus={() => editor.setIsFieldFocused(true)}
      onBlur={() => editor.setIsFieldFocused(false)}
    />
  );
}

export default TypedText;
