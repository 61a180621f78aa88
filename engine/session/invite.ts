import { sessionCodeSchema } from '../api/sessions';

export const inviteLink = (serverAddress: string, code: string): string => `${serverAddress}/join/${code}`;

/** The code in what was typed or pasted: the code itself, or an invite link. */
export const codeIn = (text: string): string | undefined =>
  sessionCodeSchema.safeParse(/\/join\/([^/?#\s]+)/i.exec(text)?.[1] ?? text).data;
