import type { Id } from '@/engine/model/ids';

export type CallKind = 'audio' | 'video';

/** Audio and video calls among a session's members. The server only relays their signalling. */
interface CallService {
  join(sessionId: Id, kind: CallKind): Promise<'joined' | 'unavailable'>;
  leave(): Promise<void>;
  mute(muted: boolean): Promise<void>;
}

/** The local version, which has no media stack. */
export const calls: CallService = {
  join: async () => 'unavailable',
  leave: async () => {},
  mute: async () => {},
};
