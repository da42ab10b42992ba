import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftedDay } from '@tapeko/data/memos/useBy';

import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/features/app/slice';
import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import useAction from '@app/hooks/useAction';
import { formatDate, formatShortDate } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';

import { saveUseBy, selectUseBy } from '../saveUseBy';

const CHOICES = [
  { name: 'threeDays', shift: { days: 3 } },
  { name: 'week', shift: { weeks: 1 } },
  { name: 'month', shift: { months: 1 } },
  { name: 'threeMonths', shift: { months: 3 } },
  { name: 'sixMonths', shift: { months: 6 } },
  { name: 'year', shift: { years: 1 } },
] as const;

function UseByScreen({
  navigation,
  route,
}: ScreenProps<'UseBy'>): ReactElement {
  const { t, i18n } = useTranslation();
  const action = useAction();
  const owner = route.params;
  const useBy = useAppSelector(state => selectUseBy(state, owner));
  const today = useAppSelector(selectToday);

  function save(date: string | null): void {
    void action.run(async dispatch => {
      await dispatch(saveUseBy(owner, date));
      navigation.goBack();
    });
  }

  return (
    <Page title={t('useBy.title')} exit="cancel" error={action.error}>
      <Card>
        {CHOICES.map(({ name, shift }) => {
          const label = t(`useBy.in.${name}`);
          const date = shiftedDay(today, shift);
          return (
            <ChoiceRow
              key={name}
              label={label}
              value={formatShortDate(date, i18n)}
              spokenLabel={`${label}, ${formatDate(date, i18n)}`}
              selected={date === useBy}
              onPress={() => save(date)}
            />
          );
        })}
      </Card>
      <Card>
        <Row
          opens
          icon="anotherDate"
          label={t('useBy.another')}
          detail={t('useBy.asPrinted')}
          onPress={() => navigation.navigate('AnotherDate', owner)}
        />
      </Card>
      {useBy && (
        <Card>
          <Row
            destructive
            label={t('useBy.remove')}
            onPress={() => save(null)}
          />
        </Card>
      )}
    </Page>
  );
}

export default UseByScreen;
