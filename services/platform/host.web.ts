import { Asset } from 'expo-asset';

import type { Host } from './types';

const LOCK = 'notebook-storage';
/** After a reload, the page that is leaving holds the lock for a moment longer. */
const BUSY_AFTER_MS = 600;

export const host: Host = {
  prepare() {
    // By default an on-screen keyboard lies over the page, and hides the format bar and the caret.
    const viewport = document.querySelector<HTMLMetaElement>('meta[name=viewport]');
    if (viewport) viewport.content += ', interactive-widget=resizes-content';
    if (!__DEV__) addEventListener('online', registerOfflineCache);
    if (!__DEV__) registerOfflineCache();
  },
  keepOffline(assets) {
    const fill = (): void => void fetchUncached(assets).catch(() => {});
    // It fails with no network, and what is fetched before the service worker takes over is not kept.
    navigator.serviceWorker?.addEventListener('controllerchange', fill);
    addEventListener('online', fill);
    fill();
  },
  declareLanguage(tag) {
    document.documentElement.lang = tag;
  },
  showOnHover(control, name) {
    (control as unknown as HTMLElement).title = name;
  },
  claimStorage: (onBusy, beforeLeaving) =>
    new Promise((resolve, reject) => {
      if (!isSecureContext)
        throw new Error('The app needs HTTPS, or localhost, to store notebooks in a browser');
      const channel = new BroadcastChannel(LOCK);
      const busy = setTimeout(() => onBusy(() => channel.postMessage('take over')), BUSY_AFTER_MS);
      const holdUntilUnload = (): Promise<never> => {
        clearTimeout(busy);
        // Only unloading closes the database worker's file handles.
        channel.onmessage = async () => (await beforeLeaving()) && location.reload();
        resolve();
        return new Promise(() => {});
      };
      navigator.locks.request(LOCK, holdUntilUnload).catch(reject);
    }),
  keepStorage: () => navigator.storage.persist(),
  guardExit(hasUnsavedWork) {
    addEventListener('beforeunload', (event) => hasUnsavedWork() && event.preventDefault());
  },
};

async function fetchUncached(assets: readonly number[]): Promise<void> {
  if (!navigator.serviceWorker?.controller) return;
  for (const asset of assets) {
    const { uri } = Asset.fromModule(asset);
    if (!(await caches.match(uri))) await (await fetch(uri, { priority: 'low' })).arrayBuffer();
  }
}

function registerOfflineCache(): void {
  // This fails with no network, and is tried again when there is one.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
