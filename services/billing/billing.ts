import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entitlement } from '@/engine/api/accounts';

import type { BillingService, Purchase } from './types';

const KEY = 'localPurchase';
const GRANTED: Entitlement = { adFree: true, entitlementExpiresAt: '2099-12-31T12:00:00.000Z' };
const NONE: Entitlement = { adFree: false, entitlementExpiresAt: null };

async function grant(): Promise<Purchase> {
  await AsyncStorage.setItem(KEY, 'granted');
  return { entitlement: GRANTED };
}

/** The local version: it asks no store, charges nothing, and grants one fixed entitlement. */
export const billing: BillingService = {
  getPlans: async () => [
    { id: 'monthly', period: 'month' },
    { id: 'yearly', period: 'year' },
  ],
  buy: grant,
  restore: grant,
  entitlement: async () => ((await AsyncStorage.getItem(KEY)) ? GRANTED : NONE),
};
