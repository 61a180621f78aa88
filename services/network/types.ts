/** Calls `listener` with whether the device has a network, now and on every change. */
export type WatchNetwork = (listener: (online: boolean) => void) => void;
