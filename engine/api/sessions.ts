import { z } from 'zod';

import { CHAT_MAX_LENGTH, SESSION_CODE_LENGTH } from '@/constants/serverLimits';

import { ASSET_KINDS } from '../model/asset';
import { errorSchema } from './errors';
import { assetKeySchema, idSchema, instantSchema, labelSchema } from './fields';
import { editSchema } from './sharedEdit';

/** Takes a code as people type it: in any case, with spaces or dashes. */
export const sessionCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${SESSION_CODE_LENGTH}}$`), 'Must be six letters or digits');

export const sessionSchema = z.object({
  id: idSchema,
  /** `null` once the session is closed. */
  code: z.string().nullable(),
  hostUserId: idSchema,
  notebookSnapshotId: idSchema,
  status: z.enum(['open', 'closed']),
  createdAt: instantSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const participantSchema = z.object({
  userId: idSchema,
  name: z.string(),
  isHost: z.boolean(),
  online: z.boolean(),
});
export type Participant = z.infer<typeof participantSchema>;

const assetSchema = z.object({
  id: idSchema,
  kind: z.enum(ASSET_KINDS),
  mime: labelSchema,
  bytes: z.int().nonnegative(),
  durationMs: z.number().nonnegative().optional(),
  hash: assetKeySchema,
});

const fontSchema = z
  .object({ id: labelSchema, family: labelSchema, assetId: idSchema })
  .catchall(z.union([labelSchema, z.number(), z.boolean()]));

const upsertSchema = z.object({
  type: z.literal('object.upsert'),
  /** Chosen by the sender. A message that is sent again takes effect once. */
  id: idSchema,
  edit: editSchema,
  /** What the edit needs and the snapshot may lack. The sender has uploaded the assets to its own account. */
  assets: z.array(assetSchema).max(1000).default([]),
  fonts: z.array(fontSchema).max(1000).default([]),
});

const chatTextSchema = z.string().trim().min(1).max(CHAT_MAX_LENGTH);
const signalSchema = z.string().max(64 * 1024);

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('session.join'),
    token: z.string().max(2000),
    /** A newcomer gives the code, and a returning member the session's id. */
    code: sessionCodeSchema.optional(),
    sessionId: idSchema.optional(),
    name: labelSchema.optional(),
    /** The last `seq` that this copy has. */
    after: z.int32().nonnegative().default(0),
  }),
  upsertSchema.extend({ age: z.number().nonnegative().default(0), seen: z.number().default(0) }),
  z.object({ type: z.literal('chat.send'), id: idSchema, text: chatTextSchema }),
  z.object({ type: z.literal('call.signal'), to: idSchema.optional(), signal: signalSchema }),
  z.object({ type: z.literal('session.leave') }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const logged = { seq: z.int() };

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('session.joined'), session: sessionSchema }),
  z.object({ type: z.literal('session.caughtUp') }),
  upsertSchema.extend({ ...logged, userId: idSchema, updatedAt: z.number() }),
  z.object({
    type: z.literal('chat.send'),
    ...logged,
    id: idSchema,
    userId: idSchema,
    name: z.string(),
    text: chatTextSchema,
    sentAt: instantSchema,
  }),
  z.object({ type: z.literal('call.signal'), ...logged, userId: idSchema, signal: signalSchema }),
  z.object({ type: z.literal('presence'), ...logged, participants: z.array(participantSchema) }),
  z.object({ type: z.literal('session.closed'), ...logged }),
  z.object({ type: z.literal('pong') }),
  errorSchema.extend({ type: z.literal('error'), id: idSchema.optional() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
