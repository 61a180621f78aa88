import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/engine/api/accounts';

/** The store's word and the server's are kept apart, so that neither takes away what the other gave. */
interface Entitlements {
  device?: Entitlement;
  account?: Entitlement;
}

const endOf = (entitlement?: Entitlement): number =>
  entitlement?.adFree && entitlement.entitlementExpiresAt ? Date.parse(entitlement.entitlementExpiresAt) : 0;

export const billingSlice = createSlice({
  name: 'billing',
  initialState: {} as Entitlements,
  reducers: {
    entitlementsLearned: (state, { payload }: PayloadAction<Entitlements>) => ({ ...state, ...payload }),
  },
  selectors: { selectAdFreeEnd: ({ device, account }) => Math.max(endOf(device), endOf(account)) },
});

export const { entitlementsLearned } = billingSlice.actions;
