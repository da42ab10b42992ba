import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '@app/components/Row';
import { formatDate } from '@app/i18n/formats';

type Props = { draftId: string; useBy: string | null };

function UseByRow({ draftId, useBy }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  function chooseDate(): void {
    Keyboard.dismiss();
    navigation.navigate('UseBy', { draftId });
  }

  return (
    <Row
      opens
      icon="useBy"
      label={t('record.useBy')}
      value={useBy ? formatDate(useBy, i18n) : t('record.none')}
      onPress={chooseDate}
    />
  );
}

export default UseByRow;
