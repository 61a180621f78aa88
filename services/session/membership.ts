import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Id } from '@/engine/model/ids';
import type { Unshared } from '@/engine/session/SharedDocument';

/** What this device needs to go on with its session after a restart. */
export interface Membership {
  readonly sessionId: Id;
  readonly code: string;
  readonly userId: Id;
  readonly isHost: boolean;
  readonly notebookId: Id;
  /** Whether the notebook was made from the snapshot, and so has ids of its own. */
  readonly isCopy: boolean;
  /** The stored notebook holds the log up to here. */
  readonly seq: number;
  readonly unshared: Unshared;
}

const KEY = 'session';

export const readMembership = async (): Promise<Membership | undefined> =>
  (JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Membership | null) ?? undefined;

export const keepMembership = (membership: Membership): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(membership));

export const forgetMembership = (): Promise<void> => AsyncStorage.removeItem(KEY);
