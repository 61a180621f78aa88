import { useWatched } from '@/hooks/useWatched';
import { account, type Account } from '@/services/account/account';

export const useAccount = (): Account | undefined => useWatched(account);
