import type { DeviceViewer } from './protocol';

/** A browser shows and prints the downloaded file by itself. */
export const deviceViewer: DeviceViewer | undefined = undefined;
