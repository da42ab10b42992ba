import { isAnyOf } from '@reduxjs/toolkit';

import type { AppStartListening } from '@app/redux/store';
import {
  appReady,
  appResumed,
  networkChanged,
  selectIsAppReady,
} from '@app/features/app/slice';
import { selectSettings } from '@app/features/settings/slice';

import { languageChoicesCleared } from './slice';
import { syncVenues } from './syncVenues';

export default function addPlacesListeners(
  startListening: AppStartListening,
): void {
  // A download that was cut off goes on without another scan.
  startListening({
    matcher: isAnyOf(appReady, appResumed, networkChanged),
    async effect(_action, { dispatch, getState }) {
      // A page also updates the visits, so they must be loaded first.
      if (selectIsAppReady(getState())) await dispatch(syncVenues());
    },
  });

  startListening({
    predicate: (_action, state, previous) =>
      selectIsAppReady(state) &&
      selectSettings(state).uiLang !== selectSettings(previous).uiLang,
    effect(_action, { dispatch }) {
      dispatch(languageChoicesCleared());
    },
  });
}
