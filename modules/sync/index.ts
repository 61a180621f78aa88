export { BackgroundSync } from './BackgroundSync';
export { SyncBadge } from './SyncBadge';
export { syncFeature } from './syncFeature';
export { SyncPanel } from './SyncPanel';
export { lastSyncSlice, selectSyncSummary, syncSlice } from './syncSlice';
