import type { Entitlement } from '@/engine/api/accounts';

export interface Plan {
  readonly id: string;
  readonly period: 'month' | 'year';
  /** As the store words it. Nothing where no money is taken. */
  readonly price?: string;
}

export interface Purchase {
  readonly entitlement: Entitlement;
  /** The store's proof, with which the server extends the purchase to the user's other devices. */
  readonly proof?: { readonly store: 'apple' | 'google'; readonly receipt: string };
}

export interface BillingService {
  getPlans(): Promise<readonly Plan[]>;
  /** Gives nothing if the user backs out. */
  buy(planId: string): Promise<Purchase | undefined>;
  /** Gives nothing if the store knows of no purchase. */
  restore(): Promise<Purchase | undefined>;
  entitlement(): Promise<Entitlement>;
}
