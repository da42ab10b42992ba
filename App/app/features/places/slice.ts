import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';

import {
  latestVisits,
  type PlaceVisit,
  placeVisitSchema,
  withChanges,
  withTranslations,
  withVisit,
} from '@tapeko/data/placeVisit';

const languageChoiceSchema = z.object({
  venueId: z.string(),
  lang: z.string(),
});
type LanguageChoice = z.infer<typeof languageChoiceSchema>;

export const placesStateSchema = z.object({
  /** The latest first, one for each item and language. */
  visits: z.array(placeVisitSchema).catch([]),
  /** One for each venue where the visitor has picked a language. */
  languageChoices: z.array(languageChoiceSchema).catch([]),
  /** When a place last timed out, unless the server has answered since. */
  timedOutAt: z.number().nullable().catch(null),
  /** The items whose outdated copies could not be removed from a saved venue. */
  outdatedIds: z.array(z.string()).catch([]),
});

export const placesSlice = createSlice({
  name: 'places',
  initialState: placesStateSchema.parse({}),
  reducers: {
    placesStateLoaded: (
      _state,
      { payload }: PayloadAction<z.infer<typeof placesStateSchema>>,
    ) => payload,
    placeVisited(state, { payload: visit }: PayloadAction<PlaceVisit>) {
      state.visits = withVisit(state.visits, visit);
    },
    placesChanged(state, { payload: copies }: PayloadAction<PlaceVisit[]>) {
      state.visits = withChanges(state.visits, copies);
    },
    placesTranslated(state, { payload: copies }: PayloadAction<PlaceVisit[]>) {
      state.visits = withTranslations(state.visits, copies);
    },
    placesHidden(state, { payload: ids }: PayloadAction<string[]>) {
      state.visits = state.visits.filter(
        visit => !ids.includes(visit.placeTagId),
      );
    },
    removalFailed(state, { payload: ids }: PayloadAction<string[]>) {
      state.outdatedIds = [...new Set([...state.outdatedIds, ...ids])];
    },
    removalSucceeded(state, { payload: ids }: PayloadAction<string[]>) {
      if (state.outdatedIds.length === 0) return;
      state.outdatedIds = state.outdatedIds.filter(id => !ids.includes(id));
    },
    languageChosen(state, { payload: choice }: PayloadAction<LanguageChoice>) {
      const others = state.languageChoices.filter(
        other => other.venueId !== choice.venueId,
      );
      state.languageChoices = [choice, ...others];
    },
    languageChoicesCleared(state) {
      state.languageChoices = [];
    },
    requestTimedOut(state, { payload: now }: PayloadAction<number>) {
      state.timedOutAt = now;
    },
    serverAnswered(state) {
      state.timedOutAt = null;
    },
  },
  selectors: {
    selectChosenLanguage: (state, venueId: string | undefined) =>
      state.languageChoices.find(choice => choice.venueId === venueId)?.lang,
    selectIsItemOutdated: (state, placeId: string) =>
      state.outdatedIds.includes(placeId),
    selectTimedOutAt: state => state.timedOutAt,
    selectVisits: state => state.visits,
  },
});

export const {
  languageChoicesCleared,
  languageChosen,
  placesChanged,
  placesHidden,
  placesStateLoaded,
  placesTranslated,
  placeVisited,
  removalFailed,
  removalSucceeded,
  requestTimedOut,
  serverAnswered,
} = placesSlice.actions;
export const {
  selectChosenLanguage,
  selectIsItemOutdated,
  selectTimedOutAt,
  selectVisits,
} = placesSlice.selectors;

export const selectRecentPlaces = createSelector([selectVisits], latestVisits);
