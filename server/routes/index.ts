import fastifyRateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';

import { RATE_WINDOW_MS } from '@/constants/serverLimits';

import type { Caller } from '../accounts/Logins';
import type { ReceiptVerifier } from '../accounts/receipts';
import type { Catalogue } from '../catalogue/Catalogue';
import type { Api } from '../context';
import { Refusal } from '../Refusal';
import type { Hub } from '../sessions/Hub';
import { accountRoutes } from './account';
import { assetRoutes } from './assets';
import { authRoutes } from './auth';
import { catalogueRoutes } from './catalogue';
import { notebookRoutes } from './notebooks';
import { sessionRoutes } from './sessions';
import { BYTES, ZIP } from './transfer';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need an account. */
    caller: Caller;
  }
}

export async function apiRoutes(
  api: Api,
  hub: Hub,
  catalogue: Catalogue,
  verifier?: ReceiptVerifier,
): Promise<void> {
  const { context, logins } = hub;
  await api.register(fastifyRateLimit, {
    max: context.settings.REQUESTS_PER_MINUTE,
    timeWindow: RATE_WINDOW_MS,
    errorResponseBuilder: () =>
      new Refusal('rate_limited', 'Too many requests. Wait a minute and try again.'),
  });
  api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));

  api.get('/health', { schema: { summary: 'Whether the server and its database answer' } }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });
  authRoutes(api, context, logins);
  catalogueRoutes(api, catalogue);
  // A browser cannot put a header on a WebSocket, so the first message carries the token.
  api.get('/sessions/socket', { websocket: true, schema: { hide: true } }, (socket, { ip }) =>
    hub.accept(socket, ip),
  );

  await api.register(async (guarded: Api) => {
    guarded.decorateRequest('caller');
    guarded.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ bearer: [] }] };
    });
    guarded.addHook('preParsing', async (request) => {
      request.caller = await logins.callerOf(request.headers.authorization?.replace(/^Bearer +/i, '') ?? '');
    });
    guarded.addContentTypeParser([ZIP, BYTES], (_, body, done) => done(null, body));
    accountRoutes(guarded, context, logins, verifier);
    notebookRoutes(guarded, context);
    assetRoutes(guarded, context);
    sessionRoutes(guarded, context);
  });
}
