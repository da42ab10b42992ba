import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { memoName } from '@app/features/memos/describeMemo';
import AppText from '@app/components/AppText';
import ChoiceRow from '@app/components/ChoiceRow';
import ListPage from '@app/components/ListPage';
import Pill from '@app/components/Pill';
import useAction from '@app/hooks/useAction';
import type { ScreenProps } from '@app/routes';

import useChooseMemos from '../hooks/useChooseMemos';
import { sendNearby } from '../sendNearby';

function SendNearbyScreen({ route }: ScreenProps<'SendNearby'>): ReactElement {
  const { t, i18n } = useTranslation();
  const action = useAction();
  const { memos, chosenIds, isChosen, toggle } = useChooseMemos(
    route.params.memoIds,
  );
  const label = action.isRunning
    ? t('nearby.preparing')
    : t('nearby.send', { count: chosenIds.length });

  return (
    <ListPage
      title={t('nearby.title')}
      error={action.error}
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
        <Pill
          icon="nearby"
          label={label}
          onPress={() => action.run(sendNearby(chosenIds))}
        />
      }
    >
      <AppText>{t('nearby.explanation')}</AppText>
    </ListPage>
  );
}

export default SendNearbyScreen;
