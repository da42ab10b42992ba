import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { memoName } from '@app/features/memos/describeMemo';
import AppText from '@app/components/AppText';
import ChoiceRow from '@app/components/ChoiceRow';
import ListPage from '@app/components/ListPage';
import Pill from '@app/components/Pill';
import type { ScreenProps } from '@app/routes';

import useChooseMemos from '../hooks/useChooseMemos';
import useSendNearby from '../hooks/useSendNearby';

function SendNearbyScreen({ route }: ScreenProps<'SendNearby'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { isSending, problem, send } = useSendNearby();
  const { memos, chosenIds, isChosen, toggle } = useChooseMemos(
    route.params.memoIds,
  );
  const label = isSending
    ? t('nearby.preparing')
    : t('nearby.send', { count: chosenIds.length });

  return (
    <ListPage
      title={t('nearby.title')}
      error={problem}
      items={memos}
      keyOf={memo => memo.id}
      renderRow={memo => (
        <ChoiceRow
          role="checkbox"
          label={memoName(memo, i18n)}
          detail={memo.tagShareId ? t('nearby.tagHoldsLink') : memo.label}
          chosen={isChosen(memo.id)}
          onPress={() => toggle(memo.id)}
        />
      )}
      pinned={
        <Pill icon="nearby" label={label} onPress={() => send(chosenIds)} />
      }
    >
      <AppText>{t('nearby.explanation')}</AppText>
    </ListPage>
  );
}

export default SendNearbyScreen;
