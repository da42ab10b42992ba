import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TFunction } from 'i18next';

import { useAppSelector } from '@app/redux/hooks';
import Row from '@app/components/Row';

import type { Membership } from '../familyStorage';
import { selectMembership } from '../slice';

function describeFamily(
  { isCutOff, phones }: Membership,
  t: TFunction,
): string {
  if (isCutOff) return t('family.cutOff.value');
  // The list of phones is empty until the first check.
  return t('family.phones', { count: Math.max(1, phones.length) });
}

/** The row in Settings that leads to the Family screen. */
function FamilyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useAppSelector(selectMembership);

  return (
    <Row
      icon="family"
      label={t('family.title')}
      value={membership && describeFamily(membership, t)}
      opens
      onPress={() => navigation.navigate('Family')}
    />
  );
}

export default FamilyRow;
