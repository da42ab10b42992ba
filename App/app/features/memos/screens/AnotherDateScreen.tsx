import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseISO } from 'date-fns/parseISO';

import {
  fromDateParts,
  stepDatePart,
  toDateParts,
} from '@tapeko/data/memos/useBy';

import { useAppSelector } from '@app/redux/hooks';
import AppText from '@app/components/AppText';
import Card from '@app/components/Card';
import Page from '@app/components/Page';
import Pill from '@app/components/Pill';
import StepperRow from '@app/components/StepperRow';
import useAction from '@app/hooks/useAction';
import { formatFullDate } from '@app/i18n/formats';
import type { ScreenProps } from '@app/routes';

import { saveUseBy, selectUseBy } from '../saveUseBy';

const STEPPERS = [
  { part: 'year', format: { year: 'numeric' } },
  { part: 'month', format: { month: 'long' } },
  { part: 'day', format: { day: 'numeric' } },
] as const;

/** Three steppers, which a screen reader adjusts far faster than a calendar grid. */
function AnotherDateScreen({
  navigation,
  route,
}: ScreenProps<'AnotherDate'>): ReactElement {
  const { t, i18n } = useTranslation();
  const action = useAction();
  const owner = route.params;
  const useBy = useAppSelector(state => selectUseBy(state, owner));
  const [parts, setParts] = useState(() => toDateParts(useBy, new Date()));
  const date = fromDateParts(parts);

  function save(): void {
    void action.run(async dispatch => {
      await dispatch(saveUseBy(owner, date));
      // The list of dates under this screen closes too.
      navigation.pop(2);
    });
  }

  return (
    <Page
      title={t('useBy.another')}
      exit="cancel"
      error={action.error}
      pill={<Pill icon="done" label={t('common.save')} onPress={save} />}
    >
      <Card>
        {STEPPERS.map(({ part, format }) => (
          <StepperRow
            key={part}
            label={t(`useBy.${part}`)}
            value={parseISO(date).toLocaleDateString(i18n.language, format)}
            onStep={step =>
              setParts(current => stepDatePart(current, part, step))
            }
          />
        ))}
      </Card>
      <Card padded>
        <AppText variant="pill" centered>
          {formatFullDate(date, i18n)}
        </AppText>
      </Card>
    </Page>
  );
}

export default AnotherDateScreen;
