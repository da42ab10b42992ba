import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Duration } from 'date-fns';

import { shiftedDay } from '@tapeko/data/memos/useBy';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import OutlineButton from '@app/components/OutlineButton';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import SideBySide from '@app/components/SideBySide';
import { formatFullDate } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import DateStepper from '../components/DateStepper';
import useEditDetails from '../hooks/useEditDetails';
import { getMemo } from '../slice';

const SHORTCUTS = [
  { name: 'threeDays', shift: { days: 3 } },
  { name: 'week', shift: { weeks: 1 } },
  { name: 'month', shift: { months: 1 } },
  { name: 'year', shift: { years: 1 } },
] as const;

const UNITS = ['days', 'months', 'years'] as const;

/** Buttons that say the whole date after each press, in place of a calendar grid. */
function UseByScreen({ route }: ScreenProps<'UseBy'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const { memoId } = route.params;
  const { details, error, change, save } = useEditDetails(memoId);
  const { shareKey } = useAppSelector(state => getMemo(state, memoId));

  function setDay(from: string | null, shift: Duration): void {
    const useBy = shiftedDay(from, shift, new Date());
    change({ useBy });
    speaker.announce(formatFullDate(useBy, i18n));
  }

  return (
    <Page
      title={t('useBy.title')}
      exit="cancel"
      error={error}
      pinned={
        <Pill icon="done" label={t('common.save')} onPress={() => save()} />
      }
    >
      {shareKey && <Notice tone="info" message={t('share.withoutDate')} />}
      <AppText variant="pill" centered>
        {details.useBy ? formatFullDate(details.useBy, i18n) : t('useBy.none')}
      </AppText>
      <SideBySide>
        {SHORTCUTS.map(({ name, shift }) => (
          <OutlineButton
            key={name}
            label={t(`useBy.in.${name}`)}
            onPress={() => setDay(null, shift)}
          />
        ))}
      </SideBySide>
      <Card>
        {UNITS.map(unit => (
          <DateStepper
            key={unit}
            unit={unit}
            onStep={amount => setDay(details.useBy, { [unit]: amount })}
          />
        ))}
      </Card>
      <Card>
        {details.useBy && (
          <Row
            destructive
            icon="delete"
            label={t('useBy.remove')}
            onPress={() => save({ useBy: null })}
          />
        )}
      </Card>
    </Page>
  );
}

export default UseByScreen;
