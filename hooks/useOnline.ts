import { online } from '@/services/network/online';

import { useWatched } from './useWatched';

export const useOnline = (): boolean => useWatched(online);
