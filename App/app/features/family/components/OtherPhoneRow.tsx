import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSelector } from '@reduxjs/toolkit';

import type { FamilyPhone } from '@tapeko/data/api/family';

import { useAppSelector } from '@app/redux/hooks';
import type { RootState } from '@app/redux/store';
import Row from '@app/components/Row';
import type { TileColor } from '@app/theme/tileColors';

import useLastCheckedText from '../hooks/useLastCheckedText';
import { selectPulledRecords, selectUnsentCopies } from '../slice';

type Props = { phone: FamilyPhone; index: number; onRemove: () => void };

/** Green and orange are left out, because they would look like a status. */
const TILE_COLORS: TileColor[] = ['purple', 'teal', 'pink'];

/** Counts each changed memo once, whether or not this phone has sent it yet. */
const selectChangesBehind = createSelector(
  [
    selectPulledRecords,
    selectUnsentCopies,
    (_state: RootState, phone: FamilyPhone) => phone.hasRevision,
  ],
  (records, unsent, hasRevision) => {
    const newer = Object.values(records).filter(
      ({ revision }) => revision && revision.number > hasRevision,
    );
    return new Set([...newer, ...unsent].map(({ id }) => id)).size;
  },
);

function OtherPhoneRow({ phone, index, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector(state => selectChangesBehind(state, phone));
  const lastChecked = useLastCheckedText(phone.lastCheckedAt);
  const isBehind = count > 0;

  return (
    <Row
      icon="person"
      tileColor={TILE_COLORS[index % TILE_COLORS.length]}
      label={phone.name}
      badge={
        isBehind
          ? {
              icon: 'warning',
              label: t('family.behind', { count }),
              tone: 'soon',
            }
          : null
      }
      detail={isBehind ? lastChecked : t('family.upToDate')}
      accessibilityHint={t('family.removeHint')}
      opens
      onPress={onRemove}
    />
  );
}

export default OtherPhoneRow;
