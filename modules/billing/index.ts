export { AdSlot } from './AdSlot';
export { billingSlice } from './billingSlice';
export { EntitlementRefresh } from './EntitlementRefresh';
export { SubscriptionPanel } from './SubscriptionPanel';
