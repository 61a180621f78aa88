import { Watched } from '@/engine/events';

import { watchNetwork } from './watchNetwork';

/** Whether the device has a network. The server may still be out of reach. */
export const online = new Watched(true);

watchNetwork((value) => online.set(value));
