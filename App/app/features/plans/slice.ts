import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@tapeko/data/entitlement';

type PlansState = { entitlement: Entitlement | null };

const initialState: PlansState = { entitlement: null };

export const plansSlice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    entitlementChanged(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
  },
});

export const { entitlementChanged } = plansSlice.actions;
export const { selectEntitlement } = plansSlice.selectors;
