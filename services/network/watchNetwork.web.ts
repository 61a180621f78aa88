import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (listener) => {
  const report = (): void => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
};
