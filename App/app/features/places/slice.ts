import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';

import {
  type PlaceVisit,
  placeVisitSchema,
  withVisit,
} from '@tapeko/data/placeVisit';

export const placesStateSchema = z.object({
  /** The latest first, one for each item and language. */
  visits: z.array(placeVisitSchema).catch([]),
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
    placeWithdrawn(state, { payload: placeId }: PayloadAction<string>) {
      state.visits = state.visits.filter(visit => visit.placeTagId !== placeId);
    },
  },
  selectors: { selectVisits: state => state.visits },
});

export const { placesStateLoaded, placeVisited, placeWithdrawn } =
  placesSlice.actions;
export const { selectVisits } = placesSlice.selectors;

/** Each item once, in the language it was last heard in. */
export const selectRecentPlaces = createSelector([selectVisits], visits =>
  visits.filter(
    visit =>
      visit === visits.find(first => first.placeTagId === visit.placeTagId),
  ),
);
