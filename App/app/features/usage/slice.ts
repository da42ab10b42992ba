import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UsageEvent } from '@tapeko/data/api/usage';

import type { AppThunk } from '@app/redux/store';
import { selectSettings, settingsChanged } from '@app/features/settings/slice';

/** The events that wait for the next report. */
export const usageSlice = createSlice({
  name: 'usage',
  initialState: [] as UsageEvent[],
  reducers: {
    eventCounted: (events, { payload }: PayloadAction<UsageEvent>) => [
      ...events,
      payload,
    ],
    eventsCleared: () => [],
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, (events, { payload }) =>
      payload.analyticsOn === false ? [] : events,
    ),
  selectors: { selectUsageEvents: events => events },
});

export const { eventsCleared } = usageSlice.actions;
export const { selectUsageEvents } = usageSlice.selectors;

export function countUsage(event: UsageEvent): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectSettings(getState()).analyticsOn)
      dispatch(usageSlice.actions.eventCounted(event));
  };
}
