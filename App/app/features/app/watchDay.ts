import { lightFormat } from 'date-fns/lightFormat';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import type { AppThunk } from '@app/redux/store';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { dayChanged, selectToday } from './slice';

/** Updates today's date at midnight, and on returning to the app, whose timers halt meanwhile. */
export default function watchDay(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { lifecycle }) => {
    let timer: ReturnType<typeof setTimeout>;

    function updateDay(): void {
      const today = lightFormat(new Date(), 'yyyy-MM-dd');
      if (today !== selectToday(getState())) dispatch(dayChanged(today));
      clearTimeout(timer);
      timer = setTimeout(updateDay, startOfTomorrow().getTime() - Date.now());
    }

    updateDay();
    return combineUnsubscribes(lifecycle.onChange(updateDay), () =>
      clearTimeout(timer),
    );
  };
}
