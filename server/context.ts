import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { Bus } from './database/bus';
import type { Database } from './database/tables';
import type { Settings } from './settings';
import type { FileStore } from './storage/FileStore';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What one running instance works with. */
export interface Context {
  readonly settings: Settings;
  readonly db: Database;
  readonly bus: Bus;
  readonly files: FileStore;
  readonly log: FastifyBaseLogger;
}
