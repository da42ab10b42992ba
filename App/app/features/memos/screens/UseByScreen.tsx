import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Duration, parseISO } from 'date-fns';

import { shiftedDay } from '@tapeko/data/memos/useBy';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Notice from '@app/components/Notice';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import Row from '@app/components/Row';
import StepperRow from '@app/components/StepperRow';
import { formatFullDate } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/context';

import useEditDetails from '../hooks/useEditDetails';
import { getMemo } from '../slice';

const SHORTCUTS = [
  { name: 'threeDays', shift: { days: 3 } },
  { name: 'week', shift: { weeks: 1 } },
  { name: 'month', shift: { months: 1 } },
  { name: 'year', shift: { years: 1 } },
] as const;

const UNITS = [
  { unit: 'days', format: { day: 'numeric' } },
  { unit: 'months', format: { month: 'long' } },
  { unit: 'years', format: { year: 'numeric' } },
] as const;

/** Rows that say the whole date after each press, in place of a calendar grid. */
function UseByScreen({ route }: ScreenProps<'UseBy'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { speaker } = useServices();
  const { memoId } = route.params;
  const { details, error, change, save } = useEditDetails(memoId);
  const { shareKey } = useAppSelector(state => getMemo(state, memoId));

  const date = details.useBy ? parseISO(details.useBy) : null;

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
      pill={
        <Pill icon="done" label={t('common.save')} onPress={() => save()} />
      }
    >
      {shareKey && <Notice tone="info" message={t('share.withoutDate')} />}
      <AppText variant="pill" centered>
        {details.useBy ? formatFullDate(details.useBy, i18n) : t('useBy.none')}
      </AppText>
      <Card>
        {SHORTCUTS.map(({ name, shift }) => (
          <Row
            key={name}
            label={t(`useBy.in.${name}`)}
            onPress={() => setDay(null, shift)}
          />
        ))}
      </Card>
      <Card>
        {UNITS.map(({ unit, format }) => (
          <StepperRow
            key={unit}
            label={t(`useBy.${unit}`)}
            value={
              date?.toLocaleDateString(i18n.language, format) ?? t('useBy.none')
            }
            onStep={amount => setDay(details.useBy, { [unit]: amount })}
          />
        ))}
      </Card>
      <Card>
        {details.useBy && (
          <Row
            destructive
            label={t('useBy.remove')}
            onPress={() => save({ useBy: null })}
          />
        )}
      </Card>
    </Page>
  );
}

export default UseByScreen;
