import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from '@app/components/TextField';

export type PhoneNameFieldProps = {
  value: string;
  error: string | null;
  onChangeText: (name: string) => void;
};

const MAX_NAME_LENGTH = 40;

function PhoneNameField(props: PhoneNameFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('family.name.label')}
      hint={t('family.name.hint')}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

export default PhoneNameField;
