import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, isPaid } from '@tapeko/data/entitlement';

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
    selectHasPaid: ({ entitlement }) =>
      entitlement !== null && isPaid(entitlement),
  },
});

export const { entitlementChanged } = plansSlice.actions;
export const { selectEntitlement, selectHasPaid } = plansSlice.selectors;
